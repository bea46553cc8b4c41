import path from 'node:path'
import {
  attributesOf,
  boxAround,
  type Piece,
  squareAround,
  viewBoxOf,
} from '@/scene/paper/piece'
import { palettes } from '@/theme/tokens'
import { launchChromium } from '../screenshots/preview'
import { leafMark, windowMark } from './marks'

interface Asset {
  name: string
  size: number
  pieces: Piece[]
  margin: number
  ground?: string
}

const FOLDER = path.join(__dirname, '../../assets')

// Android masks to a circle: 61% of an adaptive icon, 96% of this splash.
// biome-ignore format: a table
const ASSETS: Asset[] = [
  { name: 'icon',              size: 1024, pieces: windowMark(true),  margin: 0.11, ground: palettes.light['primary-tint'] },
  { name: 'adaptive-icon',     size: 1024, pieces: windowMark(true),  margin: 0.27 },
  { name: 'monochrome-icon',   size: 1024, pieces: leafMark,          margin: 0.27 },
  { name: 'notification-icon', size: 96,   pieces: leafMark,          margin: 0.06 },
  { name: 'splash-light',      size: 1024, pieces: windowMark(true),  margin: 0.15 },
  { name: 'splash-dark',       size: 1024, pieces: windowMark(false), margin: 0.15 },
]

function toPath(piece: Piece) {
  const attributes = Object.entries(attributesOf(piece))
    .filter(([, value]) => value !== undefined)
    .map(
      ([name, value]) =>
        `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`,
    )
  return `<path ${attributes.join(' ')} />`
}

const toPage = ({ pieces, margin, ground = 'none' }: Asset) => `
  <body style="margin: 0; background: ${ground}">
    <svg display="block" viewBox="${viewBoxOf(squareAround(boxAround(pieces), margin))}">
      ${pieces.map(toPath).join('')}
    </svg>
  </body>`

async function main() {
  const browser = await launchChromium()
  for (const asset of ASSETS) {
    const { name, size, ground } = asset
    const page = await browser.newPage({
      viewport: { width: size, height: size },
    })
    await page.setContent(toPage(asset))
    await page.screenshot({
      path: path.join(FOLDER, `${name}.png`),
      omitBackground: !ground,
    })
  }
  await browser.close()
}

main()
