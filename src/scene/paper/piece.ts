import { curvesOf, type Point, pointAt } from './path'

/** One piece of coloured paper. A drawing is a list of them, back to front. */
export interface Piece {
  path: string
  color: string
  opacity: number
  /** Set on a strip that follows the path, absent on a shape that fills it. */
  width?: number
  shift?: Point
  /** Lies on another piece, so it adds nothing to the drawing's size. */
  isDetail?: boolean
}

export interface Box {
  left: number
  top: number
  right: number
  bottom: number
}

export const cut = (path: string, color: string, opacity = 1): Piece => ({
  path,
  color,
  opacity,
})

export const strip = (
  path: string,
  color: string,
  width: number,
  opacity = 1,
): Piece => ({ path, color, width, opacity })

/** The piece as attributes of an SVG path. */
export function attributesOf({ path, color, opacity, width, shift }: Piece) {
  const shape = { d: path, transform: shift && `translate(${shift.join(' ')})` }
  if (width === undefined)
    return { ...shape, fill: color, fillOpacity: opacity }
  return {
    ...shape,
    fill: 'none',
    stroke: color,
    strokeOpacity: opacity,
    strokeWidth: width,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const
}

export function boxAround(pieces: Piece[]): Box {
  const box = {
    left: Infinity,
    top: Infinity,
    right: -Infinity,
    bottom: -Infinity,
  }
  for (const { path, width = 0, isDetail } of pieces) {
    if (isDetail) continue
    const include = (point: Point) => {
      box.left = Math.min(box.left, point[0] - width / 2)
      box.top = Math.min(box.top, point[1] - width / 2)
      box.right = Math.max(box.right, point[0] + width / 2)
      box.bottom = Math.max(box.bottom, point[1] + width / 2)
    }
    for (const curve of curvesOf(path).flat()) {
      include(curve[0])
      include(pointAt(curve, 0.5))
      include(curve[3])
    }
  }
  return box
}

export const viewBoxOf = ({ left, top, right, bottom }: Box) =>
  `${left} ${top} ${right - left} ${bottom - top}`

/** The square that holds the box, with a margin as a share of its side. */
export function squareAround(
  { left, top, right, bottom }: Box,
  margin: number,
): Box {
  const half = Math.max(right - left, bottom - top) / (1 - 2 * margin) / 2
  const x = (left + right) / 2
  const y = (top + bottom) / 2
  return { left: x - half, top: y - half, right: x + half, bottom: y + half }
}
