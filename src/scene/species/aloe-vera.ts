import { cut, strip } from '../paper/piece'
import { bothSides, oval, row, stamp, taper } from '../paper/shapes'
import { evenLeaf, leaf, SEATED, type SpeciesArt } from '../plant/parts'
import type { Tone } from '../plant/tones'

const slate: Tone = { light: '#528670', dark: '#3F6F5D', vein: '#B4D3BE' }
const sage: Tone = { light: '#78AB88', dark: '#5E9474', vein: '#DDEDD9' }
const mint: Tone = { light: '#A0C89E', dark: '#82B288', vein: '#F3F9EA' }
const yellow: Tone = { light: '#F8CE4B', dark: '#EDAA35', vein: '#9AA859' }

const TOOTH = 'M-1 2.4L2.6 -1.6L-1.4 -2Z'
const BELL = 'M0 0C5 -8 8 -26 0 -32C-8 -26 -5 -8 0 0'

const spear = evenLeaf(
  `M0 0L9 0C14 -24 8 -64 0 -100Z${stamp(TOOTH, [10.6, -20], [10.2, -32], [9, -44], [7.5, -56, 0.9], [5.8, -67, 0.8], [4, -78, 0.7], [2.2, -88, 0.55])}`,
  ({ vein }) => [
    strip(
      'M-5 -20L-5 -22M3 -26L3 -28M-3 -34L-3 -36.5M5 -40L5 -42M-5 -46L-5 -47.5M1.5 -52L1.5 -54M-2.5 -61L-2.5 -63M2 -69L2 -70.5M-1 -77L-1 -78',
      vein,
      1.5,
      0.85,
    ),
  ],
)

const spike = evenLeaf(
  stamp(
    BELL,
    [0, -22, 1.15, 146],
    [0, -38, 1.1, 124],
    [0, -52, 0.95, 100],
    [0, -63, 0.8, 72],
    [0, -73, 0.68, 44],
    [0, -82, 0.6, 12],
  ),
  ({ vein }) => [strip('M0 0L0 -82', vein, 4)],
)

const furled = evenLeaf('M0 0L7.5 0C11 -18 6 -42 0 -62Z')
const nub = evenLeaf('M0 0L17 0C22 -30 12 -70 0 -100Z')

export const aloeVera: SpeciesArt = {
  backdrop: '#FAE0D8',
  furled,
  stalk: { color: '#8FA35E', width: 2.4 },
  // biome-ignore format: a table
  upright: [
    leaf('mature',      spike, yellow, [2, 8],    [20, -138], 10, 52,  -8),
    leaf('mature',      spear, slate,  [-3, 12],  SEATED, -12, 144, 14),
    leaf('mature',      spear, slate,  [5, 12],   SEATED, 24,  142, 18),
    leaf('mature',      spear, sage,   [-6, 12],  SEATED, -29, 140, -18),
    leaf('mature',      spear, slate,  [-8, 8],   SEATED, -56, 122, -26),
    leaf('mature',      spear, slate,  [8, 8],    SEATED, 56,  122, 28),
    leaf('established', spear, sage,   [-7, 10],  SEATED, -52, 108, 26),
    leaf('established', spear, sage,   [7, 10],   SEATED, 50,  112, -22),
    leaf('sprouting',   spear, sage,   [0, 10],   SEATED, 2,   112, 10),
    leaf('sprouting',   spear, mint,   [5, 10],   SEATED, 20,  92,  20),
    leaf('sprouting',   spear, mint,   [-5, 10],  SEATED, -18, 94,  -20),
    leaf('leafing',     spear, slate,  [-3, 10],  SEATED, -8,  62,  -12),
    leaf('leafing',     spear, sage,   [3, 10],   SEATED, 14,  52,  16),
    leaf('rooting',     nub,   sage,   [3, 6],    SEATED, 22,  21,  16),
    leaf('rooting',     nub,   mint,   [-1, 6],   SEATED, -8,  29,  -14),
    leaf('mature',      spear, mint,   [-33, 3],  SEATED, -56, 36,  -24),
    leaf('mature',      spear, mint,   [-32, 3],  SEATED, -16, 34,  -10),
    leaf('mature',      spear, mint,   [33, 3],   SEATED, 58,  34,  24),
    leaf('mature',      spear, mint,   [32, 3],   SEATED, 16,  30,  10),
  ],
  trailing: [],
  roots: [
    cut(
      taper(
        'M-14 14Q-18 20 -23 22M-9 22Q-16 26 -18 33M-2 26Q-7 32 -6 40M8 22Q7 30 10 38M14 15Q21 18 23 25',
        1.5,
      ),
      '#D2B67F',
    ),
    cut(
      taper(
        'M0 4Q-14 7 -25 13M0 4Q-12 14 -19 27M0 4Q-8 20 -12 37M0 4Q-2 22 2 42M0 4Q8 18 15 35M0 4Q13 12 20 27M0 4Q14 6 25 13',
        3.4,
      ),
      '#F3DFAE',
    ),
  ],
  pot: {
    glaze: '#E4785F',
    rim: '#F5AE96',
    mouth: 48,
    body: 'M-48 -5C-50 24 -42 50 -27 62L27 62C42 50 50 24 48 -5',
    shade: 'M48 -5C50 24 42 50 27 62L17 62C32 48 39 24 38 0Z',
    pattern: [
      strip(row('M-5 2L0 -2L5 2', 8, 10, 9), '#FFEBD9', 1.6),
      cut(bothSides(oval(27, 24, 2) + oval(37, 22, 2)), '#FFEBD9'),
    ],
  },
}
