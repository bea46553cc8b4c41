import { cut, strip } from '../paper/piece'
import { bothSides, row, stamp, taper } from '../paper/shapes'
import { evenLeaf, leaf, SEATED, type SpeciesArt } from '../plant/parts'
import { lit, type Tone } from '../plant/tones'

const dusk: Tone = { light: '#356848', dark: '#28533B', vein: '#7BA67A' }
const moss: Tone = { light: '#4F8A52', dark: '#3D7446', vein: '#A6C994' }
const YELLOW = '#EBD565'
const ZIGZAG =
  'M-6 0L-3.5 -2L-1.5 0L1 -2.4L3.4 -0.2L6 -2L6 0.4L3.4 2.4L1 0.4L-1.5 2.6L-3.5 0.6L-6 2.2Z'

const sword = evenLeaf(
  'M0 0L4 0C6 -20 10 -42 8.4 -62C7.4 -78 3 -90 0 -100Z',
  ({ vein }) => [
    cut(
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
      0.75,
    ),
    cut(
      bothSides(
        'M4 0C6 -20 10 -42 8.4 -62C7.4 -78 3 -90 0 -100L0 -95C2 -88 5.8 -77 6.6 -62C8 -42 4.4 -20 2.8 0Z',
      ),
      YELLOW,
    ),
  ],
)

const dagger = evenLeaf(
  'M0 0L6 0C9 -20 14 -40 12.4 -58C11 -76 4 -90 0 -100Z',
  ({ vein }) => [
    cut(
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
      0.75,
    ),
    cut(
      bothSides(
        'M6 0C9 -20 14 -40 12.4 -58C11 -76 4 -90 0 -100L0 -93C3 -86 8.6 -74 9.7 -58C11 -40 6.6 -20 4 0Z',
      ),
      YELLOW,
    ),
  ],
)

const furled = evenLeaf('M0 0L4.6 0C8 -20 7 -42 0 -64Z')
const pup = evenLeaf('M0 0L13 0C24 -34 16 -70 0 -100Z')

export const snakePlant: SpeciesArt = {
  backdrop: '#F1E4D0',
  furled,
  stalk: { color: moss.dark, width: 2 },
  // biome-ignore format: a table
  upright: [
    leaf('mature',      sword,  dusk, [-20, 10], SEATED, -17, 150, -20),
    leaf('mature',      sword,  dusk, [20, 10],  SEATED, 17,  160, 20),
    leaf('mature',      sword,  moss, [-12, 10], SEATED, -12, 192, 12),
    leaf('mature',      sword,  moss, [12, 10],  SEATED, 11,  184, -8),
    leaf('mature',      sword,  dusk, [0, 10],   SEATED, 2,   216, -8),
    leaf('established', sword,  dusk, [-9, 10],  SEATED, -7,  140, -10),
    leaf('established', sword,  dusk, [13, 10],  SEATED, 10,  128, 12),
    leaf('mature',      dagger, moss, [-22, 10], SEATED, -28, 92,  -22),
    leaf('sprouting',   dagger, moss, [1, 10],   SEATED, 1,   120, 8),
    leaf('sprouting',   dagger, dusk, [12, 10],  SEATED, 14,  82,  14),
    leaf('sprouting',   dagger, moss, [-12, 10], SEATED, -13, 96,  -10),
    leaf('leafing',     dagger, dusk, [-3, 10],  SEATED, -4,  62,  -8),
    leaf('mature',      dagger, lit,  [25, 6],   SEATED, 36,  52,  20),
    leaf('mature',      dagger, lit,  [24, 6],   SEATED, 8,   44,  8),
    leaf('rooting',     pup,    lit,  [6, 5],    SEATED, 4,   28,  8),
  ],
  trailing: [],
  roots: [
    cut(
      taper(
        'M-14 32Q-20 38 -21 49M-8 35Q-12 44 -10 54M-1 34Q2 44 -1 53M4 30Q12 38 10 52M7 24Q18 30 20 44M7 14Q16 14 22 22M-14 29Q-18 22 -23 20',
        1.8,
      ),
      '#F1D3A2',
    ),
    strip('M6 6C8 24 2 36 -15 30', '#E98A3C', 8.5),
    strip(
      'M3 12L10 12M2 20L8.5 22.5M-2 26.5L2 32.5M-8 28L-8 35',
      '#C2642A',
      1.1,
    ),
  ],
  pot: {
    glaze: '#4B5560',
    rim: '#7D8894',
    mouth: 38,
    body: 'M-38 -5L-35 58Q-35 62 -31 62L31 62Q35 62 35 58L38 -5',
    shade: 'M38 -5L35 58Q35 62 31 62L26 62L28 0Z',
    pattern: [
      cut(row('M-4.5 3.5L0 -3.5L4.5 3.5Z', 7, 10, 9.5), '#F2E6CB'),
      strip(bothSides('M24.5 22L24 54M31 22L30 54'), '#F2E6CB', 1.2, 0.7),
    ],
  },
}
