import type { Page } from 'playwright-core'
import type { SampleName } from '../samples/sample-plants'
import type { Preview } from './preview'

/** Longer than a fade, and than the guards against a double tap. */
const SETTLE_MS = 650
/** A fixed spring morning, so that every run shows the same tasks. */
const NOW = '2027-05-12T09:41:00Z'

export interface Phone {
  width: number
  colorScheme: 'light' | 'dark'
}

export async function openPhone(
  { browser }: Preview,
  { width, colorScheme }: Phone,
) {
  const page = await browser.newPage({
    viewport: { width, height: 844 },
    deviceScaleFactor: 2,
    colorScheme,
    locale: 'en-GB',
    timezoneId: 'UTC',
  })
  page.setDefaultTimeout(15_000)
  await page.clock.setSystemTime(NOW)
  return page
}

/** Works the preview as an owner would, by what controls are called. */
export function drive(page: Page, fileFor: (name: string) => string) {
  const settle = () => page.waitForTimeout(SETTLE_MS)
  const control = (label: string | RegExp) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true })

  async function tap(...labels: (string | RegExp)[]) {
    for (const label of labels) {
      await control(label).first().click()
      await settle()
    }
  }

  return {
    page,
    tap,
    type: (label: string, text: string) => control(label).fill(text),
    /** Presses controls of the dev panel. */
    dev: (...labels: string[]) =>
      tap('Dev tools', ...labels, 'Close dev tools'),
    async load(sample: SampleName) {
      await tap('Dev tools', `Garden: ${sample}`, /^Replace all data/)
      await control('Close dev tools').waitFor({ state: 'detached' })
    },
    async scroll(by: number) {
      await page.mouse.move(160, 520)
      await page.mouse.wheel(0, by)
      await settle()
    },
    toastGone: () => page.getByRole('alert').waitFor({ state: 'detached' }),
    async shot(name: string) {
      await settle()
      await page.screenshot({
        path: fileFor(name),
        style:
          '[aria-label="Dev tools"] { opacity: 0 } * { outline: none !important }',
      })
    },
  }
}

export type Driver = ReturnType<typeof drive>
