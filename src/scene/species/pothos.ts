import { cut, strip } from '../paper/piece'
import { on, row, taper } from '../paper/shapes'
import {
  evenLeaf,
  type LeafShape,
  leaf,
  SEATED,
  type SpeciesArt,
  stem,
} from '../plant/parts'
import { deep, fresh, lit, mid } from '../plant/tones'

const GOLD = '#F0DE7E'
const VINE = '#7FA548'
const NARROW_HALF = 'M0 0C8 8 24 7 31 -8C42 -34 24 -72 0 -102Z'
const BLADE = `${NARROW_HALF}M0 0C-8 13 -32 12 -41 -10C-52 -42 -14 -72 0 -102Z`

const streaked: LeafShape = {
  blade: BLADE,
  darkHalf: NARROW_HALF,
  markings: () => [
    cut(
      'M-1.4 0L0 -88L1.4 0ZM-4 -10Q-26 -10 -36 -32Q-18 -26 -4 -10M-4 -32Q-20 -36 -24 -54Q-10 -46 -4 -32M4 -22Q12 -38 25 -42Q20 -26 4 -22M3 -50Q6 -62 14 -68Q13 -56 3 -50',
      GOLD,
      0.9,
    ),
  ],
}

const splashed: LeafShape = {
  blade: BLADE,
  darkHalf: NARROW_HALF,
  markings: () => [
    cut(
      'M-1.4 0L0 -88L1.4 0ZM-3 -8C-18 -2 -34 -8 -38 -24L-27 -20Q-35 -32 -32 -44L-20 -36Q-24 -50 -18 -62L-10 -52Q-10 -66 -4 -76ZM5 -10Q14 -22 28 -22Q20 -8 5 -10M4 -38Q9 -52 19 -56Q17 -42 4 -38',
      GOLD,
      0.9,
    ),
  ],
}

const furled = evenLeaf('M0 4C11 -2 15 -18 12 -34C9 -52 3 -64 0 -78Z')

const LEFT =
  'M-14 -4C-34 -26 -62 -14 -72 12C-80 34 -100 40 -104 62C-106 76 -100 86 -104 96'
const RIGHT = 'M14 -4C36 -30 70 -26 84 -2C94 16 112 22 116 48'
const FRONT = 'M12 -4C30 -14 46 0 48 22C50 44 64 52 62 72C61 84 54 90 56 100'

export const pothos: SpeciesArt = {
  backdrop: '#F7ECC6',
  furled,
  stalk: { color: VINE, width: 2.2 },
  // biome-ignore format: a table
  upright: [
    leaf('mature',      streaked, deep,  [-4, 8],  [-26, -68], -32, 48, -20),
    leaf('mature',      streaked, deep,  [6, 8],   [26, -66],  40,  50, 24),
    leaf('mature',      splashed, mid,   [-8, 8],  [-52, -46], -72, 46, -30),
    leaf('mature',      streaked, mid,   [10, 8],  [52, -48],  70,  44, 30),
    leaf('established', streaked, deep,  [-10, 8], [-24, -24], -84, 42, -30),
    leaf('established', streaked, deep,  [10, 8],  [24, -24],  88,  42, 30),
    leaf('sprouting',   splashed, mid,   [0, 8],   [3, -64],   8,   46, 20),
    leaf('leafing',     streaked, deep,  [0, 8],   [-2, -26],  -8,  36, -14),
    leaf('sprouting',   streaked, lit,   [4, 8],   [16, -42],  48,  40, 22),
    leaf('sprouting',   splashed, lit,   [-4, 8],  [-16, -44], -46, 42, -22),
    leaf('rooting',     furled,   fresh, [2, 4],   SEATED,     10,  34, 24),
  ],
  // biome-ignore format: a table
  trailing: [
    stem('mature', LEFT + RIGHT + FRONT, VINE, 2.4),
    leaf('mature', splashed, lit,   on(LEFT, 0.35),  [-2, 5],  -160, 36, 16),
    leaf('mature', streaked, lit,   on(LEFT, 0.85),  [-7, -3], -84,  36, -30),
    leaf('mature', streaked, mid,   on(LEFT, 1.2),   [4, 5],   160,  32, 20),
    leaf('mature', splashed, mid,   on(LEFT, 1.6),   [-6, -2], -98,  30, -30),
    leaf('mature', streaked, lit,   on(LEFT, 2.2),   [5, 3],   128,  26, 26),
    leaf('mature', streaked, fresh, on(LEFT, 3),     [-1, 2],  -156, 20, -14),
    leaf('mature', splashed, lit,   on(RIGHT, 0.9),  [6, -4],  78,   34, 30),
    leaf('mature', streaked, mid,   on(RIGHT, 1.25), [-2, 6],  -174, 30, 14),
    leaf('mature', streaked, deep,  on(RIGHT, 1.6),  [5, -2],  96,   25, 30),
    leaf('mature', splashed, lit,   on(RIGHT, 2),    [0, 2],   170,  24, 16),
    leaf('mature', splashed, mid,   on(FRONT, 0.45), [3, -1],  122,  38, 24),
    leaf('mature', streaked, lit,   on(FRONT, 1.15), [-4, 3],  -148, 28, -20),
    leaf('mature', splashed, mid,   on(FRONT, 1.75), [5, 1],   116,  29, 28),
    leaf('mature', streaked, deep,  on(FRONT, 2.25), [-5, 1],  -118, 25, -26),
    leaf('mature', streaked, fresh, on(FRONT, 3),    [1, 2],   156,  19, 16),
  ],
  roots: [
    cut(
      taper(
        'M-12 28Q-19 27 -23 32M-14 40Q-9 45 -10 52M12 31Q19 29 23 33M15 42Q10 47 12 53M1 42Q-4 46 -4 51M-1 13Q-11 11 -19 18M3 12Q13 12 19 20',
        1.5,
      ),
      '#D9C49C',
    ),
    cut(
      taper(
        'M0 23C-12 24 -14 32 -14 40Q-15 47 -21 52M0 24C-4 32 2 36 1 43Q1 50 5 55M1 23C12 24 12 34 15 42Q17 47 22 49',
        3,
      ),
      '#F6EACB',
    ),
    strip('M2 3Q2 14 0 24', '#8FB257', 4.6),
    strip('M-2.5 22L3 23', '#B9C877', 4),
  ],
  pot: {
    glaze: '#D67F55',
    rim: '#E9A077',
    mouth: 41,
    body: 'M-41 -5L-41 8L-38 10L-31 57Q-30 62 -25 62L25 62Q30 62 31 57L38 10L41 8L41 -5',
    shade: 'M41 -5L41 8L38 10L31 57Q30 62 25 62L20 62L29 12L31 0Z',
    pattern: [
      cut('M-38 10Q0 17 38 10L37.5 13Q0 20 -37.5 13Z', '#B9643F'),
      strip(row('M-2 1.5L0 -1.5L2 1.5', 9, 8, 7), '#FBE6CF', 1.2),
    ],
  },
}
