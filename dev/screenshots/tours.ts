import { KEYS } from '@/storage/keys'
import type { Driver } from './driver'

/** Each tour starts on a fresh install. */
export const TOURS: Record<string, (app: Driver) => Promise<void>> = {
  async firstPlant({ tap, type, shot }) {
    await shot('today-empty')
    await tap('Garden')
    await shot('garden-empty')
    await tap('Add a plant')
    await shot('add-plant')
    await tap('Manual', 'Pothos')
    await shot('add-plant-species')
    await tap('Next', 'Rooting')
    await shot('add-plant-stage')
    await tap('Next', 'Save plant')
    await shot('add-plant-error')
    await type('Nickname', 'Leafy')
    await type('Location', 'Kitchen')
    await shot('add-plant-details')
    await tap('Save plant')
    await shot('plant-detail-new')
    await tap('History')
    await shot('history-empty')
    await tap('Back', 'Check in', 'Dry', 'Watered', 'Good', 'New growth')
    await shot('check-in')
    await tap('Close')
    await shot('check-in-leave')
    await tap('Keep editing', 'Save check-in')
    await shot('celebration')
  },

  async today({ page, load, tap, dev, scroll, shot, toastGone }) {
    await load('home')
    await shot('today-reminders-unasked')
    await dev('Notifications: deny')
    await shot('today-reminders-denied')
    await dev('Notifications: grant')
    await shot('today')
    await tap(/^Friday/)
    await shot('today-day-ahead')
    await tap(/^Wednesday/, /^Done: Check and water/)
    await scroll(420)
    await shot('today-tasks')
    await scroll(-2000)
    await tap(/^Dry, watered/)
    await shot('today-answered')
    await tap('Skip: Inspect Diva')
    for (const label of [/^Dry, watered/, /^Done: /]) {
      while (await page.getByLabel(label).count()) await tap(label)
    }
    await toastGone()
    await shot('today-caught-up')
    await dev('Clock: 21:00')
    await shot('today-night')
  },

  async plant({ load, tap, dev, scroll, shot }) {
    await load('home')
    await tap('Garden')
    await shot('garden')
    await tap(/^Monty,/)
    await shot('plant-detail')
    await scroll(2000)
    await shot('plant-detail-about')
    await tap('Back', /^Leafy,/, 'History')
    await shot('history')
    await scroll(600)
    await shot('history-timeline')
    await scroll(-600)
    await tap(/^Delete: /)
    await shot('history-delete')
    await tap('Cancel', 'Back', 'Check in', 'Wet', 'Watered', 'Yellowing')
    await shot('check-in-warning')
    await scroll(2000)
    await shot('check-in-note')
    await tap('Close', 'Leave')
    await dev('Clock: 21:00')
    await shot('plant-detail-night')
  },

  async editing({ load, tap, scroll, shot }) {
    await load('home')
    await tap('Garden', /^Diva,/)
    await shot('plant-detail-needs-attention')
    await tap('Back', 'Bedroom', /^Sprig,/)
    await scroll(620)
    await shot('plant-detail-rhythm-offer')
    await tap('Back', /^Junior,/)
    await shot('plant-detail-photo')
    await tap('Edit')
    await shot('edit-plant')
    await tap(/^Change Stage/, 'Established', 'Your own rhythm')
    await scroll(2000)
    await shot('edit-plant-rhythm')
    await tap('Delete plant')
    await shot('edit-plant-delete')
  },

  async scan({ tap, dev, shot }) {
    await tap('Add your first plant', 'Scan')
    await shot('scan')
    await dev('Scan: timeout')
    await tap(/camera$/)
    await shot('scan-progress')
    await tap('Cancel scan')
    await dev('Scan: match')
    await tap(/camera$/)
    await shot('scan-result')
    await dev('Scan: unsure')
    await tap('Back', /camera$/)
    await shot('scan-unsure')
    await dev('Offline: true')
    await tap('Back', 'Back', 'Scan')
    await shot('scan-offline')
  },

  async settings({ tap, dev, scroll, shot }) {
    await tap('Settings')
    await shot('settings')
    await dev('Location: deny')
    await tap('Local weather')
    await scroll(2000)
    await shot('settings-location-denied')
    await tap('Delete all data')
    await shot('settings-delete-all')
  },

  async crowded({ load, tap, shot }) {
    await load('crowded')
    await shot('today-crowded')
    await tap('Garden')
    await shot('garden-crowded')
    await tap('Add a plant')
    await shot('add-plant-full')
    await tap('Back', /^A Most.*Health/)
    await shot('plant-detail-long-name')
  },

  async trouble({ page, shot }) {
    async function reopenWith(key: string, value: string) {
      await page.evaluate(
        (item) => localStorage.setItem(item.key, item.value),
        { key, value },
      )
      await page.goto(new URL('/', page.url()).href)
    }
    await page.goto(new URL('/plant/gone', page.url()).href)
    await shot('plant-gone')
    await reopenWith(KEYS.plants, '{"torn":{"nickname":"Leafy"}}')
    await shot('today-damaged')
    await reopenWith(KEYS.format, '999')
    await shot('cannot-open')
  },
}
