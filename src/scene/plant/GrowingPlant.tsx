import { useMemo } from 'react'
import { StyleSheet } from 'react-native'
import Animated from 'react-native-reanimated'
import { stageAfter } from '@/care/growth'
import type { Stage } from '@/care/vocabulary'
import type { Camera } from '../framing'
import { LAYER_OF_STAGE } from '../layers'
import { Pieces } from '../paper/Pieces'
import { cut } from '../paper/piece'
import { Sheet } from '../paper/Sheet'
import { SPARKLE, stamp } from '../paper/shapes'
import type { PlantPiece } from './draw-plant'
import { useGrowthMotion } from './useGrowthMotion'
import { FOOT } from './vessels'

interface Props {
  stage: Stage
  stageProgress: number
  shown: PlantPiece[]
  /** The whole plant a stage on. Over `shown`, only what is new stands out. */
  coming: PlantPiece[]
  camera: Camera
  moving: boolean
}

// biome-ignore format: a table
const SPARKLES = [
  cut(stamp(SPARKLE, [-58, -52, 1.2], [-70, -14, 0.7], [-30, -78, 0.7], [44, -70, 1], [66, -30, 1.3], [56, 8, 0.6]), '#FFD45E'),
]

export function GrowingPlant({
  stage,
  stageProgress,
  shown,
  coming,
  camera,
  moving,
}: Props) {
  const { box, scale } = camera
  const next = stageAfter(stage)
  const named = useMemo(() => nameLayers(shown), [shown])
  const { plantStyle, comingStyle, sparkleStyle } = useGrowthMotion({
    stage,
    stageProgress,
    scale,
    moving,
  })
  const fromFoot = { transformOrigin: ['50%', (FOOT - box.top) * scale, 0] }

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fromFoot, plantStyle]}>
      <Sheet {...camera}>
        <Pieces pieces={named} />
      </Sheet>
      {next && (
        <Animated.View
          testID={`coming-${LAYER_OF_STAGE[next]}`}
          style={[StyleSheet.absoluteFill, comingStyle]}
        >
          <Sheet {...camera}>
            <Pieces pieces={coming} />
          </Sheet>
        </Animated.View>
      )}
      <Animated.View style={[StyleSheet.absoluteFill, sparkleStyle]}>
        <Sheet {...camera}>
          <Pieces pieces={SPARKLES} />
        </Sheet>
      </Animated.View>
    </Animated.View>
  )
}

/** Layers weave through each other, so each is known by its first piece. */
const nameLayers = (pieces: PlantPiece[]) =>
  pieces.map((piece) =>
    piece === pieces.find(({ from }) => from === piece.from)
      ? { ...piece, testID: `layer-${LAYER_OF_STAGE[piece.from]}` }
      : piece,
  )
