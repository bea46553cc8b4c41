import { useEffect, useEffectEvent, useSyncExternalStore } from 'react'
import type { Moment } from '@/care/day'
import { useServices } from '@/contexts/ServicesContext'

/** Reads one thing off the clock, and renders again only when that changes. */
export function useClock<Value extends string | boolean>(
  read: (now: Moment) => Value,
) {
  const { clock } = useServices()
  return useSyncExternalStore(clock.onTick, () => read(clock.now()))
}

export const useToday = () => useClock((now) => now.day)

/** Runs on each new minute, and on each return to the foreground. */
export function useTick(run: () => void) {
  const { clock } = useServices()
  const onTick = useEffectEvent(run)
  useEffect(() => clock.onTick(() => onTick()), [clock])
}
