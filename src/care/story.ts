import { addDays, type Day, later } from './day'
import type {
  CareAction,
  LeafCondition,
  Soil,
  SpeciesId,
  Stage,
  TaskType,
} from './vocabulary'

interface Dated {
  /** Counts up within one plant, in the order its events were saved. */
  id: number
  localDay: Day
}

export interface CheckIn extends Dated {
  kind: 'checkIn'
  plantId: string
  at: string
  soil: Soil
  actions: readonly CareAction[]
  /** Null when the owner did not say. */
  leaf: LeafCondition | null
  newGrowth: boolean
  note: string | null
}

/** A tap on Done or Skip. */
export interface TaskMark extends Dated {
  kind: 'mark'
  at: string
  type: TaskType
  status: 'done' | 'skipped'
}

/** The fields of an edit that bear on care. An absent one is unchanged. */
export interface CareChanges {
  speciesId?: SpeciesId
  stage?: Stage
  /** Null goes back to the species' rhythm. */
  waterEveryDays?: number | null
}

export interface PlantEdit extends Dated, CareChanges {
  kind: 'edit'
}

export interface StageReached extends Dated {
  kind: 'stageReached'
  stage: Stage
  checkInId: number
}

export type StoryEvent = CheckIn | TaskMark | PlantEdit | StageReached

export interface PlantRecord {
  id: string
  nickname: string
  locationLabel: string | null
  /** Relative to the photo folder. */
  photoPath: string | null
  createdAt: string
  updatedAt: string
  start: {
    addedOn: Day
    speciesId: SpeciesId
    stage: Stage
    lastWateredAt: Day | null
  }
  edits: readonly PlantEdit[]
}

/** All that is stored about one plant. The rest is worked out from it. */
export interface PlantStory {
  record: PlantRecord
  checkIns: readonly CheckIn[]
  marks: readonly TaskMark[]
  stagesReached: readonly StageReached[]
}

function byDayThenSaved(a: Dated, b: Dated) {
  if (a.localDay === b.localDay) return a.id - b.id
  return a.localDay < b.localDay ? -1 : 1
}

const allEvents = ({ checkIns, marks, record, stagesReached }: PlantStory) =>
  ([] as StoryEvent[]).concat(checkIns, marks, record.edits, stagesReached)

/** Every event, by local day and then in the order it was saved. */
export const eventsOf = (story: PlantStory) =>
  allEvents(story).sort(byDayThenSaved)

export const nextEventId = (story: PlantStory) =>
  allEvents(story).reduce((last, { id }) => Math.max(last, id), 0) + 1

/**
 * The phone's date, but never before the plant was added, and tomorrow when
 * the plant already has a record for it, as after a flight west.
 */
export function todayFor(story: PlantStory, phoneDay: Day): Day {
  const tomorrow = addDays(phoneDay, 1)
  const flewWest = allEvents(story).some((event) => event.localDay === tomorrow)
  return later(story.record.start.addedOn, flewWest ? tomorrow : phoneDay)
}
