/** Geometry on SVG paths that use only the absolute M, L, Q, C and Z. */

export type Point = readonly [x: number, y: number]
export type Curve = readonly [Point, Point, Point, Point]
type Move = (point: Point) => Point

const PAIR = /(-?[\d.]+) (-?[\d.]+)/g
const COMMAND = /[MLQCZ][^MLQCZ]*/g
/** The longest stretch of a path that is bent as one curve. */
const BEND_STEP = 18
const NUDGE = 0.001

export const print = (...points: Point[]) =>
  points
    .flat()
    .map((value) => Math.round(value * 100) / 100)
    .join(' ')

export const mix = ([ax, ay]: Point, [bx, by]: Point, t: number): Point => [
  ax + (bx - ax) * t,
  ay + (by - ay) * t,
]

/** Angles are in degrees, clockwise from straight up. */
export function step([x, y]: Point, angle: number, distance: number): Point {
  const radians = (angle * Math.PI) / 180
  return [x + Math.sin(radians) * distance, y - Math.cos(radians) * distance]
}

export function pointAt([a, b, c, d]: Curve, t: number): Point {
  const u = 1 - t
  const blend = (i: 0 | 1) =>
    u * u * (u * a[i] + 3 * t * b[i]) + t * t * (3 * u * c[i] + t * d[i])
  return [blend(0), blend(1)]
}

/** The point `offset` to the right of someone walking along the curve. */
export function pointBeside(curve: Curve, t: number, offset: number): Point {
  const [x, y] = pointAt(curve, t)
  const [aheadX, aheadY] = pointAt(curve, t + NUDGE)
  const ratio = offset / Math.hypot(aheadX - x, aheadY - y)
  return [x - (aheadY - y) * ratio, y + (aheadX - x) * ratio]
}

/** Each subpath as a run of cubic curves. */
export function curvesOf(path: string): Curve[][] {
  const runs: Curve[][] = []
  let start: Point = [0, 0]
  let pen = start
  for (const command of path.match(COMMAND) ?? []) {
    const points = [...command.matchAll(PAIR)].map(
      ([, x, y]): Point => [Number(x), Number(y)],
    )
    const end = points.pop() ?? start
    if (command.startsWith('M')) {
      start = end
      runs.push([])
    } else {
      runs.at(-1)?.push(toCubic(pen, points, end))
    }
    pen = end
  }
  return runs
}

function toCubic(from: Point, [first, second]: Point[], to: Point): Curve {
  if (first && second) return [from, first, second, to]
  const handle = first ?? mix(from, to, 1 / 2)
  return [from, mix(from, handle, 2 / 3), mix(to, handle, 2 / 3), to]
}

/** For moves that keep straight lines straight. */
export const movePath = (path: string, move: Move) =>
  path.replace(PAIR, (_, x, y) => print(move([Number(x), Number(y)])))

/** For moves that curve the vertical axis. */
export const bendPath = (path: string, move: Move) =>
  curvesOf(path)
    .flatMap((run) =>
      run
        .flatMap((curve) => bendCurve(curve, move))
        .map(([from, ...rest], index) =>
          index ? `C${print(...rest)}` : `M${print(from)}C${print(...rest)}`,
        ),
    )
    .join('')

function bendCurve(curve: Curve, move: Move): Curve[] {
  const parts = Math.ceil(Math.abs(curve[3][1] - curve[0][1]) / BEND_STEP) || 1
  const at = (part: number) => move(pointAt(curve, part / parts))
  return Array.from({ length: parts }, (_, part) => {
    const from = at(part)
    const to = at(part + 1)
    // Handles follow the bent curve's own direction, so that joins stay smooth.
    return [
      from,
      mix(from, at(part + NUDGE), 1 / 3 / NUDGE),
      mix(to, at(part + 1 - NUDGE), 1 / 3 / NUDGE),
      to,
    ]
  })
}
