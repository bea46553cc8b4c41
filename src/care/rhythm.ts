import { likesItDry } from '@/catalog/catalog'
import { daysBetween } from './day'
import { LIMITS } from './problems'
import { isWatering, waterInterval } from './soil'
import type { CareState, Gap } from './state'
import type { CheckIn } from './story'

const SLOW_BY = 2
const FAST_BY = 3

export function gapsAfter(state: CareState, checkIn: CheckIn): readonly Gap[] {
  const { lastGaps, soil } = state
  if (!isWatering(checkIn)) return lastGaps
  if (!soil.lastWateredAt || soil.lastWateredAt >= checkIn.localDay) {
    return lastGaps
  }

  return lastGaps.slice(-1).concat({
    from: soil.lastWateredAt,
    to: checkIn.localDay,
    stayedMoist: Boolean(soil.lastWetOn ?? soil.lastDampOn),
    missedADay: soil.missedADay,
    endedDry: checkIn.soil === 'dry',
  })
}

const lengthOf = (gap: Gap) => daysBetween(gap.from, gap.to)

/** The rhythm that the soil readings point to, if not the present one. */
export function rhythmOffer(state: CareState): number | null {
  const [first, second] = state.lastGaps
  if (!first || !second) return null

  const interval = waterInterval(state)
  const isSlow = (gap: Gap) =>
    lengthOf(gap) >= interval + SLOW_BY && gap.stayedMoist && !gap.missedADay
  const isFast = (gap: Gap) =>
    lengthOf(gap) <= interval - FAST_BY &&
    gap.endedDry &&
    !likesItDry(state.species)
  if (![first, second].every(isSlow) && ![first, second].every(isFast)) {
    return null
  }

  const mean = Math.round((lengthOf(first) + lengthOf(second)) / 2)
  const days = Math.max(
    LIMITS.shortestRhythm,
    Math.min(LIMITS.longestRhythm, mean),
  )
  return days === interval ? null : days
}
