import {
  type Day,
  dateAt,
  type Moment,
  momentOf,
  type TimeOfDay,
} from '@/care/day'

/** Converts between instants and what a wall clock shows. */
interface TimeZone {
  momentAt(epochMs: number): Moment
  epochMsAt(day: Day, time: TimeOfDay): number
}

/** `Date`'s own zone, which Hermes reads once, at launch. */
export const launchZone: TimeZone = {
  momentAt: (epochMs) => momentOf(new Date(epochMs)),
  epochMsAt: (day, time) => dateAt(day, time).getTime(),
}

const asIfUtc = (day: Day, time: TimeOfDay) => Date.parse(`${day}T${time}:00Z`)

/** Throws when `Intl` does not know the name. */
export function namedZone(timeZone: string): TimeZone {
  const format = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  })

  function momentAt(epochMs: number): Moment {
    const { year, month, day, hour, minute } = Object.fromEntries(
      format.formatToParts(epochMs).map(({ type, value }) => [type, value]),
    )
    return {
      epochMs,
      day: `${year}-${month}-${day}` as Day,
      time: `${hour}:${minute}` as TimeOfDay,
    }
  }

  function offsetAt(epochMs: number) {
    const { day, time } = momentAt(epochMs)
    return asIfUtc(day, time) - epochMs
  }

  return {
    momentAt,
    epochMsAt(day, time) {
      const wallMs = asIfUtc(day, time)
      // The clocks may change between the guess and the answer, so look twice.
      const guess = wallMs - offsetAt(wallMs)
      return wallMs - offsetAt(guess)
    },
  }
}
