import * as Schema from 'effect/Schema'
import { WEATHER_CONDITIONS } from '@/care/vocabulary'
import type { KeyValueStore } from '@/services/types'
import { KEYS } from './keys'
import { Day, type Guard, parse, TimeOfDay } from './schemas'

/** A value that the app can do without, so no failure here is an error. */
function cache<Value>(key: string, isValid: Guard<Value>) {
  /** Null removes the key. Tells whether the store took the write. */
  async function write(store: KeyValueStore, value: Value | null) {
    const [{ status }] = await Promise.allSettled([
      value === null
        ? store.multiRemove([key])
        : store.setItem(key, JSON.stringify(value)),
    ])
    return status === 'fulfilled'
  }

  async function read(store: KeyValueStore) {
    const text = await store.getItem(key).catch(() => null)
    if (text === null) return null
    const value = parse(text, isValid)
    if (value === undefined) await write(store, null)
    return value ?? null
  }

  return { read, write }
}

const ScheduledReminder = Schema.Struct({
  plantId: Schema.String,
  at: Schema.Struct({ epochMs: Schema.Number, day: Day, time: TimeOfDay }),
})

const WeatherLog = Schema.Struct({
  triedAt: Schema.Number,
  outcome: Schema.Literals(['ok', 'failed', 'outOfCoverage']),
  state: Schema.NullOr(
    Schema.Struct({
      condition: Schema.Literals(WEATHER_CONDITIONS),
      isDaylight: Schema.NullOr(Schema.Boolean),
      fetchedAt: Schema.Number,
    }),
  ),
  place: Schema.NullOr(
    Schema.Struct({ lat: Schema.Number, lon: Schema.Number }),
  ),
})

const AiLine = Schema.Struct({
  plantId: Schema.String,
  kind: Schema.Literals(['brief', 'voice']),
  localDay: Day,
  /** Null when the model's try was not fit to show. */
  text: Schema.NullOr(Schema.String),
  /** The state of the plant that it was written for. */
  about: Schema.String,
})
export type AiLine = typeof AiLine.Type

export const reminderCache = cache(
  KEYS.reminders,
  Schema.is(Schema.Array(ScheduledReminder)),
)
export const weatherCache = cache(KEYS.weather, Schema.is(WeatherLog))
export const aiLineCache = cache(KEYS.aiLines, Schema.is(Schema.Array(AiLine)))
