import { choreDueDay, type FeedHold, feedHold } from './chores'
import { addDays, compareDays, type Day, later } from './day'
import { isOpen, type PlantCare, soilTasksOf } from './plant-care'
import { waterInterval } from './soil'
import type { DueTask } from './tasks'
import { CHORES, type Chore } from './vocabulary'

/** The next day on which the owner is asked about the soil. */
export const nextSoilDay = (care: PlantCare): Day =>
  soilTasksOf(care).length > 0
    ? care.today
    : later(care.checkDueDay, addDays(care.today, 1))

/** A feed waits for a soil day. This supposes each check ends in a watering. */
function soilDayFrom(care: PlantCare, earliest: Day): Day {
  let day = nextSoilDay(care)
  while (day < earliest) day = addDays(day, waterInterval(care.state) - 1)
  return day
}

function comingChore(care: PlantCare, type: Chore): DueTask[] {
  const due = choreDueDay(care.state, type)
  if (!due || isOpen(care, type)) return []

  const earliest = later(due, addDays(care.today, 1))
  if (type !== 'feed') return [{ type, dueDay: earliest }]
  const dueDay = soilDayFrom(care, earliest)
  return feedHold(care.state, dueDay, care.seasons) ? [] : [{ type, dueDay }]
}

/** The next day of each task that is not open today, soonest first. */
export function comingTasks(care: PlantCare): DueTask[] {
  const check: DueTask = { type: 'check', dueDay: nextSoilDay(care) }
  return [check, ...CHORES.flatMap((chore) => comingChore(care, chore))]
    .filter((task) => task.dueDay > care.today)
    .sort((a, b) => compareDays(a.dueDay, b.dueDay))
}

/** Why a plant that is fed at this stage has no feed open or coming. */
export function feedOnHold(care: PlantCare): FeedHold | null {
  const due = choreDueDay(care.state, 'feed')
  if (!due || isOpen(care, 'feed')) return null
  const { state, today, seasons } = care
  const holdToday = due <= today ? feedHold(state, today, seasons) : null
  return holdToday ?? feedHold(state, soilDayFrom(care, due), seasons)
}
