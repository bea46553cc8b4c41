import { cut, strip } from '../paper/piece'
import { bothSides, on, row, stamp, taper } from '../paper/shapes'
import {
  evenLeaf,
  type LeafShape,
  leaf,
  SEATED,
  type SpeciesArt,
  stem,
} from '../plant/parts'
import { deep, fresh, lit, mid } from '../plant/tones'

const CREAM = '#F7F4D5'
const TUBER =
  'M0 0C1 6 4.4 12 4 21C3.6 28 1 31 0 38C-1 31 -3.6 28 -4 21C-4.4 12 -1 6 0 0Z'

const ribbon = evenLeaf('M0 0L1.8 0C4.6 -30 5.2 -64 0 -100Z', () => [
  cut('M0 0C1.9 -30 2.3 -62 0 -95C-2.3 -62 -1.9 -30 0 0', CREAM),
])

const broad = evenLeaf('M0 0L2.8 0C6.8 -30 7.4 -64 0 -100Z', () => [
  cut('M0 0C2.8 -30 3.2 -62 0 -95C-3.2 -62 -2.8 -30 0 0', CREAM),
])

const TUFT =
  'M0 0Q2 -60 34 -92Q22 -44 0 0M0 0Q30 -62 82 -52Q36 -36 0 0M0 0Q50 -36 88 6Q46 -8 0 0'
const plantlet: LeafShape = {
  blade: `${bothSides(TUFT)}M0 0Q-16 -50 -4 -104Q12 -50 0 0`,
  darkHalf: TUFT,
  markings: () => [
    strip(
      bothSides(
        'M0 0Q10 -46 25 -76M0 0Q30 -44 64 -50M0 0Q42 -20 70 -4M0 2Q8 12 7 26',
      ),
      CREAM,
      3.6,
    ),
  ],
}

const furled = evenLeaf('M0 0L2.6 0C5 -20 5 -40 0 -62Z')
const nub = evenLeaf('M0 0L9 0C14 -30 10 -66 0 -100Z')

const LEFT = 'M-4 -4C-24 -84 -104 -70 -112 40'
const RIGHT = 'M4 -4C30 -96 118 -80 120 18'
const LOW = 'M4 -4C30 -50 78 -20 78 78'

export const spiderPlant: SpeciesArt = {
  backdrop: '#D9EAF0',
  furled,
  stalk: { color: '#C9C77A', width: 1.6 },
  // biome-ignore format: a table
  upright: [
    leaf('mature',      ribbon, deep,  [-3, 8],  SEATED, -6,  186, -62),
    leaf('mature',      ribbon, deep,  [3, 8],   SEATED, 5,   192, 52),
    leaf('mature',      ribbon, mid,   [0, 8],   SEATED, -1,  176, -18),
    leaf('mature',      ribbon, mid,   [-6, 8],  SEATED, -12, 190, -112),
    leaf('mature',      ribbon, mid,   [6, 8],   SEATED, 11,  196, 104),
    leaf('mature',      ribbon, deep,  [-8, 8],  SEATED, -20, 176, -134),
    leaf('mature',      ribbon, deep,  [8, 8],   SEATED, 20,  180, 130),
    stem('mature', LEFT + RIGHT + LOW, '#C4BD6A', 1.8),
    leaf('established', ribbon, deep,  [-4, 8],  SEATED, -10, 140, -78),
    leaf('established', ribbon, deep,  [4, 8],   SEATED, 7,   146, 62),
    leaf('sprouting',   broad,  mid,   [0, 8],   SEATED, -1,  118, -26),
    leaf('leafing',     broad,  mid,   [-6, 8],  SEATED, -26, 98,  -116),
    leaf('leafing',     broad,  mid,   [6, 8],   SEATED, 26,  102, 112),
    leaf('sprouting',   broad,  lit,   [3, 8],   SEATED, 11,  112, 76),
    leaf('sprouting',   broad,  lit,   [-3, 8],  SEATED, -14, 104, -84),
    leaf('rooting',     nub,    lit,   [1, 5],   SEATED, 14,  22,  40),
    leaf('rooting',     nub,    fresh, [-1, 5],  SEATED, -4,  30,  -26),
  ],
  // biome-ignore format: a table
  trailing: [
    leaf('mature', broad,    lit, [-8, -3],     SEATED, -48, 92, -132),
    leaf('mature', broad,    lit, [8, -3],      SEATED, 50,  84, 130),
    leaf('mature', plantlet, mid, on(LEFT, 1),  SEATED, -8,  30, 0),
    leaf('mature', plantlet, mid, on(RIGHT, 1), SEATED, 10,  26, 0),
    leaf('mature', plantlet, mid, on(LOW, 1),   SEATED, 6,   31, 0),
  ],
  roots: [
    cut(
      taper(
        'M0 5Q-16 6 -24 16M0 5Q16 6 24 14M-17 38Q-22 44 -20 53M0 46Q3 51 0 56M17 40Q22 46 19 53M-2 8Q-10 34 -9 54M2 8Q10 34 10 54',
        1.3,
      ),
      '#CDB58C',
    ),
    cut(stamp(TUBER, [-2, 4, 0.7, 52], [2, 4, 0.72, -50]), '#E4D8BC'),
    cut(
      stamp(TUBER, [-1, 4, 1.05, 25], [0, 4, 1.22, 1], [1, 4, 1.1, -24]),
      '#FFFBEE',
    ),
  ],
  pot: {
    glaze: '#4A78B5',
    rim: '#8FB2DE',
    mouth: 39,
    body: 'M-39 -5C-41 24 -38 46 -29 56L-30 62L30 62L29 56C38 46 41 24 39 -5',
    shade: 'M39 -5C41 24 38 46 29 56L30 62L20 62C28 46 31 24 30 0Z',
    pattern: [
      strip(row('M-5 0Q0 8 5 0', 7, 10, 7), '#EAF2FB', 1.5),
      strip(
        bothSides('M24 22Q29 30 34 22M23 36Q27.5 43 32 36'),
        '#EAF2FB',
        1.5,
      ),
    ],
  },
}
