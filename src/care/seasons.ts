import { type Day, monthOf } from './day'
import type { Seasons } from './vocabulary'

const WINTER_MONTHS: Record<Seasons, number[]> = {
  north: [11, 12, 1, 2],
  south: [5, 6, 7, 8],
  none: [],
}

// Regions are placed by where most of their people live.
const SOUTHERN =
  'AR AU BO BR BW CL FK LS MG MU MW MZ NA NC NZ PE PY RE SZ UY ZA ZM ZW'
const TROPICAL = [
  'AO BB BF BI BJ BN BZ CD CF CG CI CM CO CR DO EC ET FJ GA GF GH GM GN GP GT',
  'GU GY HN HT ID JM KE KH KI LK LR MQ MV MY NG NI PA PF PG PH PR RW SB SC SG',
  'SL SN SO SR SS SV TG TH TL TT TZ UG VE VU WS',
].join(' ')

export const isWinter = (day: Day, seasons: Seasons) =>
  WINTER_MONTHS[seasons].includes(monthOf(day))

export function seasonsIn(regionCode: string | null): Seasons {
  const isIn = (regions: string) =>
    regions.split(' ').some((region) => region === regionCode)
  if (isIn(SOUTHERN)) return 'south'
  return isIn(TROPICAL) ? 'none' : 'north'
}
