import { cut, strip } from '../paper/piece'
import { bothSides, taper } from '../paper/shapes'
import { evenLeaf, leaf, SEATED, type SpeciesArt } from '../plant/parts'
import { deep, fresh, lit, mid, type Tone } from '../plant/tones'

const white: Tone = { light: '#FFFFFF', dark: '#E6ECD0', vein: '#EBC95A' }

const lance = evenLeaf(
  'M0 2C14 -6 24 -24 22 -44C20 -68 6 -82 0 -102Z',
  ({ vein }) => [
    strip(
      `M0 0L0 -88${bothSides('M0 -10Q13 -20 17 -38M0 -28Q12 -38 15 -56M0 -47Q8 -56 9 -70')}`,
      vein,
      1.3,
      0.8,
    ),
  ],
)

const flower = evenLeaf(
  'M0 2C20 -2 33 -22 30 -44C27 -70 6 -80 0 -106Z',
  ({ vein }) => [
    cut('M0 0C-16 -10 -18 -44 0 -70C18 -44 16 -10 0 0', '#D9E6BE', 0.7),
    strip('M0 -10L0 -46', vein, 11),
  ],
)

const furled = evenLeaf('M0 3C7 -4 9 -16 8 -28C6 -44 2 -54 0 -66Z')

export const peaceLily: SpeciesArt = {
  backdrop: '#C6BEE3',
  furled,
  stalk: { color: '#5E9648', width: 1.9 },
  // biome-ignore format: a table
  upright: [
    leaf('established', lance,  deep,  [-4, 8],  [-18, -76],  -16, 72, -24),
    leaf('established', lance,  deep,  [4, 8],   [20, -72],   20,  70, 28),
    leaf('mature',      lance,  mid,   [-8, 8],  [-44, -58],  -56, 74, -54),
    leaf('mature',      lance,  mid,   [8, 8],   [46, -62],   52,  76, 54),
    leaf('mature',      flower, white, [0, 8],   [6, -130],   4,   60, 22),
    leaf('mature',      flower, white, [-6, 8],  [-46, -102], -26, 54, -22),
    leaf('mature',      flower, white, [6, 8],   [46, -88],   30,  52, 22),
    leaf('established', lance,  deep,  [-10, 8], [-28, -36],  -66, 64, -60),
    leaf('established', lance,  deep,  [10, 8],  [28, -40],   64,  66, 56),
    leaf('sprouting',   lance,  mid,   [0, 8],   [1, -52],    2,   64, 14),
    leaf('sprouting',   lance,  lit,   [5, 8],   [11, -32],   28,  58, 36),
    leaf('sprouting',   lance,  lit,   [-5, 8],  [-12, -40],  -30, 58, -36),
    leaf('leafing',     lance,  deep,  [0, 8],   [-1, -20],   -3,  46, -14),
    leaf('rooting',     furled, lit,   [0, 4],   SEATED,      -16, 40, -36),
    leaf('rooting',     furled, fresh, [2, 4],   SEATED,      8,   52, 26),
  ],
  // biome-ignore format: a table
  trailing: [
    leaf('mature', lance, mid, [-10, -2], [-16, -14], -84, 56, -66),
    leaf('mature', lance, mid, [10, -2],  [16, -13],  88,  52, 66),
  ],
  roots: [
    cut(
      bothSides(
        taper(
          'M1 5Q18 6 25 18M1 5Q20 16 23 38M1 5Q10 28 9 54M12 24Q20 36 16 52M4 30Q1 42 4 54M15 36Q22 42 23 50',
          1.3,
        ),
      ),
      '#C7AE86',
    ),
    cut(
      taper(
        'M1 4C-12 10 -20 18 -22 30M1 4C-10 16 -16 30 -14 40Q-14 46 -19 52M1 4C-6 18 -3 28 -7 38Q-9 46 -6 53M2 4C3 18 -1 30 1 50M2 4C10 18 5 30 10 38Q14 44 13 51M2 4C14 12 14 24 19 32Q21 38 19 44M2 4Q18 10 23 26',
        1.9,
      ),
      '#F6EACB',
    ),
  ],
  pot: {
    glaze: '#8B6FAE',
    rim: '#BCA8D6',
    mouth: 39,
    body: 'M-39 -5Q-34 4 -36 10C-46 28 -40 50 -28 57L-30 62L30 62L28 57C40 50 46 28 36 10Q34 4 39 -5',
    shade:
      'M39 -5Q34 4 36 10C46 28 40 50 28 57L30 62L19 62C33 46 35 28 28 10L29 0Z',
    pattern: [
      strip('M-35 8Q0 15 35 8', '#EFD896', 1.8),
      strip(bothSides('M22 18Q28 34 23 51M31 17Q38 32 30 48'), '#BCA8D6', 1.5),
    ],
  },
}
