import { getCalendars } from 'expo-localization'
import { AppState } from 'react-native'
import type { Clock } from '../types'
import { launchZone, namedZone } from './time-zone'

const MS_PER_MINUTE = 60_000

const zoneName = () => getCalendars()[0].timeZone

function zoneAfterTravel(name: string) {
  try {
    return namedZone(name)
  } catch {
    // Hermes rejects a few names that phones use; a restart sets those right.
    return launchZone
  }
}

function onTick(listener: () => void) {
  let timer: ReturnType<typeof setTimeout>

  function waitForNextMinute() {
    timer = setTimeout(tick, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE))
  }

  function tick() {
    clearTimeout(timer)
    waitForNextMinute()
    listener()
  }

  waitForNextMinute()
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') tick()
  })
  return () => {
    clearTimeout(timer)
    appState.remove()
  }
}

export function phoneClock(): Clock {
  let known = { name: zoneName(), zone: launchZone }

  function currentZone() {
    const name = zoneName()
    if (name !== null && name !== known.name) {
      known = { name, zone: zoneAfterTravel(name) }
    }
    return known.zone
  }

  return {
    now: () => currentZone().momentAt(Date.now()),
    epochMsAt: (day, time) => currentZone().epochMsAt(day, time),
    onTick,
  }
}
