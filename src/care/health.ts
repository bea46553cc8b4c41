import { addDays, type Day, daysBetween, later } from './day'
import { isWatering, soilDueDays } from './soil'
import type { CareState } from './state'
import type { CheckIn } from './story'

const ATTENTION_BELOW = 40
const MISSED_DAY_POINTS = -3
const WATERING_POINTS = { dry: 5, damp: 5, wet: -10 }
const LEAF_POINTS = {
  good: 5,
  yellowing: -10,
  drooping: -10,
  brownTips: -10,
  pests: -20,
}

/** Days in a row on which the water task expired with no check-in. */
export interface MissedDays {
  kind: 'missed'
  /** The last of them. */
  localDay: Day
  count: number
}

const clamp = (health: number) => Math.max(0, Math.min(100, health))

export const needsAttention = (health: number) => health < ATTENTION_BELOW

export function healthAfterCheckIn(health: number, checkIn: CheckIn) {
  const leaves = checkIn.leaf ? LEAF_POINTS[checkIn.leaf] : 0
  const watering = isWatering(checkIn) ? WATERING_POINTS[checkIn.soil] : 0
  return clamp(health + leaves + watering)
}

export const healthAfterMissed = (health: number, missed: MissedDays) =>
  clamp(health + missed.count * MISSED_DAY_POINTS)

/** The days missed from the night of `from` to the morning of `until`. */
export function missedDays(
  state: CareState,
  from: Day,
  until: Day,
): MissedDays | null {
  const firstSilent = state.lastCheckInOn === from ? addDays(from, 1) : from
  if (firstSilent >= until) return null

  const first = later(firstSilent, addDays(soilDueDays(state).water, 1))
  if (first >= until) return null
  return {
    kind: 'missed',
    localDay: addDays(until, -1),
    count: daysBetween(first, until),
  }
}
