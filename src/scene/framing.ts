import type { Box } from './paper/piece'
import { FOOT } from './plant/vessels'
import { ROOM } from './room/window'

/** The part of a drawing that fills the scene, and its points to a unit. */
export interface Camera {
  box: Box
  scale: number
}

interface Space {
  width: number
  height: number
  /** How much of the top and of the bottom is covered. */
  top: number
  bottom: number
}

const MARGIN = 6
const WALL_BESIDE_SILL = 14
/** The share of the top inset that the window's arch stays out of. */
const ABOVE_ARCH = 0.45
/** Keeps a seedling's glass believable beside the window. */
const MAX_CLOSE_UP = 1.8

/** Makes the plant as large as the space allows, and fits the room to it. */
export function frameScene(plant: Box, { width, height, top, bottom }: Space) {
  const floor = height - bottom - MARGIN
  const widestRoom = (width / 2 - WALL_BESIDE_SILL) / ROOM.right
  const lowestSill = floor - ROOM.bottom * widestRoom
  const plantScale = Math.min(
    (lowestSill - top) / (FOOT - plant.top),
    (floor - top) / (plant.bottom - plant.top),
    (width / 2 - MARGIN) / Math.max(-plant.left, plant.right),
    widestRoom * MAX_CLOSE_UP,
  )
  const sill = Math.min(lowestSill, floor - (plant.bottom - FOOT) * plantScale)
  const roomScale = Math.min(widestRoom, (sill - top * ABOVE_ARCH) / -ROOM.top)

  const camera = (scale: number, yOfSill: number): Camera => ({
    scale,
    box: {
      left: -width / 2 / scale,
      right: width / 2 / scale,
      top: yOfSill - sill / scale,
      bottom: yOfSill + (height - sill) / scale,
    },
  })
  return { room: camera(roomScale, 0), plant: camera(plantScale, FOOT) }
}
