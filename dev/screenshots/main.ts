import { parseArgs } from 'node:util'
import { drive, openPhone, type Phone } from './driver'
import { openPreview, type Preview } from './preview'
import { captureScenes } from './scenes'
import { TOURS } from './tours'

const { values } = parseArgs({ options: { width: { type: 'string' } } })
const width = Number(values.width ?? 390)
const folder = values.width ? `screenshots/${width}` : 'screenshots'

async function captureScreens(preview: Preview, phone: Phone) {
  for (const tour of Object.values(TOURS)) {
    const page = await openPhone(preview, phone)
    await page.goto(preview.url)
    await tour(
      drive(page, (name) => `${folder}/${name}-${phone.colorScheme}.png`),
    )
    await page.close()
  }
}

async function main() {
  const preview = await openPreview()
  try {
    await Promise.all([
      captureScreens(preview, { width, colorScheme: 'light' }),
      captureScreens(preview, { width, colorScheme: 'dark' }),
    ])
    await captureScenes(preview)
  } finally {
    await preview.close()
  }
  console.log(`Wrote ${folder}/`)
}

main()
