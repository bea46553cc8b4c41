import {
  addDays,
  compareDays,
  type Day,
  later,
  type Moment,
  type TimeOfDay,
} from './day'
import { isOpen, type PlantCare } from './plant-care'

/** Days after a plant's first reminder, in case the app stays closed. */
const REPEAT_AFTER = [0, 1, 2, 4, 7, 14, 30]
/** iOS silently drops requests past 64. */
const MOST_PENDING = 60

interface Reminder {
  plantId: string
  day: Day
}

interface Planning {
  now: Moment
  reminderTime: TimeOfDay
  /** Reminders that have already gone off. */
  sent: readonly Reminder[]
}

const wasSent = ({ sent }: Planning, { plantId, day }: Reminder) =>
  sent.some((reminder) => reminder.plantId === plantId && reminder.day === day)

function firstReminder(care: PlantCare, planning: Planning): Reminder {
  const { now, reminderTime } = planning
  const plantId = care.plant.id
  const nextTimeOn = now.time < reminderTime ? now.day : addDays(now.day, 1)
  const openOn = isOpen(care, 'check')
    ? care.today
    : later(care.checkDueDay, addDays(care.today, 1))

  let day = later(nextTimeOn, openOn)
  while (wasSent(planning, { plantId, day })) day = addDays(day, 1)
  return { plantId, day }
}

/** Every plant's first reminder, then every plant's second, and so on. */
export function planReminders(
  plants: readonly PlantCare[],
  planning: Planning,
): Reminder[] {
  const firsts = plants
    .map((care) => firstReminder(care, planning))
    .sort((a, b) => compareDays(a.day, b.day))
  return REPEAT_AFTER.flatMap((days) =>
    firsts.map((first) => ({ ...first, day: addDays(first.day, days) })),
  )
    .filter((reminder) => !wasSent(planning, reminder))
    .slice(0, MOST_PENDING)
}

/**
 * Android fires by the instant and iOS by the wall clock. After a change of
 * time zone the two differ, so either one counts.
 */
export const hasGoneOff = (at: Moment, now: Moment) =>
  at.epochMs <= now.epochMs ||
  at.day < now.day ||
  (at.day === now.day && at.time <= now.time)
