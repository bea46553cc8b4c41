import { addDays, type Day, momentOf, type TimeOfDay } from '@/care/day'
import type { Clock } from '@/services/types'
import { listeners } from './listeners'

interface ShiftedClock extends Clock {
  moveDays(count: number): void
  setTime(time: TimeOfDay): void
  reset(): void
}

/** Keeps running with its base, at a distance that can be changed. */
export function shiftedClock(base: Clock): ShiftedClock {
  const shifts = listeners()
  let shiftMs = 0

  const now = () => momentOf(new Date(base.now().epochMs + shiftMs))

  // The shift is whole minutes, so the base's ticks still land on the minute.
  function moveTo(day: Day, time: TimeOfDay) {
    const real = base.now()
    shiftMs = base.epochMsAt(day, time) - base.epochMsAt(real.day, real.time)
    shifts.emit()
  }

  return {
    now,
    epochMsAt: base.epochMsAt,
    onTick(listener) {
      const stopTicks = base.onTick(listener)
      const stopShifts = shifts.add(listener)
      return () => {
        stopTicks()
        stopShifts()
      }
    },
    moveDays: (count) => moveTo(addDays(now().day, count), now().time),
    setTime: (time) => moveTo(now().day, time),
    reset() {
      shiftMs = 0
      shifts.emit()
    },
  }
}
