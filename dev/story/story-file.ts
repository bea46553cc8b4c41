import * as Schema from 'effect/Schema'
import {
  CARE_ACTIONS,
  CHORES,
  LEAF_CONDITIONS,
  SEASONS,
  SOILS,
  SPECIES_IDS,
  STAGES,
  TASK_TYPES,
} from '@/care/vocabulary'
import { Day } from '@/storage/schemas'

const { Literals, NullOr, Struct, optionalKey } = Schema

const StoryStep = Struct({
  day: Day,
  checkIn: optionalKey(
    Struct({
      soil: Literals(SOILS),
      actions: optionalKey(Schema.Array(Literals(CARE_ACTIONS))),
      leaf: optionalKey(NullOr(Literals(LEAF_CONDITIONS))),
      newGrowth: optionalKey(Schema.Boolean),
      localDay: optionalKey(Day),
    }),
  ),
  done: optionalKey(Literals(CHORES)),
  skip: optionalKey(Literals(TASK_TYPES)),
  edit: optionalKey(
    Struct({
      speciesId: optionalKey(Literals(SPECIES_IDS)),
      stage: optionalKey(Literals(STAGES)),
      waterEveryDays: optionalKey(NullOr(Schema.Number)),
    }),
  ),
  deleteCheckIn: optionalKey(Schema.Int.check(Schema.isGreaterThan(0))),
})
export type StoryStep = typeof StoryStep.Type

const Story = Struct({
  name: optionalKey(Schema.String),
  seasons: optionalKey(Literals(SEASONS)),
  plant: Struct({
    addedOn: Day,
    speciesId: Literals(SPECIES_IDS),
    stage: Literals(STAGES),
    lastWateredAt: optionalKey(NullOr(Day)),
  }),
  steps: Schema.Array(StoryStep),
})
export type Story = typeof Story.Type

/** Throws an error that names the first field that is wrong. */
export const parseStories = Schema.decodeUnknownSync(
  Schema.fromJsonString(Schema.Array(Story)),
)
