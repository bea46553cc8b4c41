import * as Schema from 'effect/Schema'
import { CHORES, SPECIES_IDS, STAGES } from '@/care/vocabulary'
import speciesJson from './species.json'

const SpeciesId = Schema.Literals(SPECIES_IDS)
const Stage = Schema.Literals(STAGES)
const Days = Schema.Int.check(Schema.isGreaterThan(1))

const Species = Schema.Struct({
  id: SpeciesId,
  name: Schema.String,
  botanicalName: Schema.String,
  petSafe: Schema.Boolean,
  dryTolerance: Schema.Literals(['low', 'med', 'high']),
  waterIntervalDays: Schema.Record(Stage, Days),
  /** The fewest days in each stage before the next. Mature has no next. */
  stageDays: Schema.Tuple([Days, Days, Days, Days]),
  /** Each stage's chores, with the days between them. */
  taskTemplates: Schema.Record(
    Stage,
    Schema.Record(Schema.Literals(CHORES), Schema.optionalKey(Days)),
  ),
  /** One a stage, in stage order. */
  briefTemplates: Schema.Array(Schema.String),
})
export type Species = typeof Species.Type

export const catalog = Schema.decodeUnknownSync(
  Schema.Record(SpeciesId, Species),
)(speciesJson)

/** Snake plant, aloe and ZZ: dry soil is their normal state. */
export const likesItDry = (species: Species) => species.dryTolerance === 'high'
