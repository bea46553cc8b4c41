import type { Day } from './day'
import { realChanges } from './edits'
import type { Garden } from './garden'
import type { PlantCare } from './plant-care'
import {
  futureProblem,
  locationProblem,
  nicknameProblem,
  refuseAny,
  rhythmProblem,
  roomProblem,
} from './problems'
import {
  type CareChanges,
  nextEventId,
  type PlantEdit,
  type PlantRecord,
  type PlantStory,
} from './story'
import { tidyName } from './text'

export interface NewPlant extends Omit<PlantRecord['start'], 'addedOn'> {
  nickname: string
  locationLabel?: string
  photoPath?: string | null
}

export interface PlantChanges extends CareChanges {
  nickname?: string
  locationLabel?: string
  photoPath?: string | null
}

export function newStory(
  garden: Garden,
  plant: NewPlant,
  { id, today, at }: { id: string; today: Day; at: string },
): PlantStory {
  const {
    nickname,
    locationLabel = '',
    speciesId,
    stage,
    lastWateredAt,
  } = plant
  refuseAny(
    roomProblem(garden),
    nicknameProblem(nickname, garden),
    locationProblem(locationLabel),
    futureProblem(lastWateredAt, today),
  )
  const record = {
    id,
    nickname: tidyName(nickname),
    locationLabel: tidyName(locationLabel) || null,
    photoPath: plant.photoPath ?? null,
    createdAt: at,
    updatedAt: at,
    start: { addedOn: today, speciesId, stage, lastWateredAt },
    edits: [],
  }
  return { record, checkIns: [], marks: [], stagesReached: [] }
}

/** Names and the photo simply change. What bears on care is dated today. */
export function withChanges(
  garden: Garden,
  { story, state, plant, today }: PlantCare,
  changes: PlantChanges,
  at: string,
): PlantStory {
  const {
    nickname = plant.nickname,
    locationLabel = plant.locationLabel ?? '',
    photoPath = plant.photoPath,
  } = changes
  refuseAny(
    nicknameProblem(nickname, garden, plant.id),
    locationProblem(locationLabel),
    rhythmProblem(changes.waterEveryDays ?? null),
  )

  const careChanges = realChanges(state, changes)
  const edits: PlantEdit[] = [...story.record.edits]
  if (Object.keys(careChanges).length > 0) {
    const id = nextEventId(story)
    edits.push({ kind: 'edit', id, localDay: today, ...careChanges })
  }
  const record = {
    ...story.record,
    nickname: tidyName(nickname),
    locationLabel: tidyName(locationLabel) || null,
    photoPath,
    updatedAt: at,
    edits,
  }
  return { ...story, record }
}
