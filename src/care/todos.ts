import { isChore } from './chores'
import { type Day, daysBetween } from './day'
import { type PlantCare, soilTasksOf } from './plant-care'
import type { CheckIn, TaskMark } from './story'
import type { TaskType } from './vocabulary'

/** One thing to do. Check and water, when open together, are one. */
export interface Todo {
  /** Water, when it stands for both. */
  type: TaskType
  covers: TaskType[]
  dueDay: Day
}

/** One thing done or skipped today, and the events that Undo takes back. */
export interface Deed {
  event: CheckIn | TaskMark
  eventIds: number[]
}

export function todosOf(care: PlantCare): Todo[] {
  const chores = care.tasks
    .filter(({ type }) => isChore(type))
    .map(({ type, dueDay }) => ({ type, covers: [type], dueDay }))

  const soil = soilTasksOf(care)
  const [first, last = first] = soil
  if (!first || !last) return chores
  const covers = soil.map(({ type }) => type)
  return [{ type: last.type, covers, dueDay: first.dueDay }, ...chores]
}

export const daysLate = (todo: Todo, care: PlantCare) =>
  daysBetween(todo.dueDay, care.today)

export function deedsOf({ checkInsToday, marksToday }: PlantCare): Deed[] {
  const choreMarks = marksToday.filter(({ type }) => isChore(type))
  const deeds = [...checkInsToday, ...choreMarks].map((event) => ({
    event,
    eventIds: [event.id],
  }))

  const soilSkips = marksToday.filter(({ type }) => !isChore(type))
  const event = soilSkips.at(-1)
  if (!event) return deeds
  return [...deeds, { event, eventIds: soilSkips.map(({ id }) => id) }]
}
