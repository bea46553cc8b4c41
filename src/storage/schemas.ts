import * as Schema from 'effect/Schema'
import { isDay, isTimeOfDay } from '@/care/day'
import { LIMITS } from '@/care/problems'
import { SEASONS, SPECIES_IDS, STAGES } from '@/care/vocabulary'

export const Day = Schema.declare(isDay)
export const TimeOfDay = Schema.declare(isTimeOfDay)
const SpeciesId = Schema.Literals(SPECIES_IDS)
const Stage = Schema.Literals(STAGES)
const MaybeText = Schema.NullOr(Schema.String)
const Rhythm = Schema.Int.check(
  Schema.isBetween({
    minimum: LIMITS.shortestRhythm,
    maximum: LIMITS.longestRhythm,
  }),
)

const dated = { id: Schema.Number, localDay: Day }

const PlantEdit = Schema.Struct({
  kind: Schema.Literal('edit'),
  ...dated,
  speciesId: Schema.optionalKey(SpeciesId),
  stage: Schema.optionalKey(Stage),
  waterEveryDays: Schema.optionalKey(Schema.NullOr(Rhythm)),
})

const PlantRecord = Schema.Struct({
  id: Schema.String,
  nickname: Schema.String,
  locationLabel: MaybeText,
  photoPath: MaybeText,
  createdAt: Schema.String,
  updatedAt: Schema.String,
  start: Schema.Struct({
    addedOn: Day,
    speciesId: SpeciesId,
    stage: Stage,
    lastWateredAt: Schema.NullOr(Day),
  }),
  edits: Schema.Array(PlantEdit),
})

const StageReached = Schema.Struct({
  kind: Schema.Literal('stageReached'),
  ...dated,
  stage: Stage,
  checkInId: Schema.Number,
})

const Settings = Schema.Struct({
  weatherOn: Schema.Boolean,
  aiOn: Schema.Boolean,
  reminderTime: TimeOfDay,
  notificationsAsked: Schema.Boolean,
  seasons: Schema.Literals(SEASONS),
})

export const isByPlant = Schema.is(Schema.Record(Schema.String, Schema.Unknown))
export const isPlantRecord = Schema.is(PlantRecord)
export const hasNickname = Schema.is(Schema.Struct({ nickname: Schema.String }))
export const areStagesReached = Schema.is(Schema.Array(StageReached))
export const isSettings = Schema.is(Settings)

export type Guard<Value> = (value: unknown) => value is Value

/** The stored value, or undefined when it is damaged. */
export function parse<Value>(text: string, isValid: Guard<Value>) {
  try {
    const value: unknown = JSON.parse(text)
    return isValid(value) ? value : undefined
  } catch {
    return undefined
  }
}
