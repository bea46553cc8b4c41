import { likesItDry } from '@/catalog/catalog'
import { daysBetween } from './day'
import type { PlantCare } from './plant-care'
import { LIMITS } from './problems'
import { type Step, stepsOf } from './replay'
import { isWatering, waterInterval } from './soil'

const SLOW_BY = 2
const FAST_BY = 3

/** The stretch between two waterings. */
interface Gap {
  days: number
  stayedMoist: boolean
  missedADay: boolean
  endedDry: boolean
}

function gapsIn(steps: Step[]): Gap[] {
  const gaps: Gap[] = []
  let missedADay = false
  for (const { event, before } of steps) {
    if (event.kind === 'missed') missedADay = true
    if (event.kind !== 'checkIn' || !isWatering(event)) continue

    const { lastWateredAt, lastWetOn, lastDampOn } = before.soil
    if (lastWateredAt && lastWateredAt < event.localDay) {
      gaps.push({
        days: daysBetween(lastWateredAt, event.localDay),
        stayedMoist: Boolean(lastWetOn ?? lastDampOn),
        missedADay,
        endedDry: event.soil === 'dry',
      })
    }
    missedADay = false
  }
  return gaps
}

/** The rhythm that the soil readings point to, if not the present one. */
export function rhythmOffer({ story, state, today }: PlantCare): number | null {
  const [first, second] = gapsIn(stepsOf(story, today)).slice(-2)
  if (!first || !second) return null

  const interval = waterInterval(state)
  const isSlow = (gap: Gap) =>
    gap.days >= interval + SLOW_BY && gap.stayedMoist && !gap.missedADay
  const isFast = (gap: Gap) =>
    gap.days <= interval - FAST_BY && gap.endedDry && !likesItDry(state.species)
  if (![first, second].every(isSlow) && ![first, second].every(isFast)) {
    return null
  }

  const mean = Math.round((first.days + second.days) / 2)
  const days = Math.max(
    LIMITS.shortestRhythm,
    Math.min(LIMITS.longestRhythm, mean),
  )
  return days === interval ? null : days
}
