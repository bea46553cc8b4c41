import { cut, strip } from '../paper/piece'
import { bothSides, row, stamp, taper } from '../paper/shapes'
import { evenLeaf, leaf, SEATED, type SpeciesArt } from '../plant/parts'
import { lit, type Tone } from '../plant/tones'

const dusk: Tone = { light: '#356848', dark: '#28533B', vein: '#7BA67A' }
const moss: Tone = { light: '#4F8A52', dark: '#3D7446', vein: '#A6C994' }
const YELLOW = '#EBD565'
const ZIGZAG = 'M-5.2 1L-2.8 -0.8L-0.6 1.2L2 -1L5.2 1'

const sword = evenLeaf(
  'M0 0L4 0C6 -20 10 -42 8.4 -62C7.4 -78 3 -90 0 -100Z',
  ({ vein }) => [
    strip(
      stamp(
        ZIGZAG,
        [0, -12, 0.75],
        [0, -21, 0.9, 180],
        [0, -30, 1.05],
        [0, -40, 1.2, 180],
        [0, -49, 1.25],
        [0, -58, 1.25, 180],
        [0, -67, 1.1],
        [0, -75, 0.9, 180],
        [0, -83, 0.65],
      ),
      vein,
      2.2,
      0.75,
    ),
    cut(
      bothSides(
        'M4.2 0C6.2 -20 10.2 -42 8.6 -62C7.6 -78 3.2 -90 0 -100.6L0 -95C2 -88 5.8 -77 6.6 -62C8 -42 4.4 -20 2.8 0Z',
      ),
      YELLOW,
    ),
  ],
)

const dagger = evenLeaf(
  'M0 0L6 0C9 -20 14 -40 12.4 -58C11 -76 4 -90 0 -100Z',
  ({ vein }) => [
    strip(
      stamp(
        ZIGZAG,
        [0, -18, 1.2],
        [0, -31, 1.5, 180],
        [0, -44, 1.75],
        [0, -56, 1.75, 180],
        [0, -68, 1.45],
        [0, -79, 0.95, 180],
      ),
      vein,
      3,
      0.75,
    ),
    cut(
      bothSides(
        'M6.3 0C9.3 -20 14.3 -40 12.7 -58C11.3 -76 4.3 -90 0 -100.8L0 -93C3 -86 8.6 -74 9.7 -58C11 -40 6.6 -20 4 0Z',
      ),
      YELLOW,
    ),
  ],
)

const furled = evenLeaf('M0 0L4 0C6.4 -20 6 -42 0 -64Z')
const pup = evenLeaf('M0 0L13 0C24 -34 16 -70 0 -100Z')

export const snakePlant: SpeciesArt = {
  backdrop: '#F1E4D0',
  furled,
  stalk: { color: moss.dark, width: 2 },
  // biome-ignore format: a table
  upright: [
    leaf('mature',      sword,  dusk, [-20, 10], SEATED, -20, 146, -22),
    leaf('mature',      sword,  dusk, [20, 10],  SEATED, 20,  152, 22),
    leaf('mature',      sword,  moss, [-12, 10], SEATED, -15, 188, 10),
    leaf('mature',      sword,  moss, [12, 10],  SEATED, 13,  184, -6),
    leaf('mature',      sword,  dusk, [0, 10],   SEATED, 4,   208, -8),
    leaf('established', sword,  dusk, [-9, 10],  SEATED, -5,  164, -8),
    leaf('established', sword,  dusk, [13, 10],  SEATED, 10,  140, 12),
    leaf('mature',      dagger, moss, [-22, 10], SEATED, -28, 92,  -22),
    leaf('sprouting',   dagger, moss, [1, 10],   SEATED, 1,   120, 8),
    leaf('sprouting',   dagger, dusk, [12, 10],  SEATED, 14,  82,  14),
    leaf('sprouting',   dagger, moss, [-12, 10], SEATED, -13, 96,  -10),
    leaf('leafing',     dagger, dusk, [-3, 10],  SEATED, -4,  62,  -8),
    leaf('mature',      dagger, lit,  [25, 6],   SEATED, 36,  52,  20),
    leaf('mature',      dagger, lit,  [24, 6],   SEATED, 8,   44,  8),
    leaf('rooting',     pup,    moss, [5, 5],    SEATED, -16, 26,  -16),
    leaf('rooting',     pup,    lit,  [6, 5],    SEATED, 4,   36,  8),
  ],
  trailing: [],
  roots: [
    cut(
      taper(
        'M-6 38C-5 47 -15 46 -15 54M-1 38C2 46 -4 49 0 56M3 35C5 45 14 43 13 54M-9 46Q-17 43 -22 48M8 43Q17 40 22 47M9 16C14 22 20 20 23 30M4 14C0 18 -6 16 -9 22',
        1.5,
      ),
      '#E9CFA4',
    ),
    cut(
      'M2 2C3 14 4 26 -2 31C-8 35 -15 31 -17 24L-21 25C-21 38 -6 44 4 37C13 30 11 14 10 2Z',
      '#EC9F4F',
    ),
    cut(
      'M-19 30C-14 40 -3 42 4 37C13 30 11 14 10 2L7 2C8 16 8 30 1 35C-6 39 -14 36 -19 30',
      '#D9813A',
    ),
    cut(
      'M2 2L2.7 13Q7 9 10.6 13L10 2ZM-21.4 26Q-23 20 -19.5 15Q-16 19 -16.4 25Z',
      '#B9CB74',
    ),
  ],
  pot: {
    glaze: '#5F7683',
    rim: '#9BB0BA',
    mouth: 38,
    body: 'M-38 -5L-35 58Q-35 62 -31 62L31 62Q35 62 35 58L38 -5',
    shade: 'M38 -5L35 58Q35 62 31 62L26 62L28 0Z',
    pattern: [
      cut(row('M-4.5 3.5L0 -3.5L4.5 3.5Z', 7, 10, 9.5), '#F2E6CB'),
      strip(bothSides('M24.5 22L24 54M31 22L30 54'), '#F2E6CB', 1.2, 0.7),
    ],
  },
}
