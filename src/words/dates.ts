import { type Day, daysBetween, type TimeOfDay, yearOf } from '@/care/day'
import { t } from '@/i18n'

// A day parses as midnight UTC, so it is printed in UTC too.
function dayFormat(options: Intl.DateTimeFormatOptions) {
  const format = new Intl.DateTimeFormat('en-GB', {
    ...options,
    timeZone: 'UTC',
  })
  return (day: Day) => format.format(new Date(day))
}

const date = { day: 'numeric', month: 'short' } as const
const shortDate = dayFormat(date)
const dateWithYear = dayFormat({ ...date, year: 'numeric' })
export const fullDate = dayFormat({ ...date, weekday: 'long', month: 'long' })
export const weekday = dayFormat({ weekday: 'short' })
export const dayOfMonth = dayFormat({ day: 'numeric' })

/** For the middle of a sentence: "tomorrow", "12 May". */
export function dayInWords(day: Day, today: Day) {
  switch (daysBetween(today, day)) {
    case -1:
      return t('common:day.yesterday')
    case 0:
      return t('common:day.today')
    case 1:
      return t('common:day.tomorrow')
    default:
      return yearOf(day) === yearOf(today) ? shortDate(day) : dateWithYear(day)
  }
}

/** To stand alone: "Tomorrow", "12 May". */
export function dayLabel(day: Day, today: Day) {
  const words = dayInWords(day, today)
  return words.charAt(0).toUpperCase() + words.slice(1)
}

const timeFormat = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
  timeZone: 'UTC',
})

/** In 12 or 24 hours, as the phone's region writes it. */
export const timeLabel = (time: TimeOfDay) =>
  timeFormat.format(new Date(`2000-01-01T${time}:00Z`))
