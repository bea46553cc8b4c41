/** A calendar day, `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = `${number}-${number}-${number}`

/** A wall-clock time, `HH:mm`. Times compare correctly as strings. */
export type TimeOfDay = `${number}:${number}`

/** An instant, with the day and time that the phone showed at it. */
export interface Moment {
  epochMs: number
  day: Day
  time: TimeOfDay
}

const MS_PER_UTC_DAY = 86_400_000

// Replaying a garden converts the same few thousand days over and over.
const numberByDay = new Map<Day, number>()
const dayByNumber = new Map<number, Day>()

/** Days since 1970, counted in UTC, where no day is long or short. */
function toNumber(day: Day): number {
  let number = numberByDay.get(day)
  if (number === undefined) {
    number = Date.parse(day) / MS_PER_UTC_DAY
    numberByDay.set(day, number)
  }
  return number
}

function fromNumber(number: number): Day {
  let day = dayByNumber.get(number)
  if (day === undefined) {
    day = new Date(number * MS_PER_UTC_DAY).toISOString().slice(0, 10) as Day
    dayByNumber.set(number, day)
  }
  return day
}

export function isDay(value: unknown): value is Day {
  if (typeof value !== 'string') return false
  const number = toNumber(value as Day)
  return Number.isInteger(number) && fromNumber(number) === value
}

export const isTimeOfDay = (value: unknown): value is TimeOfDay =>
  typeof value === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(value)

export const addDays = (day: Day, count: number) =>
  fromNumber(toNumber(day) + count)

export const daysBetween = (from: Day, to: Day) => toNumber(to) - toNumber(from)

export const compareDays = (a: Day, b: Day) => daysBetween(b, a)

export const later = (a: Day, b: Day) => (a > b ? a : b)

export const earlier = (a: Day, b: Day) => (a < b ? a : b)

export const yearOf = (day: Day) => day.slice(0, 4)

export const monthOf = (day: Day) => Number(day.slice(5, 7))

const pad = (value: number) => String(value).padStart(2, '0')

/** Reads a date's local fields, so no locale or UTC offset can shift it. */
export function momentOf(date: Date): Moment {
  const month = pad(date.getMonth() + 1)
  return {
    epochMs: date.getTime(),
    day: `${date.getFullYear()}-${month}-${pad(date.getDate())}` as Day,
    time: `${pad(date.getHours())}:${pad(date.getMinutes())}` as TimeOfDay,
  }
}

/** The instant at which the local wall clock shows this day and time. */
export const dateAt = (day: Day, time: TimeOfDay) =>
  new Date(`${day}T${time}:00`)
