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
const TUBER = bothSides('M0 0L0.7 0C0.7 8 0.8 12 2 17C4.6 26 3.6 34 0 39Z')

const ribbon = evenLeaf('M0 0L1.8 0C4.6 -30 5.2 -64 0 -100Z', () => [
  cut('M0 0C1.9 -30 2.3 -62 0 -95C-2.3 -62 -1.9 -30 0 0', CREAM),
])

const broad = evenLeaf('M0 0L2.8 0C6.8 -30 7.4 -64 0 -100Z', () => [
  cut('M0 0C2.8 -30 3.2 -62 0 -95C-3.2 -62 -2.8 -30 0 0', CREAM),
])

const TUFT =
  'M0 0Q-2 -62 36 -92Q30 -42 0 0M0 0Q26 -70 82 -52Q42 -28 0 0M0 0Q52 -44 86 8Q44 0 0 0'
const plantlet: LeafShape = {
  blade: `${bothSides(TUFT)}M0 0Q-22 -50 -4 -104Q18 -50 0 0`,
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

const furled = evenLeaf('M0 0L2.6 0C4.6 -24 4.6 -50 0 -74Z')
const nub = evenLeaf('M0 0L9 0C14 -30 10 -66 0 -100Z')

const LEFT = 'M-4 -4C-24 -74 -92 -62 -98 44'
const RIGHT = 'M4 -4C30 -86 100 -70 104 24'
const LOW = 'M4 -4C30 -50 70 -20 70 76'

export const spiderPlant: SpeciesArt = {
  backdrop: '#D9EAF0',
  furled,
  stalk: { color: '#C9C77A', width: 1.6 },
  // biome-ignore format: a table
  upright: [
    leaf('mature',      ribbon, deep,  [-3, 8],  SEATED, -5,  192, -64),
    leaf('mature',      ribbon, deep,  [3, 8],   SEATED, 4,   196, 54),
    leaf('mature',      ribbon, mid,   [0, 8],   SEATED, -1,  182, -22),
    leaf('mature',      ribbon, mid,   [-6, 8],  SEATED, -9,  186, -116),
    leaf('mature',      ribbon, mid,   [6, 8],   SEATED, 9,   190, 108),
    leaf('mature',      ribbon, deep,  [-8, 8],  SEATED, -19, 168, -142),
    leaf('mature',      ribbon, deep,  [8, 8],   SEATED, 19,  170, 138),
    stem('mature', strip(LEFT + RIGHT + LOW, '#B5B25C', 1.8)),
    leaf('established', ribbon, deep,  [-4, 8],  SEATED, -9,  146, -76),
    leaf('established', ribbon, mid,   [1, 8],   SEATED, 1,   150, 20),
    leaf('established', ribbon, deep,  [4, 8],   SEATED, 8,   146, 70),
    leaf('sprouting',   broad,  mid,   [0, 8],   SEATED, -1,  118, -26),
    leaf('leafing',     broad,  mid,   [-6, 8],  SEATED, -26, 98,  -116),
    leaf('leafing',     broad,  mid,   [6, 8],   SEATED, 26,  102, 112),
    leaf('sprouting',   broad,  lit,   [3, 8],   SEATED, 11,  112, 76),
    leaf('sprouting',   broad,  lit,   [-3, 8],  SEATED, -14, 104, -84),
    leaf('rooting',     nub,    lit,   [1, 5],   SEATED, 12,  30,  56),
    leaf('rooting',     nub,    fresh, [-1, 5],  SEATED, -4,  38,  -40),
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
        'M0 4Q-16 5 -24 16M0 4Q16 5 24 14M0 5Q-8 18 -8 30M0 5Q8 20 9 32M-18 30Q-24 38 -21 50M19 29Q24 38 21 49M1 38Q-1 48 2 56',
        1.5,
      ),
      '#D9C9A4',
    ),
    cut(stamp(TUBER, [-1, 4, 0.82, 33], [1, 4, 0.8, -36]), '#EADFC4'),
    cut(
      stamp(TUBER, [0, 4, 0.9, -1], [-7, 22, 0.82, 8], [8, 26, 0.72, -8]),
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
        bothSides('M24 20Q29 28 34 20M25 31Q29.5 38 34 31M23 42Q27 49 31 42'),
        '#EAF2FB',
        1.5,
      ),
    ],
  },
}
