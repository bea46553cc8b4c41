import { addDays, type Day, type TimeOfDay } from '@/care/day'
import { defaultSettings, type Garden } from '@/care/garden'
import { careOn as careOfStory, type PlantCare } from '@/care/plant-care'
import type {
  CareChanges,
  CheckIn,
  PlantEdit,
  PlantRecord,
  PlantStory,
  StageReached,
  StoryEvent,
  TaskMark,
} from '@/care/story'
import type {
  LeafCondition,
  Seasons,
  Soil,
  SpeciesId,
  Stage,
  TaskType,
} from '@/care/vocabulary'

const ADDED_ON = '2027-04-01'

type PlantFields = Partial<
  Omit<PlantRecord, 'start' | 'edits'> & Omit<PlantRecord['start'], 'speciesId'>
>

const noonOn = (day: Day) => `${day}T12:00:00.000Z`

/** Unless told otherwise: leafing, added on 1 April 2027 and watered then. */
export function plantOf(
  speciesId: SpeciesId,
  fields: PlantFields = {},
): PlantRecord {
  const {
    addedOn = ADDED_ON,
    stage = 'leafing',
    lastWateredAt = addedOn,
    ...details
  } = fields
  return {
    id: 'leafy',
    nickname: 'Leafy',
    locationLabel: null,
    photoPath: null,
    createdAt: noonOn(addedOn),
    updatedAt: noonOn(addedOn),
    start: { addedOn, speciesId, stage, lastWateredAt },
    edits: [],
    ...details,
  }
}

const builderOf = (speciesId: SpeciesId) => (fields?: PlantFields) =>
  plantOf(speciesId, fields)

/** Leafing: watered every 7 days, for 60 days. Inspected, rotated and fed. */
export const pothos = builderOf('pothos')
/** Established: watered every 9 days, fed every 28, with four chores. */
export const monstera = builderOf('monstera')
/** Rooting: watered every 4 days, for only 14 days. */
export const spiderPlant = builderOf('spider-plant')
/** Leafing: watered every 14 days, and likes it dry. */
export const zzPlant = builderOf('zz-plant')

/** Unless told otherwise, worth no health: damp soil and nothing else. */
export function checkIn(fields: Partial<CheckIn> = {}): CheckIn {
  const { localDay = ADDED_ON } = fields
  return {
    kind: 'checkIn',
    id: 0,
    plantId: 'leafy',
    at: noonOn(localDay),
    localDay,
    soil: 'damp',
    actions: [],
    leaf: null,
    newGrowth: false,
    note: null,
    ...fields,
  }
}

export const watering = (localDay: Day, fields?: Partial<CheckIn>) =>
  checkIn({ localDay, soil: 'dry', actions: ['watered'], ...fields })

export const reading = (localDay: Day, soil: Soil) =>
  checkIn({ localDay, soil })

export const leaves = (localDay: Day, leaf: LeafCondition) =>
  checkIn({ localDay, leaf })

/** Takes 10 health a time, and states no leaf condition. */
export const overwaterings = (localDay: Day, times: number) =>
  Array.from({ length: times }, () => watering(localDay, { soil: 'wet' }))

export const dailyCheckIns = (
  from: Day,
  days: number,
  fields?: Partial<CheckIn>,
) =>
  Array.from({ length: days }, (_, index) =>
    checkIn({ localDay: addDays(from, index), ...fields }),
  )

const markAs =
  (status: TaskMark['status']) =>
  (localDay: Day, type: TaskType): TaskMark => ({
    kind: 'mark',
    id: 0,
    at: noonOn(localDay),
    localDay,
    type,
    status,
  })

export const done = markAs('done')
export const skipped = markAs('skipped')

export const edit = (localDay: Day, changes: CareChanges): PlantEdit => ({
  kind: 'edit',
  id: 0,
  localDay,
  ...changes,
})

export const stageReached = (localDay: Day, stage: Stage): StageReached => ({
  kind: 'stageReached',
  id: 0,
  localDay,
  stage,
  checkInId: 0,
})

/** Numbers the events from 1, as if they had been saved in this order. */
export function storyOf(
  plant: PlantRecord,
  events: StoryEvent[] = [],
): PlantStory {
  const saved = events.map((event, index) => ({ ...event, id: index + 1 }))
  return {
    record: { ...plant, edits: saved.filter((event) => event.kind === 'edit') },
    checkIns: saved
      .filter((event) => event.kind === 'checkIn')
      .map((event) => ({ ...event, plantId: plant.id })),
    marks: saved.filter((event) => event.kind === 'mark'),
    stagesReached: saved
      .filter((event) => event.kind === 'stageReached')
      .map((event) => ({ ...event, checkInId: event.id - 1 })),
  }
}

export const careOn = (
  phoneDay: Day,
  plant: PlantRecord,
  events: StoryEvent[] = [],
  seasons: Seasons = 'north',
) => careOfStory(phoneDay, storyOf(plant, events), seasons)

export const openTypes = (care: PlantCare) => care.tasks.map(({ type }) => type)

export const gardenOf = (plants: PlantRecord[]): Garden => ({
  stories: plants.map((plant) => storyOf(plant)),
  settings: defaultSettings('FR'),
})

/** Pothos called "Plant 1", "Plant 2" and so on, with ids to match. */
export const manyPlants = (count: number, fields?: PlantFields) =>
  Array.from({ length: count }, (_, index) =>
    pothos({
      id: `plant-${index + 1}`,
      nickname: `Plant ${index + 1}`,
      ...fields,
    }),
  )

/** A moment on a phone that is set to UTC, or to the offset given. */
export const moment = (day: Day, time: TimeOfDay, offset = 'Z') => ({
  day,
  time,
  epochMs: Date.parse(`${day}T${time}:00${offset}`),
})
