import { isRefreshDue, type WeatherLog } from '@/care/sky'
import type { Coordinates, Services, WeatherSource } from '@/services/types'
import { weatherCache } from '@/storage/caches'
import type { GardenStore } from '@/storage/garden-store'
import { withDeadline } from './deadline'
import type { GardenActions } from './garden-actions'

const TIMEOUT_MS = 15_000

const toTwoPlaces = (degrees: number) => Math.round(degrees * 100) / 100

const roughly = ({ lat, lon }: Coordinates) => ({
  lat: toTwoPlaces(lat),
  lon: toTwoPlaces(lon),
})

export function createWeatherActions(
  { clock, locator, store, weather }: Services,
  gardenStore: GardenStore,
  { changeSettings }: GardenActions,
) {
  const isOn = () =>
    gardenStore.withGarden(({ settings }) => settings.weatherOn)

  /** An answer that comes after weather was turned off is not kept. */
  const keep = (log: WeatherLog) =>
    gardenStore.withGarden(async ({ settings }) => {
      if (settings.weatherOn) await weatherCache.write(store, log)
    })

  async function fetchLog(
    source: WeatherSource,
    tried: WeatherLog,
  ): Promise<WeatherLog> {
    const place = await withDeadline(TIMEOUT_MS, () => locator.position()).then(
      roughly,
      () => tried.place,
    )
    if (!place || !(await isOn())) return tried

    const report = await withDeadline(TIMEOUT_MS, (signal) =>
      source.current(place, signal),
    )
    if (report === 'outOfCoverage') {
      return { ...tried, place, outcome: report, state: null }
    }
    const state = { ...report, fetchedAt: tried.triedAt }
    return { ...tried, place, outcome: 'ok', state }
  }

  /**
   * Notes a try before it starts, so that one that never ends still counts.
   * Null when none is due, or when the store cannot keep the count.
   */
  const noteTry = () =>
    gardenStore.withGarden(async ({ settings }) => {
      const last = await weatherCache.read(store)
      if (!settings.weatherOn || !isRefreshDue(last, clock.now())) return null

      const tried: WeatherLog = {
        triedAt: clock.now().epochMs,
        outcome: 'failed',
        state: last?.state ?? null,
        place: last?.place ?? null,
      }
      return (await weatherCache.write(store, tried)) ? tried : null
    })

  /** Forgets the place first, so that it is never stored with weather off. */
  async function turnOff() {
    await gardenStore.change(async (garden) => {
      // The time of the last try stays, so that off and on is no extra refresh.
      const log = await weatherCache.read(store)
      if (log) await weatherCache.write(store, { ...log, place: null })
      return { ...garden, settings: { ...garden.settings, weatherOn: false } }
    })
  }

  return {
    turnOff,

    async turnOn() {
      if (!(await locator.ask())) return 'denied'
      await changeSettings({ weatherOn: true })
      return 'on'
    },

    async refresh() {
      if (!weather || !(await isOn())) return 'unchanged'
      if (!(await locator.isAllowed())) {
        await turnOff()
        return 'denied'
      }
      const tried = await noteTry()
      if (!tried) return 'unchanged'

      await keep(await fetchLog(weather, tried).catch(() => tried))
      return 'refreshed'
    },
  }
}
