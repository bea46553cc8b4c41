import type { Sky, WeatherCondition } from '@/care/vocabulary'
import type { Point } from '../paper/path'
import { cut, type Piece, strip } from '../paper/piece'
import { DROP, dots, oval, SPARKLE, type Spot, stamp } from '../paper/shapes'
import { paletteOf } from './palettes'

/**
 * A `pass` travels `by` and starts over, a `sway` goes there and back, and a
 * `twinkle` dims and brightens.
 */
export interface Motion {
  kind: 'pass' | 'sway' | 'twinkle'
  by: Point
  seconds: number
}

export interface WeatherLayer {
  name: string
  pieces: Piece[]
  motion?: Motion
}

const CLOUD =
  'M-32 0C-44 0 -44 -16 -30 -16C-30 -28 -16 -31 -10 -25C-4 -41 21 -38 21 -20C29 -24 36 -19 35 -13C45 -12 44 0 34 0Z'
const CRESCENT = 'M2 -18C-22 -18 -24 16 0 18C8 18 14 14 17 8C0 14 -10 -6 2 -18Z'
const BOLT = 'M2 0L-12 32L-2 31L-9 62L15 22L4 23L15 0Z'
const GUST =
  'M-44 0C-24 -6 -4 4 16 -1C32 -5 30 -21 19 -20C11 -19 11 -10 18 -10M-30 8C-10 6 4 12 34 6'
const BLOWN_LEAF = 'M-9 0Q0 -9 10 0Q0 8 -9 0'
const DRIFT =
  'M-116 -40C-96 -42 -84 -24 -52 -24C-10 -22 40 -20 68 -26C88 -30 98 -40 116 -38L116 -10L-116 -10Z'

/** Rain and snow repeat this square, so a loop ends as it began. */
const TILE = 96
// biome-ignore format: a table
const SCATTER: Spot[] = [[8, 10, 1], [52, 2, 0.7], [78, 30, 1.1], [32, 40, 0.8], [60, 62, 0.9], [12, 72, 0.65], [88, 82, 0.75]]
const RAIN_SLANT = -24

const shower = (shape: string, slant: number) =>
  [-4, -3, -2, -1]
    .flatMap((down) =>
      [-2, -1, 0].map((across) =>
        stamp(stamp(shape, ...SCATTER), [
          (across + 0.5) * TILE + (down + 2.5) * slant,
          down * TILE,
        ]),
      ),
    )
    .join('')

const sway = (by: Point, seconds: number): Motion => ({
  kind: 'sway',
  by,
  seconds,
})
const twinkle = (seconds: number): Motion => ({
  kind: 'twinkle',
  by: [0, 0],
  seconds,
})

const sun: WeatherLayer[] = [
  {
    name: 'halo',
    pieces: [36, 27].map((radius) =>
      cut(oval(-62, -204, radius), '#FFF6CF', 0.4),
    ),
    motion: twinkle(7),
  },
  { name: 'sun', pieces: [cut(oval(-62, -204, 19), '#FFDD75')] },
]

const moon: WeatherLayer = {
  name: 'moon',
  pieces: [cut(stamp(CRESCENT, [-64, -208, 0.95]), '#FBF0C8')],
}

// biome-ignore format: a table
const stars: WeatherLayer = {
  name: 'stars',
  pieces: [
    cut(stamp(SPARKLE, [72, -214, 0.9], [-20, -238, 0.6], [98, -160, 0.6], [-96, -150, 0.7], [30, -258, 0.7], [40, -180, 0.5]), '#FFF6D6'),
    cut(dots([-98, -192], [-40, -168, 1.2], [-46, -256], [12, -212, 1.3], [52, -236], [96, -196, 1.2], [74, -138], [-72, -128], [-6, -268]), '#DDE5FF'),
  ],
  motion: twinkle(5),
}

const cloud = (
  name: string,
  color: string,
  opacity: number,
  by: number,
  ...spots: Spot[]
): WeatherLayer => ({
  name,
  pieces: [cut(stamp(CLOUD, ...spots), color, opacity)],
  motion: sway([by, 0], 26),
})

