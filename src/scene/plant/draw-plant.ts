import type { SpeciesId, Stage } from '@/care/vocabulary'
import { hasReached, laterOf } from '../layers'
import { cut, type Piece, strip } from '../paper/piece'
import { stamp } from '../paper/shapes'
import { SPECIES_ART } from '../species'
import {
  drawBlade,
  drawDroplet,
  drawMarkings,
  stalkOf,
  wilt,
} from './draw-leaf'
import { type Leaf, type Part, SEATED, type SpeciesArt } from './parts'
import { yellowed } from './tones'
import { drawPot, drawSoil, glass } from './vessels'

export interface PlantLook {
  speciesId: SpeciesId
  stage: Stage
  wateredToday?: boolean
  needsAttention?: boolean
  /** Leaves out the shadows under leaves, which a small picture can't show. */
  flat?: boolean
}

/** A piece, and the stage whose layer it belongs to. */
export type PlantPiece = Piece & { from: Stage }

const since = (from: Stage, pieces: Piece[]): PlantPiece[] =>
  pieces.map((piece) => ({ ...piece, from }))

/** The whole plant in its vessel, back to front. */
export function drawPlant(look: PlantLook): PlantPiece[] {
  const { speciesId, stage, wateredToday = false } = look
  const art = SPECIES_ART[speciesId]
  const isPotted = hasReached(stage, 'established')
  const vessel = isPotted ? drawPot(art.pot, wateredToday) : glass
  const vesselFrom = isPotted ? 'established' : 'rooting'
  const drawParts = (parts: Part[]) =>
    parts
      .filter((part) => hasReached(stage, part.from))
      .flatMap((part) =>
        part.kind === 'stem'
          ? since(part.from, [part.piece])
          : drawLeaf(pose(part, art, look), art, look),
      )

  return [
    ...since(vesselFrom, vessel.far),
    ...drawParts(art.upright),
    ...since('rooting', [...drawSoil(wateredToday), ...art.roots]),
    ...since(vesselFrom, vessel.near),
    ...drawParts(art.trailing),
  ]
}

/** How a leaf of the table looks at the plant's age and in its health. */
function pose(leaf: Leaf, art: SpeciesArt, look: PlantLook): Leaf {
  const isFurled = look.stage === 'sprouting' && leaf.from === 'sprouting'
  const aged = isFurled ? { ...leaf, shape: art.furled } : leaf
  if (!look.needsAttention) return aged

  const oldest = look.stage === 'rooting' ? 'rooting' : 'sprouting'
  const yellows = leaf === art.upright.findLast(({ from }) => from === oldest)
  return wilt(yellows ? { ...aged, tone: yellowed } : aged)
}

function drawLeaf(leaf: Leaf, { stalk }: SpeciesArt, look: PlantLook) {
  const { from } = leaf
  const [blade, darkHalf] = drawBlade(leaf)
  const pieces: PlantPiece[] = []

  if (leaf.reach !== SEATED) {
    pieces.push({ ...strip(stalkOf(leaf), stalk.color, stalk.width), from })
  }
  if (!look.flat) {
    pieces.push({
      ...cut(stamp(blade.path, [0.7, 1.4]), '#12301F', 0.16),
      from,
    })
  }
  pieces.push(...since(from, [blade, darkHalf]))
  if (hasReached(look.stage, 'established')) {
    pieces.push(...since(laterOf(from, 'established'), drawMarkings(leaf)))
  }
  if (look.wateredToday && from !== 'mature') {
    pieces.push(...since(from, drawDroplet(leaf)))
  }
  return pieces
}
