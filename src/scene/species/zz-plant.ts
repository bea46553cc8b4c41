import { cut, strip } from '../paper/piece'
import { bothSides, type Spot, stamp, taper } from '../paper/shapes'
import {
  evenLeaf,
  type LeafShape,
  leaf,
  SEATED,
  type SpeciesArt,
} from '../plant/parts'
import type { Tone } from '../plant/tones'

const dusk: Tone = { light: '#2E6642', dark: '#215034', vein: '#86B893' }
const jade: Tone = { light: '#478C4B', dark: '#34733F', vein: '#B4DDAA' }
const lime: Tone = { light: '#B9DB62', dark: '#98C247', vein: '#F0F9CE' }

const LEAFLET_HALF = 'M0 0C6 -4 6.4 -13 0 -21Z'
const GLOSS = 'M-1.4 -5Q-4.4 -10 -1.4 -16Q-2.2 -10 -1.4 -5'
const STALK_HALF = 'M0 0L3 0C4.6 -10 2 -22 1.4 -36L0.5 -86L0 -86Z'

/** A swollen stalk with a pair of leaflets at each spot and one at its tip. */
function frond(tip: Spot, ...pairs: Spot[]): LeafShape {
  const spread = (shape: string) =>
    bothSides(stamp(shape, ...pairs)) + stamp(shape, tip)
  return {
    blade: bothSides(STALK_HALF) + spread(bothSides(LEAFLET_HALF)),
    darkHalf: STALK_HALF + spread(LEAFLET_HALF),
    markings: ({ vein }) => [cut(spread(GLOSS), vein, 0.9)],
  }
}

// biome-ignore format: a table
const long = frond(
  [0, -85, 0.68], [0, -82, 0.66, 40], [0, -72, 0.74, 50], [0, -62, 0.8, 54],
  [0, -52, 0.82, 58], [0, -42, 0.8, 60],
)
// biome-ignore format: a table
const short = frond(
  [0, -82, 1], [0, -76, 1, 44], [0, -60, 1.1, 54], [0, -44, 1.08, 60],
)

const furled = evenLeaf('M0 0L3 0C4.6 -10 2 -22 1.4 -40C6 -46 5 -60 0 -72Z')
const nub = evenLeaf('M0 0L9 0C11 -16 6 -28 5 -42C16 -54 12 -82 0 -100Z')

export const zzPlant: SpeciesArt = {
  backdrop: '#D8ECE0',
  furled,
  stalk: { color: jade.dark, width: 2 },
  // biome-ignore format: a table
  upright: [
    leaf('mature',      long,  jade, [-13, 10], SEATED, -25, 180, -32),
    leaf('mature',      long,  jade, [16, 10],  SEATED, 34,  146, 46),
    leaf('established', long,  dusk, [11, 10],  SEATED, 19,  156, 22),
    leaf('established', long,  dusk, [-4, 10],  SEATED, -7,  176, -18),
    leaf('mature',      long,  lime, [6, 10],   SEATED, 5,   208, 14),
    leaf('mature',      short, dusk, [-17, 10], SEATED, -44, 104, -46),
    leaf('leafing',     short, dusk, [15, 10],  SEATED, 38,  58,  58),
    leaf('sprouting',   short, jade, [0, 10],   SEATED, 2,   116, 8),
    leaf('sprouting',   short, jade, [9, 10],   SEATED, 21,  90,  30),
    leaf('sprouting',   short, jade, [-9, 10],  SEATED, -22, 94,  -34),
    leaf('rooting',     nub,   lime, [-4, 5],   SEATED, -4,  38,  -12),
  ],
  trailing: [],
  roots: [
    cut(
      taper(
        'M-6 34C-5 44 -16 44 -15 54M-1 34C3 44 -5 48 -1 56M4 34C4 44 14 44 12 55M-9 43C-14 43 -20 42 -23 47M8 43C13 42 19 43 22 49M0 45Q5 48 5 53',
        1.7,
      ),
      '#E9D9B4',
    ),
    cut('M-7.6 2C-7 12 -7 18 -10 26L6 25C1 18 0 12 -0.6 2Z', '#C3CE86'),
    cut(
      'M-16 28C-17 20 -9 17 -2 19C3 20 6 17 11 19C19 22 17 34 9 36C3 37 0 39 -6 37C-11 36 -15 34 -16 28',
      '#DDB87E',
    ),
    cut(
      'M14.6 22C18 27 15.5 34.5 9 36C3 37 0 39 -6 37Q-11 36 -13.6 33.4C-2 35 13 33 14.6 22',
      '#C39A62',
    ),
    strip(
      'M-11 26L-9 25M-4 30L-1.5 30.5M1 24L3 24.5M-10 31L-9 31.3M9 26L10 25',
      '#B08650',
      0.9,
    ),
  ],
  pot: {
    glaze: '#E8B33F',
    rim: '#F6D780',
    mouth: 37,
    body: 'M-37 -5L-44 26L-31 62L31 62L44 26L37 -5',
    shade: 'M37 -5L44 26L31 62L21 62L30 28L26 0Z',
    pattern: [
      cut(
        'M-37 -5L-44 26L-30 28L-26 0ZM-26 0L-12 15L0 1L12 15L26 0Z',
        '#F3CA62',
      ),
      cut(bothSides('M44 26L31 62L21 62L30 28Z'), '#D99F30'),
    ],
  },
}
