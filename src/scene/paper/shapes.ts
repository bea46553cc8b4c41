import {
  curvesOf,
  movePath,
  type Point,
  pointAt,
  pointBeside,
  print,
} from './path'

const CIRCLE =
  'M0 -100C55 -100 100 -55 100 0C100 55 55 100 0 100C-55 100 -100 55 -100 0C-100 -55 -55 -100 0 -100'
const TAPER_STEPS = 8

export const DROP =
  'M0 -6C2 -2.5 4 -0.5 4 2C4 7 -4 7 -4 2C-4 -0.5 -2 -2.5 0 -6Z'
export const SPARKLE = 'M0 -6Q1 -1 6 0Q1 1 0 6Q-1 1 -6 0Q-1 -1 0 -6Z'

export type Spot = readonly [
  x: number,
  y: number,
  scale?: number,
  angle?: number,
]

/** One path with a copy of the shape at each spot. */
export const stamp = (shape: string, ...spots: Spot[]) =>
  spots
    .map(([x, y, scale = 1, angle = 0]) => {
      const cos = Math.cos((angle * Math.PI) / 180) * scale
      const sin = Math.sin((angle * Math.PI) / 180) * scale
      return movePath(shape, ([u, v]) => [
        x + u * cos - v * sin,
        y + u * sin + v * cos,
      ])
    })
    .join('')

/** Copies of the shape in a row that is centred on x = 0. */
export const row = (shape: string, count: number, gap: number, y: number) =>
  Array.from({ length: count }, (_, index) =>
    stamp(shape, [(index - (count - 1) / 2) * gap, y]),
  ).join('')

export const mirror = (shape: string) => movePath(shape, ([x, y]) => [-x, y])

export const bothSides = (shape: string) => shape + mirror(shape)

/** Runs clockwise, so it cuts a hole in a path that runs the other way. */
export const oval = (x: number, y: number, rx: number, ry = rx) =>
  movePath(CIRCLE, ([u, v]) => [x + (u * rx) / 100, y + (v * ry) / 100])

/** Circles, each as wide in radius as its spot's scale. */
export const dots = (...spots: Spot[]) =>
  spots.map(([x, y, radius = 1]) => oval(x, y, radius)).join('')

/** Centred on x = 0. Runs clockwise, like an oval. */
export function arch(radius: number, top: number, bottom: number) {
  const spring = top + radius
  const handle = radius * 0.552
  return [
    `M${print([-radius, bottom])}L${print([-radius, spring])}`,
    `C${print([-radius, spring - handle], [-handle, top], [0, top])}`,
    `C${print([handle, top], [radius, spring - handle], [radius, spring])}`,
    `L${print([radius, bottom])}Z`,
  ].join('')
}

/** A rounded bar centred on x = 0. Runs anticlockwise. */
export function slab(half: number, top: number, bottom: number, round = 0) {
  const inner = half - round
  return [
    `M${print([-inner, top])}Q${print([-half, top], [-half, top + round])}`,
    `L${print([-half, bottom - round])}Q${print([-half, bottom], [-inner, bottom])}`,
    `L${print([inner, bottom])}Q${print([half, bottom], [half, bottom - round])}`,
    `L${print([half, top + round])}Q${print([half, top], [inner, top])}Z`,
  ].join('')
}

/** Turns each line of a path into a shape that thins towards its end. */
export const taper = (lines: string, width: number) =>
  curvesOf(lines)
    .map((run) => {
      const edge = (side: number) =>
        run.flatMap((curve, index) =>
          Array.from({ length: TAPER_STEPS + 1 }, (_, part) => {
            const t = part / TAPER_STEPS
            const left = 1 - 0.8 * ((index + t) / run.length) ** 2
            return print(pointBeside(curve, t, (side * width * left) / 2))
          }),
        )
      return `M${[...edge(1), ...edge(-1).reverse()].join('L')}Z`
    })
    .join('')

/** A point on a line: 1.5 is halfway along its second curve. */
export function on(line: string, position: number): Point {
  const index = Math.max(Math.ceil(position) - 1, 0)
  const curve = curvesOf(line).flat()[index]
  if (!curve) throw new Error(`${position} is past the end of ${line}`)
  return pointAt(curve, position - index)
}
