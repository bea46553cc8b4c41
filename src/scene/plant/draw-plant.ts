import type { SpeciesId, Stage } from '@/care/vocabulary'
import { hasReached, laterOf } from '../layers'
import { type Piece, strip } from '../paper/piece'
import { SPECIES_ART } from '../species'
import {
  drawBlade,
  drawDroplet,
  drawEdge,
  drawMarkings,
  type Light,
  stalkOf,
  wilt,
} from './draw-leaf'
import { hasStalk, type Leaf, type Part, type SpeciesArt } from './parts'
import { dulled, inLamplight, yellowed } from './tones'
import { drawPot, drawSoil, glass } from './vessels'

export interface PlantLook {
  speciesId: SpeciesId
  stage: Stage
  wateredToday?: boolean
  needsAttention?: boolean
  /** Absent in a picture too small to show light and shadow. */
  light?: Light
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

/** How a leaf of the table looks at the plant's age, health and hour. */
function pose(leaf: Leaf, art: SpeciesArt, look: PlantLook): Leaf {
  const isFurled = look.stage === 'sprouting' && leaf.from === 'sprouting'
  const shape = isFurled ? art.furled : leaf.shape
  const tone = look.light === 'lamp' ? inLamplight(leaf.tone) : leaf.tone
  if (!look.needsAttention) return { ...leaf, shape, tone }

  const oldest = look.stage === 'rooting' ? 'rooting' : 'sprouting'
  const yellows = leaf === art.upright.findLast(({ from }) => from === oldest)
  return wilt({ ...leaf, shape, tone: yellows ? yellowed : dulled(tone) })
}

function drawLeaf(leaf: Leaf, { stalk }: SpeciesArt, look: PlantLook) {
  const { from } = leaf
  const [blade, darkHalf] = drawBlade(leaf)
  const pieces: PlantPiece[] = []

  if (hasStalk(leaf)) {
    pieces.push({ ...strip(stalkOf(leaf), stalk.color, stalk.width), from })
  }
  if (look.light) pieces.push({ ...drawEdge(blade, look.light), from })
  pieces.push(...since(from, [blade, darkHalf]))
  if (hasReached(look.stage, 'established')) {
    pieces.push(...since(laterOf(from, 'established'), drawMarkings(leaf)))
  }
  if (look.wateredToday && from === 'sprouting') {
    pieces.push(...since(from, drawDroplet(leaf)))
  }
  return pieces
}
