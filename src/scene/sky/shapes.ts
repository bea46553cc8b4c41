import { type Spot, stamp } from '../paper/shapes'

export const CLOUD =
  'M-32 0C-44 0 -44 -16 -30 -16C-30 -28 -16 -31 -10 -25C-4 -41 21 -38 21 -20C29 -24 36 -19 35 -13C45 -12 44 0 34 0Z'
export const CLOUD_BANK =
  'M-136 -296L-136 -204C-128 -186 -104 -186 -96 -200C-88 -180 -54 -180 -46 -204C-38 -194 -20 -196 -16 -210C-6 -194 24 -196 30 -214C38 -200 54 -200 60 -206C66 -182 102 -182 108 -202Q124 -190 136 -204L136 -296Z'
export const CRESCENT =
  'M2 -18C-22 -18 -24 16 0 18C8 18 14 14 17 8C0 14 -10 -6 2 -18Z'
export const BOLT = 'M2 0L-12 32L-2 31L-9 62L15 22L4 23L15 0Z'
export const GUST =
  'M-44 0C-24 -6 -4 4 16 -1C32 -5 30 -21 19 -20C11 -19 11 -10 18 -10M-30 8C-10 6 4 12 34 6'
export const BLOWN_LEAF = 'M-9 0Q0 -9 10 0Q0 8 -9 0'
export const DRIFT =
  'M-116 -40C-96 -42 -84 -24 -52 -24C-10 -22 40 -20 68 -26C88 -30 98 -40 116 -38L116 -10L-116 -10Z'

/** Rain and snow repeat this square, so a loop ends as it began. */
export const TILE = 104
// biome-ignore format: a table
const SCATTER: Spot[] = [[8, 10, 1], [52, 2, 0.7], [78, 30, 1.1], [32, 40, 0.8], [60, 62, 0.9], [12, 72, 0.65], [88, 82, 0.75]]
export const RAIN_SLANT = -24

export const shower = (shape: string, slant: number) =>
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
