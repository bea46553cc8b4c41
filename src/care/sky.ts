import type { Moment } from './day'
import type { Sky, WeatherCondition } from './vocabulary'

const HOUR_MS = 3_600_000
const REFRESH_AFTER_MS = HOUR_MS
const DAYLIGHT_LASTS_MS = HOUR_MS
const CONDITION_LASTS_MS = 12 * HOUR_MS
const DAWN = '06:00'
const DUSK = '20:00'

interface WeatherState {
  condition: WeatherCondition
  isDaylight: boolean | null
  fetchedAt: number
}

/** The last try at the weather, and the last good answer. */
export interface WeatherLog {
  triedAt: number
  outcome: 'ok' | 'failed' | 'outOfCoverage'
  state: WeatherState | null
  /** Rounded to 2 places, and null once weather is turned off. */
  place: { lat: number; lon: number } | null
}

// A time in the future means that the clock was set back, so it is not trusted.
const isWithin = (ms: number, then: number, now: Moment) =>
  then <= now.epochMs && now.epochMs - then < ms

export const isRefreshDue = (log: WeatherLog | null, now: Moment) =>
  !log || !isWithin(REFRESH_AFTER_MS, log.triedAt, now)

export function skyAt(now: Moment, weather: WeatherState | null): Sky {
  const within = (ms: number) =>
    weather && isWithin(ms, weather.fetchedAt, now) ? weather : null
  return {
    condition: within(CONDITION_LASTS_MS)?.condition ?? 'clear',
    isDaylight:
      within(DAYLIGHT_LASTS_MS)?.isDaylight ??
      (now.time >= DAWN && now.time < DUSK),
  }
}
