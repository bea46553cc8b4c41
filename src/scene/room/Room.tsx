import { memo, useId } from 'react'
import { Defs, Path, RadialGradient, Stop } from 'react-native-svg'
import type { Camera } from '../framing'
import { Pieces } from '../paper/Pieces'
import { Sheet } from '../paper/Sheet'
import { slab } from '../paper/shapes'
import { BULB, drawLamp, wateringCan } from './furnishings'
import { drawWindow, PANE_SHAPE, ROOM } from './window'

interface Props {
  camera: Camera
  isDaylight: boolean
  wateredToday: boolean
}

/** From beside the lamp to the far corner. */
const DAY_WALL = ['#DFE9D2', '#DAE5CC', '#D0DEC2']
const NIGHT_WALL = ['#A8935A', '#566049', '#2F403E']

/** Lies over the sky, which shows through the hole in its wall. */
export const Room = memo(function Room({
  camera,
  isDaylight,
  wateredToday,
}: Props) {
  const id = useId()
  const { right, top, bottom } = camera.box
  const [near, between, far] = isDaylight ? DAY_WALL : NIGHT_WALL
  return (
    <Sheet {...camera}>
      <Defs>
        <RadialGradient
          id={id}
          gradientUnits="userSpaceOnUse"
          cx={BULB.x}
          cy={BULB.y}
          r={340}
        >
          <Stop offset={0} stopColor={near} />
          <Stop offset={0.32} stopColor={between} />
          <Stop offset={1} stopColor={far} />
        </RadialGradient>
      </Defs>
      <Path d={slab(right, top, bottom) + PANE_SHAPE} fill={`url(#${id})`} />
      <Pieces pieces={drawLamp(!isDaylight)} />
      <Pieces pieces={drawWindow(isDaylight, ROOM.right)} />
      {wateredToday && <Pieces pieces={wateringCan} />}
    </Sheet>
  )
})
