import { cut, type Piece, strip } from '../paper/piece'
import { DROP, dots, oval, stamp } from '../paper/shapes'
import type { Pot } from './parts'

/** How far below the soil's surface every vessel meets the sill. */
export const FOOT = 62

/** The two sides of a vessel. The plant and its soil go between them. */
interface Vessel {
  far: Piece[]
  near: Piece[]
}

const SHADOW = '#4A2F16'
const GLASS = 'M-32 -6L-28.5 54Q-28 62 -20 62L20 62Q28 62 28.5 54L32 -6'
const SOIL =
  'M-29 4Q-20 1 -12 2Q0 -1 12 2Q21 1 29 4L26.2 51Q26 57 20 57L-20 57Q-26 57 -26.2 51Z'
const POT_WINDOW = oval(0, 36, 18.5)
// biome-ignore format: a table
const GRIT = dots(
  [-23, 10, 1.3], [-13, 7, 0.8], [20, 9, 1.5], [24, 22, 0.9], [-24, 30, 1], [-12, 36, 1.3],
  [13, 29, 1], [21, 45, 1.4], [5, 51, 1.1], [-20, 51, 1.5], [-7, 53, 0.8], [14, 53, 0.8],
)
const SEEPING = stamp(
  DROP,
  [-22, 16, 0.45],
  [22, 30, 0.45],
  [-12, 44, 0.5],
  [12, 40, 0.4],
  [16, 11, 0.4],
)

const soilColor = (watered: boolean) => (watered ? '#35231A' : '#664733')

export const drawSoil = (watered: boolean): Piece[] => [
  cut(SOIL, soilColor(watered)),
  cut(GRIT, '#A98462', 0.55),
  ...(watered ? [cut(SEEPING, '#7CC4F0')] : []),
]

export const glass: Vessel = {
  far: [
    cut(oval(3, FOOT, 35, 3), SHADOW, 0.2),
    cut(`${GLASS}C24 -10 -24 -10 -32 -6`, '#C3E2E2', 0.9),
    strip('M32 -6C24 -10 -24 -10 -32 -6', '#FFFFFF', 1.2, 0.9),
  ],
  near: [
    cut(
      'M24 -4L32 -6L28.5 54Q28 62 20 62L12 62Q21 60 21.5 51Z',
      '#FFFFFF',
      0.13,
    ),
    strip('M-25.5 9L-24.2 32M-23.9 38L-23.7 41', '#FFFFFF', 2.2, 0.4),
    strip('M32 -6C24 -2 -24 -2 -32 -6', '#FFFFFF', 1.6),
  ],
}

export function drawPot(pot: Pot, watered: boolean): Vessel {
  const { mouth } = pot
  const lip = (y: number) => `C${mouth - 4} ${y} ${4 - mouth} ${y} ${-mouth} -5`
  return {
    far: [
      cut(oval(4, FOOT, 42, 3.5), SHADOW, 0.2),
      cut(oval(0, -4, mouth, 7), soilColor(watered)),
      strip(`M${mouth} -5${lip(-13)}`, pot.rim, 3.5),
    ],
    near: [
      cut(pot.body + lip(3) + POT_WINDOW, pot.glaze),
      ...pot.pattern,
      cut(pot.shade, '#3A1F24', 0.13),
      strip(`M${mouth} -5${lip(3)}`, pot.rim, 4),
      strip(POT_WINDOW, pot.rim, 2.2),
    ],
  }
}
