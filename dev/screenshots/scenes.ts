import path from 'node:path'
import { SPECIES_IDS, STAGES } from '@/care/vocabulary'
import { SKIES, skyName } from '../gallery/skies'
import type { Preview } from './preview'

const SCREENSHOTS = path.join(__dirname, '../../screenshots')

/** Saves every plant under a clear sky, and one plant under every sky. */
export async function captureScenes({ url, browser }: Preview) {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  })
  const choose = (name: string) =>
    page.getByRole('button', { name, exact: true }).click()
  const capture = async (folder: string, name: string) => {
    await choose(name)
    await page
      .getByRole('img', { name: 'Chosen scene' })
      .screenshot({ path: path.join(SCREENSHOTS, folder, `${name}.png`) })
  }

  await page.goto(`${url}/?gallery`)
  for (const speciesId of SPECIES_IDS) {
    for (const stage of STAGES) await capture('scenes', `${speciesId}-${stage}`)
  }
  await choose('aloe-vera-established')
  for (const sky of SKIES) await capture('skies', skyName(sky))
  await page.close()
}
