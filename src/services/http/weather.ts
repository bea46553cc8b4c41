import * as Schema from 'effect/Schema'
import type { WeatherCondition } from '@/care/vocabulary'
import type { WeatherSource } from '../types'

const WINDY_KMH = 30

/** WMO weather codes. Any other, such as fog, is drawn as clouds. */
const CODE_RANGES = [
  { from: 0, to: 1, condition: 'clear' },
  { from: 51, to: 67, condition: 'rain' },
  { from: 71, to: 77, condition: 'snow' },
  { from: 80, to: 82, condition: 'rain' },
  { from: 85, to: 86, condition: 'snow' },
  { from: 95, to: 99, condition: 'storm' },
] as const

const decodeReply = Schema.decodeUnknownSync(
  Schema.Struct({
    current: Schema.Struct({
      weather_code: Schema.NullOr(
        Schema.Int.check(Schema.isBetween({ minimum: 0, maximum: 99 })),
      ),
      is_day: Schema.NullOr(Schema.Literals([0, 1])),
      wind_speed_10m: Schema.NullOr(
        Schema.Number.check(Schema.isGreaterThanOrEqualTo(0)),
      ),
    }),
  }),
)

const isNoDataReply = Schema.is(
  Schema.Struct({
    reason: Schema.Literal('No data is available for this location'),
  }),
)

function conditionOf(code: number, windKmh: number): WeatherCondition {
  const range = CODE_RANGES.find(({ from, to }) => from <= code && code <= to)
  const condition = range?.condition ?? 'clouds'
  const isDry = condition === 'clear' || condition === 'clouds'
  return isDry && windKmh >= WINDY_KMH ? 'wind' : condition
}

/** Reads any server that speaks Open-Meteo's forecast format. */
export const httpWeather = (address: string): WeatherSource => ({
  async current({ lat, lon }, signal) {
    const url = new URL(address)
    url.searchParams.set('latitude', String(lat))
    url.searchParams.set('longitude', String(lon))
    url.searchParams.set('current', 'weather_code,is_day,wind_speed_10m')

    const response = await fetch(url.href, { signal })
    if (response.status === 400 && isNoDataReply(await response.json())) {
      return 'outOfCoverage'
    }
    if (!response.ok) {
      throw new Error(`The weather service answered ${response.status}`)
    }

    const { current } = decodeReply(await response.json())
    if (current.weather_code === null) return 'outOfCoverage'
    return {
      condition: conditionOf(current.weather_code, current.wind_speed_10m ?? 0),
      isDaylight: current.is_day === null ? null : current.is_day === 1,
    }
  },
})
