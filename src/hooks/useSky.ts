import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect, useEffectEvent } from 'react'
import { skyAt } from '@/care/sky'
import type { Sky } from '@/care/vocabulary'
import { showNote } from '@/components/Toast'
import { useGardenContext } from '@/contexts/GardenContext'
import { useServices } from '@/contexts/ServicesContext'
import { t } from '@/i18n'
import { weatherCache } from '@/storage/caches'
import { attempt } from './attempt'
import { useClock, useTick } from './useClock'
import { useGarden } from './useGarden'

const LOG_KEY = ['weatherLog']
const DENIED_KEY = ['locationDenied']

function useWeatherLog() {
  const { store } = useServices()
  const { weatherOn } = useGarden().settings
  const { data = null } = useQuery({
    queryKey: LOG_KEY,
    queryFn: () => weatherCache.read(store),
  })
  return weatherOn ? data : null
}

/** The sky now: the local weather if it is on and fresh, else by the clock. */
export function useSky(): Sky {
  const weather = useWeatherLog()?.state ?? null
  return {
    condition: useClock((now) => skyAt(now, weather).condition),
    isDaylight: useClock((now) => skyAt(now, weather).isDaylight),
  }
}

export function useWeatherSwitch() {
  const { weather } = useGardenContext()
  const queryClient = useQueryClient()
  const denied = useQuery<boolean>({ queryKey: DENIED_KEY, queryFn: skipToken })

  return {
    isSetUp: useServices().weather !== null,
    isOn: useGarden().settings.weatherOn,
    isDenied: denied.data === true,
    outcome: useWeatherLog()?.outcome,
    turn: (on: boolean) =>
      attempt(async () => {
        if (!on) return weather.turnOff()
        queryClient.setQueryData(
          DENIED_KEY,
          (await weather.turnOn()) === 'denied',
        )
      }),
  }
}

/** Keeps the weather fresh while it is on. Used once, at the root. */
export function useWeatherRefresh() {
  const { weather } = useGardenContext()
  const queryClient = useQueryClient()
  const { weatherOn } = useGarden().settings

  async function refresh() {
    // The sky has its fallback, and the next tick tries again.
    const result = await weather.refresh().catch(console.warn)
    if (result === 'refreshed')
      queryClient.invalidateQueries({ queryKey: LOG_KEY })
    if (result === 'denied') {
      queryClient.setQueryData(DENIED_KEY, true)
      showNote('info', t('settings:weather.denied'))
    }
  }

  const onTurnedOn = useEffectEvent(refresh)
  useEffect(() => {
    if (weatherOn) onTurnedOn()
  }, [weatherOn])
  useTick(refresh)
}
