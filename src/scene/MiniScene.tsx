import { memo, useDeferredValue } from 'react'
import { View } from 'react-native'
import Svg from 'react-native-svg'
import type { SpeciesId, Stage } from '@/care/vocabulary'
import { Pieces } from './paper/Pieces'
import { viewBoxOf } from './paper/piece'
import { SPECIES_ART } from './species'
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
  const look = { speciesId, stage, needsAttention }
  // A first drawing can take longer than a frame, so the screen shows first.
  const key = JSON.stringify(look)
  const hasWaited =
    useDeferredValue(key, tileOf.isDrawn(look) ? key : '') === key
  const tile = hasWaited || tileOf.isDrawn(look) ? tileOf(look) : null

  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size * CORNER_SHARE,
        backgroundColor: SPECIES_ART[speciesId].backdrop,
        overflow: 'hidden',
        pointerEvents: 'none',
      }}
    >
      {tile && (
        <Svg width={size} height={size} viewBox={viewBoxOf(tile.box)}>
          <Pieces pieces={tile.pieces} />
        </Svg>
      )}
    </View>
  )
})
