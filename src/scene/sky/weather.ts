import type { Sky, WeatherCondition } from '@/care/vocabulary'
import type { Point } from '../paper/path'
import { cut, type Piece, strip } from '../paper/piece'
import {
  DROP,
  dots,
  mirror,
  oval,
  SPARKLE,
  type Spot,
  stamp,
} from '../paper/shapes'
import { PANE } from '../room/window'
import { paletteOf } from './palettes'
import {
  BLOWN_LEAF,
  BOLT,
  CLOUD,
  CLOUD_BANK,
  CRESCENT,
  DRIFT,
  GUST,
  RAIN_SLANT,
  shower,
  TILE,
} from './shapes'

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
      cut(oval(-58, -240, radius), '#FFF6CF', 0.4),
    ),
    motion: twinkle(7),
  },
  { name: 'sun', pieces: [cut(oval(-58, -240, 19), '#FFDD75')] },
]

const moon: WeatherLayer = {
  name: 'moon',
  pieces: [cut(stamp(CRESCENT, [-58, -246, 0.95]), '#FBF0C8')],
}

// biome-ignore format: a table
const stars: WeatherLayer = {
  name: 'stars',
  pieces: [
    cut(stamp(SPARKLE, [70, -246, 0.9], [-20, -238, 0.6], [98, -160, 0.6], [-96, -150, 0.7], [22, -284, 0.7], [40, -180, 0.5]), '#FFF6D6'),
    cut(dots([-98, -192], [-40, -168, 1.2], [-36, -284], [12, -212, 1.3], [52, -236], [96, -196, 1.2], [74, -138], [-72, -128], [-6, -268]), '#DDE5FF'),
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

const overcast = (color: string): WeatherLayer[] => [
  {
    name: 'far',
    pieces: [cut(stamp(mirror(CLOUD_BANK), [0, -18]), color, 0.5)],
    motion: sway([14, 0], 20),
  },
  {
    name: 'near',
    pieces: [cut(stamp(CLOUD_BANK, [0, -34]), color)],
    motion: sway([-12, 0], 20),
  },
]

const rain = (seconds: number): WeatherLayer => ({
  name: 'rain',
  pieces: [strip(shower('M0 0L-3.5 14', RAIN_SLANT), '#EAF4FD', 1.7, 0.8)],
  motion: { kind: 'pass', by: [RAIN_SLANT, TILE], seconds },
})

// biome-ignore format: a table
const dropsOnPane: WeatherLayer = {
  name: 'drops',
  pieces: [cut(stamp(DROP, [-98, -160, 0.8], [-76, -112, 0.6], [-102, -84, 0.7], [-44, -178, 0.55], [48, -166, 0.6], [102, -136, 0.8], [82, -92, 0.65]), '#F2F9FF', 0.65)],
}

// biome-ignore format: a table
const GUSTS = stamp(GUST, [-76, -192], [44, -226, 1.05], [72, -128, 0.7], [-84, -106, 0.6])

const gusts = (opacity: number): WeatherLayer => ({
  name: 'gusts',
  pieces: [strip(GUSTS, '#FFFFFF', 2.2, opacity)],
  motion: sway([18, -2], 4),
})

// biome-ignore format: a table
const LEAVES = stamp(BLOWN_LEAF, [-24, -226, 0.9, -30], [92, -180, 0.85, 30], [-96, -148, 0.7, 20])
const PANE_WIDTH = PANE.right - PANE.left

const blownLeaves: WeatherLayer = {
  name: 'leaves',
  pieces: [cut(stamp(LEAVES, [0, 0], [-PANE_WIDTH, 0]), '#E0A04C')],
  motion: { kind: 'pass', by: [PANE_WIDTH, 0], seconds: 6 },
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
      [-4, -268, 0.8],
      [-74, -128, 0.7],
      [98, -140, 0.75],
    ),
    cloud('near', color, 0.95, 26, [-88, -196, 0.95], [54, -222, 1.15]),
  ],
  rain: (color) => [rain(1.1), ...overcast(color), dropsOnPane],
  wind: (color, isDaylight) => [
    ...(isDaylight ? [] : [moon]),
    cloud('far', color, 0.7, 40, [6, -264, 0.7]),
    gusts(isDaylight ? 0.95 : 0.55),
    blownLeaves,
  ],
  snow: (color) => [
    cloud('far', color, 0.6, 16, [-62, -218, 0.95], [40, -248, 1.05]),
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
    ...overcast(color),
    {
      name: 'bolt',
      pieces: [cut(stamp(BOLT, [-76, -240, 1.1, 6]), '#FFE07A')],
    },
    dropsOnPane,
  ],
}

/** What stands between the landscape and the glass, back to front. */
export const weatherLayers = (sky: Sky) =>
  WEATHER[sky.condition](paletteOf(sky).cloud, sky.isDaylight)
