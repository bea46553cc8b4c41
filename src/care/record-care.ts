import type { Day } from './day'
import { careOf } from './garden'
import { stageEarned } from './growth'
import { isOpen, type PlantCare, soilTasksOf } from './plant-care'
import { checkInDayProblem, noteProblem, refuseAny } from './problems'
import {
  type CheckIn,
  nextEventId,
  type PlantStory,
  type StoryEvent,
  type TaskMark,
} from './story'
import { tidyNote } from './text'
import type { Soil, TaskType } from './vocabulary'

export interface NewCheckIn
  extends Pick<CheckIn, 'soil' | 'actions' | 'leaf' | 'newGrowth'> {
  note?: string
  /** Dates it back. */
  localDay?: Day
}

/** Adds a check-in, and the next stage if the plant has now earned it. */
export function withCheckIn(
  care: PlantCare,
  input: NewCheckIn,
  at: string,
): PlantStory {
  const { story, today } = care
  const { soil, actions, leaf, newGrowth, note = '', localDay = today } = input
  refuseAny(noteProblem(note), checkInDayProblem(localDay, care))

  const id = nextEventId(story)
  const checkIn: CheckIn = {
    kind: 'checkIn',
    id,
    plantId: care.plant.id,
    at,
    localDay,
    soil,
    actions,
    leaf,
    newGrowth,
    note: tidyNote(note) || null,
  }
  const saved = { ...story, checkIns: [...story.checkIns, checkIn] }

  const { state } = careOf(saved, care.phoneDay, care.seasons)
  const stage = stageEarned(state, today)
  if (!stage) return saved
  return {
    ...saved,
    stagesReached: [
      ...story.stagesReached,
      {
        kind: 'stageReached',
        id: id + 1,
        localDay: today,
        stage,
        checkInId: id,
      },
    ],
  }
}

/**
 * Answers today's soil task in one tap: dry soil is watered, and the leaves
 * are left unstated. With no such task open, as on a second tap, nothing changes.
 */
export function withSoilAnswer(care: PlantCare, soil: Soil, at: string) {
  if (soilTasksOf(care).length === 0) return care.story
  const actions = soil === 'dry' ? (['watered'] as const) : []
  return withCheckIn(care, { soil, actions, leaf: null, newGrowth: false }, at)
}

/** Marks those of the tasks that are open today. */
export function withMarks(
  care: PlantCare,
  types: readonly TaskType[],
  status: TaskMark['status'],
  at: string,
): PlantStory {
  const { story, today } = care
  const firstId = nextEventId(story)
  const marks = types
    .filter((type) => isOpen(care, type))
    .map((type, index): TaskMark => {
      const id = firstId + index
      return { kind: 'mark', id, localDay: today, at, type, status }
    })
  if (marks.length === 0) return story
  return { ...story, marks: [...story.marks, ...marks] }
}

/** Takes events back. A stage goes with its check-in only on its own day. */
export function without(care: PlantCare, ids: readonly number[]): PlantStory {
  const { story, today } = care
  const { record } = story
  const stays = ({ id }: StoryEvent) => !ids.includes(id)
  return {
    record: record.edits.every(stays)
      ? record
      : { ...record, edits: record.edits.filter(stays) },
    checkIns: story.checkIns.filter(stays),
    marks: story.marks.filter(stays),
    stagesReached: story.stagesReached.filter(
      ({ checkInId, localDay }) => localDay < today || !ids.includes(checkInId),
    ),
  }
}
