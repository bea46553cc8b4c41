import { WEATHER_CONDITIONS } from '@/care/vocabulary'
import { weatherCache } from '@/storage/caches'
import { isPreview, services, standIns } from '../services'

const { clock, locator, notifier, phone, photoPicker, vision, weather } =
  standIns

interface Control {
  label: string
  isOn?(): boolean
  run(): unknown
}

/** One control for each value that a stand-in's field can take. */
function choices<Owner, Field extends keyof Owner>(
  owner: Owner,
  field: Field,
  values: Owner[Field][],
  afterwards?: () => unknown,
): Control[] {
  return values.map((value) => ({
    label: String(value),
    isOn: () => owner[field] === value,
    run() {
      owner[field] = value
      return afterwards?.()
    },
  }))
}

const previewOnly = {
  Notifications: choices(notifier, 'answer', ['grant', 'deny'], () => {
    const granted = notifier.answer === 'grant'
    notifier.permission = { granted, canAskAgain: granted }
  }),
  Camera: choices(photoPicker, 'outcome', ['photo', 'cancelled', 'denied']),
}

export const CONTROLS: Record<string, Control[]> = {
  Clock: [
    { label: '+1 day', run: () => clock.moveDays(1) },
    { label: '+3 days', run: () => clock.moveDays(3) },
    { label: '+7 days', run: () => clock.moveDays(7) },
    { label: '−1 day', run: () => clock.moveDays(-1) },
    { label: '08:30', run: () => clock.setTime('08:30') },
    { label: '21:00', run: () => clock.setTime('21:00') },
    { label: 'now', run: () => clock.reset() },
  ],
  Scan: choices(vision, 'outcome', [
    'match',
    'unsure',
    'unsupported',
    'timeout',
    'error',
  ]),
  Offline: choices(phone, 'offline', [false, true]),
  Weather: choices(
    weather,
    'outcome',
    [...WEATHER_CONDITIONS, 'slow', 'offline', 'outOfCoverage'],
    // Or the app would wait out its hour before asking again.
    () => weatherCache.write(services.store, null),
  ),
  Location: choices(locator, 'answer', ['grant', 'deny'], () => {
    locator.allowed = locator.answer === 'grant'
  }),
  ...(isPreview && previewOnly),
}
