import {
  bendPath,
  type Curve,
  type Point,
  pointBeside,
  print,
  step,
} from '../paper/path'
import { cut, type Piece } from '../paper/piece'
import { remembered } from '../paper/remembered'
import { DROP, stamp } from '../paper/shapes'
import { hasStalk, type Leaf } from './parts'

export type Light = keyof typeof EDGES

/** By day a leaf casts a shadow. By night its edge catches the lamp. */
const EDGES = {
  day: { color: '#12301F', opacity: 0.16, shift: [0.7, 1.3] },
  lamp: { color: '#FFE3A0', opacity: 0.85, shift: [0.8, -0.6] },
} as const
const SHAPE_LENGTH = 100
const WATER = '#BFE6FB'

const baseOf = ({ foot, reach }: Leaf): Point => [
  foot[0] + reach[0],
  foot[1] + reach[1],
]

const sideOf = ({ angle }: Leaf) => (angle < 0 ? -1 : 1)

/** Carries a point of the upright shape to its place on the plant. */
function placer(leaf: Leaf) {
  const { angle, length, bend } = leaf
  const base = baseOf(leaf)
  const lower = step(base, angle, length / 3)
  const upper = step(lower, angle + bend * 0.3, length / 3)
  const midrib: Curve = [
    base,
    lower,
    upper,
    step(upper, angle + bend, length / 3),
  ]
  // Leaves on the left are mirrored, which keeps every dark half underneath.
  const across = (sideOf(leaf) * length) / SHAPE_LENGTH
  return ([x, y]: Point) => pointBeside(midrib, -y / SHAPE_LENGTH, x * across)
}

export function stalkOf(leaf: Leaf) {
  const { foot, reach } = leaf
  const knee: Point = [foot[0] + reach[0] * 0.2, foot[1] + reach[1] * 0.7]
  return `M${print(foot)}Q${print(knee, baseOf(leaf))}`
}

function cutBlade(leaf: Leaf): [whole: Piece, darkHalf: Piece] {
  const { shape, tone } = leaf
  const place = placer(leaf)
  return [
    cut(bendPath(shape.blade, place), tone.light),
    { ...cut(bendPath(shape.darkHalf, place), tone.dark), isDetail: true },
  ]
}

export const drawEdge = ({ path }: Piece, light: Light): Piece => ({
  path,
  ...EDGES[light],
  isDetail: true,
})

const cutMarkings = (leaf: Leaf): Piece[] =>
  (leaf.shape.markings?.(leaf.tone) ?? []).map((piece) => ({
    ...piece,
    isDetail: true,
    path: bendPath(piece.path, placer(leaf)),
    width: piece.width && (piece.width * leaf.length) / SHAPE_LENGTH,
  }))

// A leaf never moves, so its later stages and its tiles all share one drawing.
export const drawBlade = remembered(JSON.stringify, cutBlade)
export const drawMarkings = remembered(JSON.stringify, cutMarkings)

export function drawDroplet(leaf: Leaf): Piece[] {
  const [x, y] = placer(leaf)([1, -46])
  return [
    cut(stamp(DROP, [x, y, 0.75]), WATER),
    cut(stamp(DROP, [x - 0.9, y + 1, 0.28]), '#FFFFFF'),
  ]
}

/** The same leaf on the same foot, dipping. */
export function wilt(leaf: Leaf): Leaf {
  const { reach, angle, bend } = leaf
  const toHanging = sideOf(leaf) * Math.max(180 - Math.abs(angle + bend), 0)
  return {
    ...leaf,
    reach: [reach[0], reach[1] * 0.88],
    angle: angle + toHanging * (hasStalk(leaf) ? 0.3 : 0.02),
    bend: bend + toHanging * 0.26,
  }
}
