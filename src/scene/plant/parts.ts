import type { Stage } from '@/care/vocabulary'
import type { Point } from '../paper/path'
import type { Piece } from '../paper/piece'
import { bothSides } from '../paper/shapes'
import type { Tone } from './tones'

/** Drawn upright, with its base at 0 0 and its tip near 0 -100. */
export interface LeafShape {
  blade: string
  darkHalf: string
  /** Veins and variegation, which arrive with the vessels layer. */
  markings?: (tone: Tone) => Piece[]
}

export interface Pot {
  glaze: string
  rim: string
  /** Half the width of the opening. */
  mouth: number
  /** Down the left side from the rim, along the foot and up the right. */
  body: string
  shade: string
  pattern: Piece[]
}

/** 0 0 is the middle of the soil's surface, and y grows downwards. */
export interface SpeciesArt {
  backdrop: string
  pot: Pot
  roots: Piece[]
  /** What its first leaves look like before they open. */
  furled: LeafShape
  stalk: { color: string; width: number }
  /** Back to front, behind the vessel's near side. */
  upright: Part[]
  /** Back to front, over the vessel's near side. */
  trailing: Part[]
}

export type Leaf = ReturnType<typeof leaf>
export type Part = Leaf | ReturnType<typeof stem>

/** The reach of a leaf that has no stalk. */
export const SEATED: Point = [0, 0]

export const hasStalk = ({ reach: [x, y] }: Leaf) => x !== 0 || y !== 0

export const evenLeaf = (
  half: string,
  markings?: LeafShape['markings'],
): LeafShape => ({ blade: bothSides(half), darkHalf: half, markings })

/**
 * A row of a placement table. A stalk starts at `foot` and ends `reach` away.
 * There the blade sets off at `angle`, and turns by `bend` over its `length`.
 */
export const leaf = (
  from: Stage,
  shape: LeafShape,
  tone: Tone,
  foot: Point,
  reach: Point,
  angle: number,
  length: number,
  bend: number,
) => ({
  kind: 'leaf' as const,
  from,
  shape,
  tone,
  foot,
  reach,
  angle,
  length,
  bend,
})

/** A row of a placement table for a vine, a runner or a support. */
export const stem = (from: Stage, piece: Piece) => ({
  kind: 'stem' as const,
  from,
  piece,
})
