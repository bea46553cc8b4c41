import { useId } from 'react'
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg'
import type { Sky } from '@/care/vocabulary'
import { Pieces } from '../paper/Pieces'
import { cut } from '../paper/piece'
import { bothSides, stamp } from '../paper/shapes'
import { PANE_SHAPE } from '../room/window'
import { paletteOf } from './palettes'

const FAR_HILL =
  'M-116 -66C-84 -92 -48 -80 -12 -66C30 -52 70 -98 116 -84L116 -10L-116 -10Z'
const NEAR_HILL =
  'M-116 -48C-70 -58 -30 -34 16 -36C56 -38 84 -54 116 -44L116 -10L-116 -10Z'
const POPLAR = bothSides('M0 4L0.8 4L0.8 -3C8 -5 5 -22 0 -26Z')
const POPLARS = stamp(POPLAR, [-98, -51], [-86, -51, 0.72], [92, -48, 0.85])

export function Landscape({ sky }: { sky: Sky }) {
  const id = useId()
  const { zenith, horizon, farHill, nearHill } = paletteOf(sky)
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0%" y1="0%" x2="0%" y2="80%">
          <Stop offset={0} stopColor={zenith} />
          <Stop offset={1} stopColor={horizon} />
        </LinearGradient>
      </Defs>
      <Path d={PANE_SHAPE} fill={`url(#${id})`} />
      <Pieces
        pieces={[
          cut(FAR_HILL, farHill),
          cut(POPLARS, nearHill),
          cut(NEAR_HILL, nearHill),
        ]}
      />
    </>
  )
}
