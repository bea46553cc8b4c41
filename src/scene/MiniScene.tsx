import { memo } from 'react'
import { View } from 'react-native'
import Svg from 'react-native-svg'
import type { SpeciesId, Stage } from '@/care/vocabulary'
import { Pieces } from './paper/Pieces'
import { viewBoxOf } from './paper/piece'
import { tileOf } from './tile'

interface Props {
  speciesId: SpeciesId
  stage: Stage
  size: number
  needsAttention?: boolean
}

const CORNER_SHARE = 0.26

export const MiniScene = memo(function MiniScene({
  speciesId,
  stage,
  size,
  needsAttention = false,
}: Props) {
  const { box, pieces } = tileOf(speciesId, stage, needsAttention)
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size * CORNER_SHARE,
        overflow: 'hidden',
        pointerEvents: 'none',
      }}
    >
      <Svg width={size} height={size} viewBox={viewBoxOf(box)}>
        <Pieces pieces={pieces} />
      </Svg>
    </View>
  )
})
