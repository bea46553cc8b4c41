import {
  type Box,
  boxAround,
  cut,
  type Piece,
  squareAround,
} from './paper/piece'
import { remembered } from './paper/remembered'
import { arch, slab } from './paper/shapes'
import { drawPlant, type PlantLook } from './plant/draw-plant'
import { FOOT } from './plant/vessels'
import { SPECIES_ART } from './species'

interface Tile {
  box: Box
  pieces: Piece[]
}

const MARGIN = 0.05
/** A glass alone is square, and would crowd the tile's round corners. */
const GLASS_MARGIN = 0.09
const SILL_TOP = FOOT - 7

export const tileOf = remembered(JSON.stringify, drawTile)

function drawTile(look: PlantLook): Tile {
  const plant = drawPlant(look)
  const box = squareAround(
    boxAround(plant),
    look.stage === 'rooting' ? GLASS_MARGIN : MARGIN,
  )
  const side = box.right - box.left
  return {
    box,
    pieces: [
      cut(
        slab(side, box.top - 1, box.bottom + 1),
        SPECIES_ART[look.speciesId].backdrop,
      ),
      cut(arch(side * 0.37, box.top + side * 0.09, SILL_TOP), '#FFFFFF', 0.36),
      cut(slab(side, SILL_TOP, FOOT + 26), '#D9B98C'),
      cut(slab(side, SILL_TOP, FOOT + 12), '#E8CFA8'),
      ...plant,
    ],
  }
}
