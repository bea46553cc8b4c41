import { stateOn } from './bookmark'
import { isChore } from './chores'
import type { Day } from './day'
import { soilDueDays } from './soil'
import type { CareState } from './state'
import {
  type CheckIn,
  type PlantRecord,
  type PlantStory,
  type TaskMark,
  todayFor,
} from './story'
import { type DueTask, openTasks } from './tasks'
import type { Seasons, SpeciesId, Stage } from './vocabulary'

export interface Plant extends Omit<PlantRecord, 'start' | 'edits'> {
  speciesId: SpeciesId
  stage: Stage
  stageProgress: number
  stageEnteredAt: Day
  health: number
  lastWateredAt: Day | null
}

/** An open task. Once handled it is a `TaskMark` or a `CheckIn`. */
export interface Task extends DueTask {
  id: string
  plantId: string
}

/** All that a screen needs to know about one plant today. */
export interface PlantCare {
  plant: Plant
  story: PlantStory
  state: CareState
  phoneDay: Day
  /** The plant's own today; see `todayFor`. */
  today: Day
  seasons: Seasons
  checkDueDay: Day
  tasks: Task[]
  checkInsToday: CheckIn[]
  marksToday: TaskMark[]
}

export function careOn(
  phoneDay: Day,
  story: PlantStory,
  seasons: Seasons,
): PlantCare {
  const { start, edits, ...details } = story.record
  const today = todayFor(story, phoneDay)
  const state = stateOn(story, today)
  const marksToday = story.marks.filter((mark) => mark.localDay === today)
  const marked = marksToday.map((mark) => mark.type)

  return {
    plant: {
      ...details,
      speciesId: state.species.id,
      stage: state.stage,
      stageProgress: state.stageProgress,
      stageEnteredAt: state.stageEnteredAt,
      health: state.health,
      lastWateredAt: state.soil.lastWateredAt,
    },
    story,
    state,
    phoneDay,
    today,
    seasons,
    checkDueDay: soilDueDays(state).check,
    tasks: openTasks({ state, today, seasons, marked }).map((task) => ({
      ...task,
      id: `${details.id}:${task.type}`,
      plantId: details.id,
    })),
    checkInsToday: story.checkIns.filter(({ localDay }) => localDay === today),
    marksToday,
  }
}

/** The open check and water tasks, check first. */
export const soilTasksOf = (care: PlantCare) =>
  care.tasks.filter((task) => !isChore(task.type))

export const foundDryToday = (care: PlantCare) =>
  care.checkInsToday.at(-1)?.soil === 'dry'

export const isOpen = (care: PlantCare, type: Task['type']) =>
  care.tasks.some((task) => task.type === type)
