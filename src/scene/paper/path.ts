/**
 * Geometry on SVG paths that use only the absolute M, L, Q, C and Z, with one
 * space between numbers. Points are read by index here: this runs thousands of
 * times a plant, and destructuring an array is slow without a JIT.
 */

export type Point = readonly [x: number, y: number]
export type Curve = readonly [Point, Point, Point, Point]
type Move = (point: Point) => Point

const PAIR = /(-?[\d.]+) (-?[\d.]+)/g
const COMMAND = /[MLQCZ][^MLQCZ]*/g
/** The longest stretch of a path that is bent as one curve. */
const BEND_STEP = 25
const NUDGE = 0.001

const round = (value: number) => Math.round(value * 100) / 100

const printPoint = (point: Point) => `${round(point[0])} ${round(point[1])}`

export const print = (...points: Point[]) => points.map(printPoint).join(' ')

const mix = (a: Point, b: Point, t: number): Point => [
  a[0] + (b[0] - a[0]) * t,
  a[1] + (b[1] - a[1]) * t,
]

/** Angles are in degrees, clockwise from straight up. */
export function step([x, y]: Point, angle: number, distance: number): Point {
  const radians = (angle * Math.PI) / 180
  return [x + Math.sin(radians) * distance, y - Math.cos(radians) * distance]
}

export function pointAt(curve: Curve, t: number): Point {
  const u = 1 - t
  const a = u * u * u
  const b = 3 * u * u * t
  const c = 3 * u * t * t
  const d = t * t * t
  return [
    a * curve[0][0] + b * curve[1][0] + c * curve[2][0] + d * curve[3][0],
    a * curve[0][1] + b * curve[1][1] + c * curve[2][1] + d * curve[3][1],
  ]
}

/** The point `offset` to the right of someone walking along the curve. */
export function pointBeside(curve: Curve, t: number, offset: number): Point {
  const here = pointAt(curve, t)
  const ahead = pointAt(curve, t + NUDGE)
  const dx = ahead[0] - here[0]
  const dy = ahead[1] - here[1]
  const ratio = offset / Math.sqrt(dx * dx + dy * dy)
  return [here[0] - dy * ratio, here[1] + dx * ratio]
}

/** Each subpath as a run of cubic curves. */
export function curvesOf(path: string): Curve[][] {
  const runs: Curve[][] = []
  let start: Point = [0, 0]
  let pen = start
  for (const command of path.match(COMMAND) ?? []) {
    const points = pointsOf(command)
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

function pointsOf(command: string) {
  const numbers = command.slice(1).split(' ')
  const points: Point[] = []
  for (let index = 1; index < numbers.length; index += 2) {
    points.push([Number(numbers[index - 1]), Number(numbers[index])])
  }
  return points
}

function toCubic(from: Point, handles: Point[], to: Point): Curve {
  if (handles[0] && handles[1]) return [from, handles[0], handles[1], to]
  const handle = handles[0] ?? mix(from, to, 1 / 2)
  return [from, mix(from, handle, 2 / 3), mix(to, handle, 2 / 3), to]
}

/** For moves that keep straight lines straight. */
export const movePath = (path: string, move: Move) =>
  path.replace(PAIR, (_, x, y) => print(move([Number(x), Number(y)])))

/** For moves that curve the vertical axis. */
export function bendPath(path: string, move: Move) {
  let bent = ''
  for (const run of curvesOf(path)) {
    if (run[0]) bent += `M${printPoint(move(run[0][0]))}`
    for (const curve of run) bent += bendCurve(curve, move)
  }
  return bent
}

function bendCurve(curve: Curve, move: Move) {
  const height = Math.abs(curve[3][1] - curve[0][1])
  if (height <= BEND_STEP)
    return curveTo(move(curve[1]), move(curve[2]), move(curve[3]))

  const parts = Math.ceil(height / BEND_STEP)
  const at = (part: number) => move(pointAt(curve, part / parts))
  let bent = ''
  for (let part = 0; part < parts; part++) {
    const to = at(part + 1)
    // Handles follow the bent curve's own direction, so that joins stay smooth.
    bent += curveTo(
      mix(at(part), at(part + NUDGE), 1 / 3 / NUDGE),
      mix(to, at(part + 1 - NUDGE), 1 / 3 / NUDGE),
      to,
    )
  }
  return bent
}

const curveTo = (first: Point, second: Point, end: Point) =>
  `C${printPoint(first)} ${printPoint(second)} ${printPoint(end)}`
