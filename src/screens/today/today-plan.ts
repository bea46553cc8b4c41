import { addDays, compareDays, type Day, earlier } from '@/care/day'
import { isSameLocation } from '@/care/locations'
import { comingTasks } from '@/care/outlook'
import { type PlantCare, soilTasksOf } from '@/care/plant-care'
import { compareNames } from '@/care/text'
import { type Deed, deedsOf, todosOf } from '@/care/todos'
import type { TaskType } from '@/care/vocabulary'

const DAYS_IN_STRIP = 7

export interface PlantTasks {
  care: PlantCare
  types: TaskType[]
}

export interface StripDay {
  day: Day
  plants: PlantTasks[]
}

export interface TodayPlan {
  /** Plants with open tasks, earliest due first. */
  due: PlantCare[]
  /** Plants whose soil is due, in the order to walk round them. */
  soilRound: PlantCare[]
  /** Latest first. */
  done: { care: PlantCare; deed: Deed }[]
  openCount: number
  week: StripDay[]
}

const firstDueDay = (care: PlantCare) =>
  care.tasks.map((task) => task.dueDay).reduce(earlier)

function dueFirst(plants: PlantCare[]) {
  return plants
    .filter((care) => care.tasks.length > 0)
    .map((care) => ({ care, dueDay: firstDueDay(care) }))
    .sort(
      (a, b) =>
        compareDays(a.dueDay, b.dueDay) ||
        compareNames(a.care.plant.nickname, b.care.plant.nickname),
    )
    .map(({ care }) => care)
}

/** Finishes the room of the last check-in before moving on. */
function roomByRoom(due: PlantCare[], done: TodayPlan['done']) {
  const waiting = due.filter((care) => soilTasksOf(care).length > 0)
  const last = done.find(({ deed }) => deed.event.kind === 'checkIn')?.care
    .plant
  if (!last) return waiting
  const isHere = ({ plant }: PlantCare) =>
    isSameLocation(plant.locationLabel, last.locationLabel)
  return [...waiting.filter(isHere), ...waiting.filter((care) => !isHere(care))]
}

function daysAhead(plants: PlantCare[], today: Day): StripDay[] {
  const coming = plants.map((care) => ({ care, tasks: comingTasks(care) }))
  return Array.from({ length: DAYS_IN_STRIP - 1 }, (_, index) => {
    const day = addDays(today, index + 1)
    const onDay = coming.map(({ care, tasks }) => ({
      care,
      types: tasks
        .filter(({ dueDay }) => dueDay === day)
        .map(({ type }) => type),
    }))
    return { day, plants: onDay.filter(({ types }) => types.length > 0) }
  })
}

export function planToday(plants: PlantCare[], today: Day): TodayPlan {
  const due = dueFirst(plants)
  const open = due.map((care) => ({
    care,
    types: todosOf(care).map(({ type }) => type),
  }))
  const done = plants
    .flatMap((care) => deedsOf(care).map((deed) => ({ care, deed })))
    .sort((a, b) => Date.parse(b.deed.event.at) - Date.parse(a.deed.event.at))

  return {
    due,
    done,
    soilRound: roomByRoom(due, done),
    openCount: open.flatMap(({ types }) => types).length,
    week: [{ day: today, plants: open }, ...daysAhead(plants, today)],
  }
}
