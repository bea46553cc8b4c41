import { type Day, dateAt, momentOf, type TimeOfDay } from '@/care/day'
import type { Clock } from '@/services/types'
import { listeners } from './listeners'

interface FixedClock extends Clock {
  /** Keeps the time of day unless given another. */
  set(day: Day, time?: TimeOfDay): void
}

export function fixedClock(day: Day, time: TimeOfDay = '12:00'): FixedClock {
  const ticks = listeners()
  let now = momentOf(dateAt(day, time))
  return {
    now: () => now,
    epochMsAt: (day, time) => dateAt(day, time).getTime(),
    onTick: ticks.add,
    set(day, time = now.time) {
      now = momentOf(dateAt(day, time))
      ticks.emit()
    },
  }
}
