import { memo } from 'react'
import type { Camera } from '../framing'
import { Pieces } from '../paper/Pieces'
import { cut } from '../paper/piece'
import { Sheet } from '../paper/Sheet'
import { slab } from '../paper/shapes'
import { BULB, drawLamp, wateringCan } from './furnishings'
import { Glow } from './Glow'
import { drawWindow, PANE_SHAPE, ROOM } from './window'

interface Props {
  camera: Camera
  isDaylight: boolean
  wateredToday: boolean
}

export const wallColor = (isDaylight: boolean) =>
  isDaylight ? '#D6E2C8' : '#36443F'

/** Lies over the sky, which shows through the hole in its wall. */
export const Room = memo(function Room({
  camera,
  isDaylight,
  wateredToday,
}: Props) {
  const { right, top, bottom } = camera.box
  const wall = cut(slab(right, top, bottom) + PANE_SHAPE, wallColor(isDaylight))
  return (
    <Sheet {...camera}>
      <Pieces pieces={[wall, ...drawWindow(isDaylight, ROOM.right)]} />
      {!isDaylight && (
        <>
          <Glow x={14} y={-66} radius={215} />
          <Glow {...BULB} radius={74} />
        </>
      )}
      <Pieces pieces={drawLamp(!isDaylight)} />
      {wateredToday && <Pieces pieces={wateringCan} />}
    </Sheet>
  )
})