const overcast = (color: string) => [
  cloud(
    'far',
    color,
    0.55,
    14,
    [-92, -196, 1.1],
    [-8, -216, 1.3],
    [84, -192, 1],
  ),
  cloud(
    'near',
    color,
    1,
    -12,
    [-58, -214, 1.3],
    [8, -240, 1.4],
    [72, -208, 1.35],
  ),
]

const rain = (seconds: number): WeatherLayer => ({
  name: 'rain',
  pieces: [strip(shower('M0 0L-3.5 14', RAIN_SLANT), '#EAF4FD', 1.4, 0.6)],
  motion: { kind: 'pass', by: [RAIN_SLANT, TILE], seconds },
})

// biome-ignore format: a table
const dropsOnPane: WeatherLayer = {
  name: 'drops',
  pieces: [cut(stamp(DROP, [-98, -160, 0.8], [-76, -112, 0.6], [-102, -84, 0.7], [-44, -178, 0.55], [48, -166, 0.6], [102, -136, 0.8], [82, -92, 0.65]), '#F2F9FF', 0.65)],
}

const WEATHER: Record<
  WeatherCondition,
  (cloudColor: string, isDaylight: boolean) => WeatherLayer[]
> = {
  clear: (_, isDaylight) => (isDaylight ? sun : [stars, moon]),
  clouds: (color, isDaylight) => [
    ...(isDaylight ? [] : [moon]),
    cloud(
      'far',
      color,
      0.55,
      -22,
      [14, -236, 0.9],
      [-74, -128, 0.7],
      [98, -140, 0.75],
    ),
    cloud('near', color, 0.95, 26, [-78, -178, 1], [60, -192, 1.15]),
  ],
  rain: (color) => [rain(1.1), ...overcast(color), dropsOnPane],
  wind: (color, isDaylight) => [
    ...(isDaylight ? [] : [moon]),
    cloud('far', color, 0.7, 40, [20, -232, 0.75]),
    {
      name: 'gusts',
      pieces: [
        strip(
          stamp(
            GUST,
            [-76, -168],
            [52, -198, 1.05],
            [66, -118, 0.8],
            [-84, -106, 0.6],
          ),
          '#FFFFFF',
          2.2,
          isDaylight ? 0.95 : 0.55,
        ),
      ],
      motion: sway([18, -2], 4),
    },
    {
      name: 'leaves',
      pieces: [
        cut(
          stamp(
            BLOWN_LEAF,
            [-34, -214, 0.9, -30],
            [92, -170, 0.85, 30],
            [-96, -138, 0.7, 20],
            [-266, -214, 0.9, -30],
            [-140, -170, 0.85, 30],
            [-328, -138, 0.7, 20],
          ),
          '#E0A04C',
        ),
      ],
      motion: { kind: 'pass', by: [232, 0], seconds: 6 },
    },
  ],
  snow: (color) => [
    cloud('far', color, 0.6, 16, [-60, -214, 1.1], [58, -222, 1.2]),
    {
      name: 'flakes',
      pieces: [cut(shower(oval(0, 0, 3.2), 0), '#FFFFFF', 0.95)],
      motion: { kind: 'pass', by: [0, TILE], seconds: 7 },
    },
    {
      name: 'drift',
      pieces: [
        cut(stamp(DRIFT, [0, -2]), '#A9B9D3', 0.5),
        cut(DRIFT, '#FFFFFF'),
      ],
    },
  ],
  storm: (color) => [
    rain(0.7),
    {
      name: 'bolt',
      pieces: [
        cut(stamp(BOLT, [-80, -216, 1, 6], [86, -210, 0.7, -8]), '#FFE07A'),
      ],
    },
    ...overcast(color),
    dropsOnPane,
  ],
}

/** What stands between the landscape and the glass, back to front. */
export const weatherLayers = (sky: Sky) =>
  WEATHER[sky.condition](paletteOf(sky).cloud, sky.isDaylight)
