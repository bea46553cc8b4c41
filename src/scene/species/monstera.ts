import { cut, strip } from '../paper/piece'
import { bothSides, dots, oval, stamp, taper } from '../paper/shapes'
import {
  evenLeaf,
  type LeafShape,
  leaf,
  SEATED,
  type SpeciesArt,
  stem,
} from '../plant/parts'
import { deep, fresh, lit, mid } from '../plant/tones'

const MIDRIB = 'M-1.5 0L0 -96L1.5 0Z'
const HOLE = oval(0, 0, 4.4, 2.3)

export const split = evenLeaf(
  [
    'M0 0C2 16 14 27 29 25C40 23 49 16 53 6Q54 2 50 3C42 5 32 5 24 3',
    'C18 1 19 -4 24 -4C36 -2 47 -4 55 -8Q58 -9 58 -13C59 -19 58 -26 57 -31',
    'Q56 -35 53 -32C43 -25 31 -20 21 -18C15 -17 14 -23 20 -25',
    'C32 -28 44 -35 51 -43Q54 -46 52 -50C51 -54 48 -59 46 -62Q44 -65 42 -61',
    'C36 -53 27 -45 18 -41C13 -39 10 -45 15 -48C24 -54 31 -62 35 -72',
    'Q36 -76 34 -78C32 -80 29 -83 27 -84Q24 -86 23.5 -82C22 -76 18 -69 13 -65',
    'C9 -62 6 -66 8 -69C13 -75 15 -81 16 -88Q16 -92 13 -94C8 -97 4 -100 0 -107Z',
    stamp(HOLE, [10, -7, 1, -8], [9, -36, 0.9, -35]),
  ].join(''),
  ({ vein }) => [
    cut(MIDRIB, vein),
    strip(
      bothSides(
        'M0 -1Q16 16 38 14M0 -12Q28 -10 50 -19M0 -27Q26 -34 43 -48M0 -50Q18 -57 28 -73',
      ),
      vein,
      1,
      0.7,
    ),
  ],
)

const notched = evenLeaf(
  [
    'M0 0C3 15 14 23 27 21C44 18 53 0 52 -20Q51 -25 47 -22C39 -17 30 -14 22 -14',
    'C16 -14 16 -21 22 -22C32 -23 42 -28 48 -34Q50 -37 49 -41C47 -48 44 -54 41 -59',
    'Q38 -62 36 -58C31 -51 25 -46 19 -43C13 -41 11 -47 16 -50C23 -55 28 -61 31 -68',
    'Q32 -73 29 -76C19 -87 7 -93 0 -105Z',
  ].join(''),
  ({ vein }) => [
    cut(MIDRIB, vein),
    strip(
      bothSides('M0 -3Q20 4 40 -3M0 -26Q22 -30 38 -43M0 -54Q13 -60 21 -72'),
      vein,
      1.4,
      0.7,
    ),
  ],
)

const whole = evenLeaf(
  'M0 0C3 14 13 20 24 18C44 14 51 -10 46 -34C40 -66 12 -84 0 -104Z',
  ({ vein }) => [
    cut(MIDRIB, vein),
    strip(
      bothSides('M0 -4Q18 2 34 -4M0 -26Q20 -26 34 -38M0 -50Q13 -53 21 -64'),
      vein,
      1.8,
      0.7,
    ),
  ],
)

const furled: LeafShape = {
  blade:
    'M0 3C10 0 14 -14 11 -27C8 -39 3 -46 0 -56C-3 -45 -10 -35 -11 -23C-12 -11 -8 0 0 3',
  darkHalf:
    'M0 3C8 1 12 -8 12 -18Q3 -5 -6 -1Q-3 2 0 3M-11 -15Q3 -22 9 -34L7 -41Q0 -30 -11 -24Z',
}

const AERIAL_ROOT =
  'M-13 -3C-20 -18 -42 -16 -46 2C-48 14 -44 20 -48 30C-51 37 -55 40 -52 48'

export const monstera: SpeciesArt = {
  backdrop: '#F6DFCE',
  furled,
  stalk: { color: '#6C9F4B', width: 3.2 },
  // biome-ignore format: a table
  upright: [
    leaf('mature',      split,   mid,   [-6, 8],  [-58, -116], -56,  66, -20),
    leaf('mature',      split,   deep,  [8, 8],   [64, -64],   98,   64, 30),
    leaf('established', split,   deep,  [1, 8],   [4, -106],   8,    60, 6),
    leaf('mature',      split,   mid,   [2, 8],   [44, -124],  46,   86, 18),
    leaf('established', split,   deep,  [-10, 8], [-54, -56],  -108, 58, -26),
    leaf('established', split,   mid,   [10, 8],  [42, -30],   116,  48, 22),
    leaf('sprouting',   split,   lit,   [-1, 8],  [-11, -66],  -20,  56, -8),
    leaf('leafing',     whole,   mid,   [3, 8],   [4, -27],    22,   22, 8),
    leaf('sprouting',   notched, lit,   [5, 8],   [23, -52],   52,   42, 14),
    leaf('sprouting',   notched, lit,   [-6, 8],  [-23, -34],  -80,  34, -14),
    leaf('rooting',     furled,  fresh, [-3, 4],  SEATED,      -4,   60, -24),
  ],
  trailing: [stem('mature', cut(taper(AERIAL_ROOT, 3.4), '#A47C52'))],
  roots: [
    cut(
      taper(
        'M-15 28Q-21 25 -24 18M14 27Q21 24 23 16M-17 42Q-10 46 -10 53M3 42Q10 44 12 53M0 30Q-7 33 -9 40',
        1.8,
      ),
      '#CDB58C',
    ),
    cut(
      taper(
        'M-3 13C-14 18 -18 28 -16 36C-15 44 -22 46 -20 54M-3 13C4 22 -3 28 1 37C5 45 -3 48 0 56M-3 13C10 14 16 24 14 32C12 40 23 42 20 53',
        4.8,
      ),
      '#F3E5C3',
    ),
    strip('M-3 3L-3 12', '#93C268', 7),
  ],
  pot: {
    glaze: '#FBF4E6',
    rim: '#E9D9BC',
    mouth: 40,
    body: 'M-40 -5L-39 44Q-38 62 -22 62L22 62Q38 62 39 44L40 -5',
    shade: 'M40 -5L39 44Q38 62 22 62L14 62Q28 58 29 42L30 0Z',
    pattern: [
      cut(
        bothSides(
          'M18.5 36Q30 36 39.2 32L39 44Q38 62 22 62L0 62L0 54.5C10 54.5 18.5 46 18.5 36Z',
        ),
        '#DE9468',
      ),
      cut(
        dots(
          [-31, 10, 0.9],
          [-24, 20, 0.7],
          [-32, 26, 0.8],
          [-16, 10, 0.8],
          [3, 9, 0.7],
          [18, 13, 0.9],
          [26, 26, 0.8],
          [33, 12, 0.7],
        ),
        '#A98462',
      ),
    ],
  },
}
