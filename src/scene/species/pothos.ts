import { cut, strip } from '../paper/piece'
import { on, row, taper } from '../paper/shapes'
import { type LeafShape, leaf, type SpeciesArt, stem } from '../plant/parts'
import { deep, fresh, lit, mid } from '../plant/tones'

const GOLD = '#F0DE7E'
const VINE = '#7FA548'
const MIDRIB = 'M-1.4 0L0 -88L1.4 0Z'
const NARROW_HALF = 'M0 0C8 8 24 7 31 -8C42 -34 24 -72 0 -102Z'
const BLADE = `${NARROW_HALF}M0 0C-8 13 -32 12 -41 -10C-52 -42 -14 -72 0 -102Z`

const streaked: LeafShape = {
  blade: BLADE,
  darkHalf: NARROW_HALF,
  markings: () => [
    cut(
      [
        MIDRIB,
        'M-2 -6C-20 -6 -34 -18 -39 -36C-28 -22 -16 -16 -2 -6',
        'M-2 -20C-14 -24 -26 -34 -30 -50C-20 -36 -12 -30 -2 -20',
        'M-2 -34C-16 -44 -20 -56 -17 -70C-12 -56 -4 -52 -2 -34',
        'M2 -14C8 -34 20 -36 25 -54C28 -32 16 -22 2 -14',
        'M2 -46Q6 -62 13 -74Q13 -58 2 -46M10 -6Q22 -12 28 -24Q26 -6 10 -6',
      ].join(''),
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
      [
        MIDRIB,
        'M-1 -5C-18 0 -36 -10 -40 -28Q-30 -17 -18 -16Q-34 -28 -33 -46',
        'Q-24 -33 -12 -30Q-24 -46 -21 -63Q-15 -51 -7 -47Q-12 -64 -3 -82Z',
        'M2 -8Q14 -24 29 -32Q22 -12 2 -8M2 -32Q8 -50 20 -62Q18 -44 2 -32',
      ].join(''),
      GOLD,
      0.9,
    ),
  ],
}

const furled: LeafShape = {
  blade:
    'M0 2C14 -1 18 -18 13 -31C9 -43 2 -49 0 -62C-6 -49 -18 -37 -18 -21C-18 -7 -10 1 0 2',
  darkHalf: 'M0 2C14 -1 18 -18 13 -31Q11 -36 8 -41C6 -25 -10 -16 0 2',
}

const LEFT =
  'M-14 -4C-34 -26 -62 -14 -72 12C-80 34 -100 40 -104 62C-106 72 -101 78 -104 86'
const RIGHT = 'M14 -4C36 -30 70 -26 84 -2C94 16 112 22 116 48'
const FRONT_START = 'M12 -4C30 -14 46 0 48 22'
const FRONT = `${FRONT_START}C50 42 64 48 62 66C61 76 55 80 57 88`

export const pothos: SpeciesArt = {
  backdrop: '#F7ECC6',
  furled,
  stalk: { color: VINE, width: 2.2 },
  // biome-ignore format: a table
  upright: [
    leaf('mature',      streaked, deep,  [-4, 8],  [-24, -74], -36, 48, -34),
    leaf('mature',      streaked, deep,  [6, 8],   [28, -62],  52,  48, 34),
    leaf('mature',      splashed, mid,   [-8, 8],  [-52, -46], -72, 46, -30),
    leaf('mature',      streaked, mid,   [10, 8],  [54, -40],  84,  42, 34),
    leaf('established', streaked, deep,  [-10, 8], [-24, -24], -84, 42, -30),
    leaf('established', streaked, deep,  [10, 8],  [24, -24],  88,  42, 30),
    leaf('sprouting',   splashed, mid,   [0, 8],   [3, -64],   8,   46, 20),
    leaf('leafing',     streaked, deep,  [0, 8],   [-2, -30],  -8,  32, -14),
    leaf('sprouting',   streaked, lit,   [4, 8],   [16, -42],  48,  40, 22),
    leaf('sprouting',   splashed, lit,   [-4, 8],  [-16, -44], -46, 42, -22),
    leaf('rooting',     furled,   fresh, [2, 8],   [1, -18],   18,  34, 34),
  ],
  // biome-ignore format: a table
  trailing: [
    stem('established', strip(FRONT_START, VINE, 2.4)),
    stem('mature', strip(LEFT + RIGHT + FRONT, VINE, 2.4)),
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
    leaf('mature', splashed, mid,   on(FRONT, 1.75), [5, 1],   116,  29, 28),
    leaf('mature', streaked, deep,  on(FRONT, 2.25), [-5, 1],  -118, 25, -26),
    leaf('mature', streaked, fresh, on(FRONT, 3),    [1, 2],   156,  19, 16),
    leaf('established', splashed, mid, on(FRONT, 0.5), [6, -1], 116, 32, 24),
    leaf('established', streaked, lit, on(FRONT, 1),   [-2, 6], -164, 27, -16),
  ],
  roots: [
    cut(
      taper(
        'M-12 23Q-19 22 -23 28M-8 38Q-3 44 -8 53M14 24Q20 25 23 33M16 40Q11 46 13 54M-13 33Q-20 34 -23 40M2 9Q-10 6 -19 14M3 9Q13 8 20 15',
        1.4,
      ),
      '#D9C49C',
    ),
    cut(
      taper(
        'M1 14C-12 14 -14 24 -13 33C-12 42 -20 44 -20 52M1 14C-8 24 -2 28 -8 38Q-13 45 -13 50M1 14C8 24 1 32 5 40C8 47 0 50 3 56M1 14C16 16 14 26 15 34C16 44 22 42 22 50',
        2.7,
      ),
      '#F6EACB',
    ),
    strip('M2 3L1.4 13', '#8FB257', 3.4),
    strip('M1.4 13L1 14', '#A9C06A', 6),
  ],
  pot: {
    glaze: '#D67F55',
    rim: '#E9A077',
    mouth: 41,
    body: 'M-41 -5L-41 8L-38 10L-31 57Q-30 62 -25 62L25 62Q30 62 31 57L38 10L41 8L41 -5',
    shade: 'M41 -5L41 8L38 10L31 57Q30 62 25 62L20 62L29 12L31 0Z',
    pattern: [
      cut('M-38 10Q0 15 38 10L37.5 13Q0 18 -37.5 13Z', '#B9643F'),
      strip(row('M-2 1.5L0 -1.5L2 1.5', 9, 8, 7), '#FBE6CF', 1.2),
    ],
  },
}
