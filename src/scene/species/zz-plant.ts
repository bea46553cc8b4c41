import { cut, strip } from '../paper/piece'
import { bothSides, dots, oval, type Spot, stamp, taper } from '../paper/shapes'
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
const nub = evenLeaf('M0 0L13 0C18 -30 10 -74 0 -100Z')

export const zzPlant: SpeciesArt = {
  backdrop: '#D8ECE0',
  furled,
  stalk: { color: jade.dark, width: 2 },
  // biome-ignore format: a table
  upright: [
    leaf('mature',      long,  dusk, [-4, 10],  SEATED, -7,  204, -14),
    leaf('mature',      long,  jade, [-12, 10], SEATED, -22, 180, -30),
    leaf('mature',      long,  dusk, [12, 10],  SEATED, 24,  178, 32),
    leaf('mature',      long,  lime, [6, 10],   SEATED, 9,   196, 16),
    leaf('established', short, dusk, [-17, 10], SEATED, -36, 112, -44),
    leaf('established', short, jade, [17, 10],  SEATED, 40,  108, 44),
    leaf('sprouting',   short, jade, [0, 10],   SEATED, -1,  120, -8),
    leaf('sprouting',   short, dusk, [9, 10],   SEATED, 17,  96,  26),
    leaf('sprouting',   short, jade, [-9, 10],  SEATED, -19, 88,  -28),
    leaf('leafing',     short, lime, [3, 10],   SEATED, 6,   54,  10),
    leaf('rooting',     nub,   lime, [-4, 5],   SEATED, -4,  27,  -10),
  ],
  trailing: [],
  roots: [
    cut(
      taper(
        'M-12 32Q-20 38 -21 49M-6 35Q-10 44 -8 54M2 36Q0 46 3 54M10 42Q12 48 10 54M15 38Q21 42 21 50M-14 24Q-21 23 -24 29M12 30Q19 26 23 18',
        2.2,
      ),
      '#F6EACB',
    ),
    strip('M-4 3L-4 20', '#C3CE86', 5.5),
    cut(stamp(oval(0, 0, 8, 6.5), [9, 37, 1, 30]), '#C39A62'),
    cut(
      'M-15 26C-15 18 -6 16 0 18C8 20 9 28 5 33C0 39 -15 37 -15 26',
      '#DDB87E',
    ),
    cut(
      dots([-9, 25, 0.9], [-1, 24, 0.7], [-4, 31, 0.9], [11, 38, 0.8]),
      '#9C7443',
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
