import { cut, strip } from '../paper/piece'
import { bothSides, dots, on } from '../paper/shapes'
import { evenLeaf, leaf, type SpeciesArt, stem } from '../plant/parts'
import { fresh, type Tone } from '../plant/tones'

const dusk: Tone = { light: '#2F6B4C', dark: '#23553E', vein: '#5F9C78' }
const jade: Tone = { light: '#468D5C', dark: '#34754C', vein: '#8AC496' }
const bronze: Tone = { light: '#CF9A5B', dark: '#B27844', vein: '#EDCB97' }
const WIRE = '#66793C'

const heart = evenLeaf(
  'M0 0C3 16 14 25 27 23C46 20 53 -2 47 -23C40 -50 8 -66 0 -102Z',
  ({ vein }) => [
    cut(
      'M-1.8 0L0 -82L1.8 0ZM-24 14C-40 10 -43 -8 -37 -24C-36 -8 -33 4 -24 14',
      vein,
      0.9,
    ),
  ],
)

const furled = evenLeaf('M0 0C3 6 17 7 18 -7C19 -23 3 -35 0 -60Z')

const HOOP = 'M-14 8L-16 -22C-84 -40 -84 -154 0 -154C84 -154 84 -40 16 -22L14 8'
const LOWER_LEFT = 'M-8 8C-10 -26 -50 -28 -54 -58C-56 -74 -72 -84 -63 -106'
const LOWER_RIGHT = 'M8 8C14 -28 42 -28 56 -54'
const LEFT = `${LOWER_LEFT}C-55 -122 -52 -146 -28 -148C-16 -150 -8 -160 4 -156`
const RIGHT = `${LOWER_RIGHT}C68 -70 57 -86 63 -102C66 -120 48 -128 42 -143`
const STRAY = 'M-12 -4C-30 -18 -50 -6 -52 14C-53 26 -60 32 -62 38'

export const heartleafPhilodendron: SpeciesArt = {
  backdrop: '#E3EDD3',
  furled,
  stalk: { color: WIRE, width: 1.7 },
  // biome-ignore format: a table
  upright: [
    stem('established', strip(HOOP, '#C99C5C', 3.6)),
    stem('established', strip(LOWER_LEFT + LOWER_RIGHT, WIRE, 1.9)),
    stem('mature', strip(LEFT + RIGHT, WIRE, 1.9)),
    leaf('established', heart,  jade,   on(LEFT, 1),    [-12, 2],   -128, 38, -20),
    leaf('mature',      heart,  dusk,   on(LEFT, 1.7),  [-10, -2],  -122, 38, -20),
    leaf('established', heart,  jade,   on(LEFT, 2),    [12, -5],   128,  29, 20),
    leaf('mature',      heart,  jade,   on(LEFT, 2.45), [-10, -6],  -92,  35, -26),
    leaf('mature',      heart,  dusk,   on(LEFT, 3),    [-3, -6],   -48,  31, -18),
    leaf('mature',      heart,  jade,   on(LEFT, 3.5),  [1, 14],    174,  30, 10),
    leaf('mature',      heart,  bronze, on(LEFT, 4),    [4, -3],    62,   24, 20),
    leaf('established', heart,  dusk,   on(RIGHT, 1),   [12, 0],    128,  39, 20),
    leaf('mature',      heart,  jade,   on(RIGHT, 1.7), [12, -4],   116,  38, 24),
    leaf('mature',      heart,  jade,   on(RIGHT, 2.3), [-17, 2],   -146, 30, -14),
    leaf('mature',      heart,  dusk,   on(RIGHT, 2.5), [11, -5],   84,   32, 26),
    leaf('mature',      heart,  bronze, on(RIGHT, 3),   [3, -5],    44,   24, 18),
    leaf('established', heart,  dusk,   [-8, 8],        [-32, -32], -104, 35, -24),
    leaf('established', heart,  jade,   [8, 8],         [32, -30],  108,  35, 24),
    leaf('sprouting',   heart,  jade,   [0, 8],         [-3, -76],  12,   42, 16),
    leaf('sprouting',   heart,  dusk,   [4, 8],         [20, -60],  72,   36, 24),
    leaf('sprouting',   heart,  jade,   [-4, 8],        [-21, -54], -72,  36, -24),
    leaf('leafing',     heart,  bronze, [1, 8],         [6, -34],   30,   21, 12),
    leaf('rooting',     furled, fresh,  [-2, 8],        [-1, -19],  -20,  33, -30),
  ],
  // biome-ignore format: a table
  trailing: [
    stem('mature', strip(STRAY, WIRE, 1.9)),
    leaf('mature', heart, jade,   on(STRAY, 0.2), [-1, -4], -152, 29, -14),
    leaf('mature', heart, dusk,   on(STRAY, 0.9), [-7, 0],  -118, 26, -22),
    leaf('mature', heart, bronze, on(STRAY, 2),   [0, 2],   -166, 18, -10),
    leaf('mature', heart, dusk,   [12, -3],       [12, -9], 150,  31, 16),
  ],
  roots: [
    strip(
      'M-9 20Q-18 20 -23 26M-13 32Q-20 35 -22 42M-5 36Q-11 42 -9 52M5 30Q11 36 9 44M13 25Q21 26 23 33M16 39Q13 47 16 53M2 45Q-3 49 -2 54M-2 10Q-12 9 -20 14M0 10Q12 8 21 15',
      '#D2BC94',
      0.7,
    ),
    strip(
      'M-1 10C-12 18 -12 28 -14 36Q-15 45 -19 51M-1 10C-6 22 -3 28 -5 37M-1 10C4 20 6 28 3 38Q0 47 6 54M-1 10C12 16 14 26 15 35Q16 42 22 47',
      '#F6EACB',
      1.2,
    ),
    strip('M-2 3L-1 12', '#8A9A4E', 3),
  ],
  pot: {
    glaze: '#EBA9A0',
    rim: '#F7CFC6',
    mouth: 36,
    body: 'M-36 -5C-48 14 -46 48 -27 62L27 62C46 48 48 14 36 -5',
    shade: 'M36 -5C48 14 46 48 27 62L16 62C34 48 37 18 28 0Z',
    pattern: [
      cut(
        bothSides(
          dots(
            [8, 9, 1.8],
            [22, 13, 1.8],
            [35, 11, 1.8],
            [28, 25, 1.8],
            [38, 32, 1.8],
            [27, 40, 1.8],
            [28, 53, 1.8],
          ),
        ),
        '#FFF4EC',
      ),
    ],
  },
}
