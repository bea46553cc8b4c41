import { addDays, type Day, daysBetween } from './day'
import { healthAfterMissed } from './health'
import type { Step } from './replay'
import { STARTING_HEALTH } from './state'

export interface HealthPoint {
  day: Day
  health: number
}

/** Health on the night of `day`, given the first step that ends after it. */
function healthBefore({ event, before }: Step, day: Day) {
  if (event.kind !== 'missed') return before.health
  const count = Math.max(0, event.count - daysBetween(day, event.localDay))
  return healthAfterMissed(before.health, { ...event, count })
}

/** Health on at most `most` evenly spaced days, the first and last included. */
export function healthOverTime(
  steps: Step[],
  { from, to, most }: { from: Day; to: Day; most: number },
): HealthPoint[] {
  const span = daysBetween(from, to)
  const gaps = Math.min(span, most - 1)
  const latest = steps.at(-1)?.after.health ?? STARTING_HEALTH

  const remaining = steps.values()
  let next = remaining.next().value
  return Array.from({ length: gaps + 1 }, (_, index) => {
    const day = addDays(from, Math.round((span * index) / Math.max(1, gaps)))
    while (next && next.event.localDay <= day) next = remaining.next().value
    return { day, health: next ? healthBefore(next, day) : latest }
  })
}
