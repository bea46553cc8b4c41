import { curvesOf, type Point, pointAt } from './path'
import { remembered } from './remembered'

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

const boxOfPath = remembered(String, (path: string): Box => {
  const points = curvesOf(path)
    .flat()
    .flatMap((curve) => [curve[0], pointAt(curve, 0.5), curve[3]])
  const xs = points.map((point) => point[0])
  const ys = points.map((point) => point[1])
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  }
})

export function boxAround(pieces: Piece[]): Box {
  const edges = (side: keyof Box, outwards: number) =>
    pieces
      .filter(({ isDetail }) => !isDetail)
      .map(
        ({ path, width = 0 }) => boxOfPath(path)[side] + (outwards * width) / 2,
      )
  return {
    left: Math.min(...edges('left', -1)),
    top: Math.min(...edges('top', -1)),
    right: Math.max(...edges('right', 1)),
    bottom: Math.max(...edges('bottom', 1)),
  }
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
