import { curvesOf, pointAt } from './path'

/** One piece of coloured paper. A drawing is a list of them, back to front. */
export interface Piece {
  path: string
  color: string
  opacity: number
  /** Set on a strip that follows the path, absent on a shape that fills it. */
  width?: number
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
export const attributesOf = ({ path, color, opacity, width }: Piece) =>
  width === undefined
    ? { d: path, fill: color, fillOpacity: opacity }
    : ({
        d: path,
        fill: 'none',
        stroke: color,
        strokeOpacity: opacity,
        strokeWidth: width,
        strokeLinecap: 'round',
        strokeLinejoin: 'round',
      } as const)

export function boxAround(pieces: Piece[]): Box {
  const box = {
    left: Infinity,
    top: Infinity,
    right: -Infinity,
    bottom: -Infinity,
  }
  for (const { path, width = 0 } of pieces) {
    const points = curvesOf(path)
      .flat()
      .flatMap((curve) => [curve[0], pointAt(curve, 0.5), curve[3]])
    for (const [x, y] of points) {
      box.left = Math.min(box.left, x - width / 2)
      box.top = Math.min(box.top, y - width / 2)
      box.right = Math.max(box.right, x + width / 2)
      box.bottom = Math.max(box.bottom, y + width / 2)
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
