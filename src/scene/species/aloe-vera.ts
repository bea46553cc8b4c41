import { cut, strip } from '../paper/piece'
import { bothSides, row, stamp, taper } from '../paper/shapes'
import { evenLeaf, leaf, SEATED, type SpeciesArt } from '../plant/parts'
import type { Tone } from '../plant/tones'

const slate: Tone = { light: '#528670', dark: '#3F6F5D', vein: '#B4D3BE' }
const sage: Tone = { light: '#78AB88', dark: '#5E9474', vein: '#DDEDD9' }
const mint: Tone = { light: '#A0C89E', dark: '#82B288', vein: '#F3F9EA' }
const pale: Tone = { light: '#C6E2B4', dark: '#A8CF9C', vein: '#F3F9EA' }
const yellow: Tone = { light: '#F8CE4B', dark: '#EDAA35', vein: '#8FA35E' }

const TOOTH = 'M-1 2.4L2.6 -1.6L-1.4 -2Z'
const BELL = 'M0 0C5 -6 7 -30 0 -32C-7 -30 -5 -6 0 0'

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

// biome-ignore format: a table
const BELLS = stamp(BELL,
  [0, -26, 1.25, 164], [0, -34, 1.3, 146], [0, -44, 1.2, 136], [0, -53, 1.05, 126], [0, -61, 0.85, 112],
  [0, -68, 0.7, 92], [0, -74, 0.6, 66], [0, -80, 0.55, 38], [0, -87, 0.55, 8],
)

const spike = evenLeaf(BELLS, ({ vein }) => [strip('M0 0L0 -24', vein, 4)])

const furled = evenLeaf('M0 0L6.4 0C9.4 -18 5.4 -44 0 -64Z')
const pup = evenLeaf('M0 4C24 4 20 -50 0 -100Z')
const nub = evenLeaf('M0 0L17 0C22 -30 12 -70 0 -100Z')

export const aloeVera: SpeciesArt = {
  backdrop: '#FAE0D8',
  furled,
  stalk: { color: '#8FA35E', width: 2.4 },
  // biome-ignore format: a table
  upright: [
    leaf('mature',      spike, yellow, [2, 8],    [22, -126], 10, 54,  -8),
    leaf('established', spear, slate,  [-3, 12],  SEATED, -12, 144, 14),
    leaf('mature',      spear, slate,  [5, 12],   SEATED, 24,  142, 18),
    leaf('mature',      spear, sage,   [-6, 12],  SEATED, -29, 140, -18),
    leaf('mature',      spear, slate,  [-8, 8],   SEATED, -52, 130, -24),
    leaf('mature',      spear, slate,  [8, 8],    SEATED, 54,  130, 24),
    leaf('established', spear, sage,   [-7, 10],  SEATED, -52, 108, 26),
    leaf('established', spear, sage,   [7, 10],   SEATED, 50,  112, -22),
    leaf('sprouting',   spear, sage,   [0, 10],   SEATED, 2,   112, 10),
    leaf('sprouting',   spear, mint,   [5, 10],   SEATED, 20,  92,  20),
    leaf('sprouting',   spear, mint,   [-5, 10],  SEATED, -18, 94,  -20),
    leaf('leafing',     spear, slate,  [-3, 10],  SEATED, -8,  62,  -12),
    leaf('leafing',     spear, sage,   [3, 10],   SEATED, 14,  52,  16),
    leaf('rooting',     nub,   sage,   [3, 6],    SEATED, 22,  29,  16),
    leaf('rooting',     nub,   mint,   [-1, 6],   SEATED, -8,  38,  -14),
  ],
  // biome-ignore format: a table
  trailing: [
    leaf('mature', pup, mint, [-41, -3], SEATED, -88, 27, -16),
    leaf('mature', pup, mint, [-40, -3], SEATED, -8,  22, 14),
    leaf('mature', pup, pale, [-40, -2], SEATED, -48, 33, -8),
    leaf('mature', pup, mint, [42, -3],  SEATED, 92,  22, 16),
    leaf('mature', pup, mint, [41, -3],  SEATED, 10,  19, -14),
    leaf('mature', pup, pale, [41, -2],  SEATED, 52,  28, 8),
  ],
  roots: [
    cut(
      taper(
        'M-13 15Q-14 22 -22 25M-8 27Q-14 28 -19 36M0 30Q-6 36 -5 44M9 27Q7 36 11 43M14 16Q16 23 23 26',
        1.4,
      ),
      '#D2B67F',
    ),
    cut(
      taper(
        'M0 4C-6 14 -16 16 -25 14M0 4C-2 18 -12 26 -12 40M0 4C4 20 -3 30 3 45M0 4C4 18 12 26 18 37M0 4C6 14 16 18 25 15',
        3,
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
      strip(
        bothSides('M25 24L30 20L35 24L40 20M25 36L30 32L35 36L38 33.6'),
        '#FFEBD9',
        1.6,
      ),
    ],
  },
}
