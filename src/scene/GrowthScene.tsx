import { useMemo } from 'react'
import { View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { stageAfter } from '@/care/growth'
import type { Sky, SpeciesId, Stage } from '@/care/vocabulary'
import { frameScene } from './framing'
import { boxAround } from './paper/piece'
import { drawPlant, type PlantLook } from './plant/draw-plant'
import { GrowingPlant } from './plant/GrowingPlant'
import { Room } from './room/Room'
import { Outdoors } from './sky/Outdoors'

interface Props {
  speciesId: SpeciesId
  stage: Stage
  /** From 0 to 100. */
  stageProgress: number
  sky: Sky
  wateredToday: boolean
  needsAttention: boolean
  label: string
  /** While false, the sky stands still and new growth waits to be shown. */
  moving: boolean
  width: number
  height: number
  /** What the screen covers. The wall runs under it and the plant doesn't. */
  insets: { top: number; bottom: number }
}

/** Whether what lies over the scene, like the status bar, must be light. */
export const wallIsDark = (sky: Sky) => !sky.isDaylight

export function GrowthScene({
  speciesId,
  stage,
  stageProgress,
  sky: { condition, isDaylight },
  wateredToday,
  needsAttention,
  label,
  moving,
  width,
  height,
  insets: { top, bottom },
}: Props) {
  const reducesMotion = useReducedMotion()
  const light = isDaylight ? 'day' : 'lamp'

  const { shown, coming, box } = useMemo(
    () => drawGrowth({ speciesId, stage, wateredToday, needsAttention, light }),
    [speciesId, stage, wateredToday, needsAttention, light],
  )
  const cameras = useMemo(
    () => frameScene(box, { width, height, top, bottom }),
    [box, width, height, top, bottom],
  )

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{
        width,
        height,
        overflow: 'hidden',
      }}
    >
      <Outdoors
        condition={condition}
        isDaylight={isDaylight}
        camera={cameras.room}
        moving={moving && !reducesMotion}
      />
      <Room
        camera={cameras.room}
        isDaylight={isDaylight}
        wateredToday={wateredToday}
      />
      <GrowingPlant
        stage={stage}
        stageProgress={stageProgress}
        shown={shown}
        coming={coming}
        camera={cameras.plant}
        moving={moving}
      />
    </View>
  )
}

/** The plant now and a stage on, and the box that holds both. */
function drawGrowth(look: PlantLook) {
  const { speciesId, stage, needsAttention } = look
  const next = stageAfter(stage)
  const shown = drawPlant(look)
  const coming = next ? drawPlant({ ...look, stage: next }) : []
  // Framed alone, a drooping plant would be shown larger than a healthy one.
  const healthy = needsAttention
    ? drawPlant({ speciesId, stage: next ?? stage })
    : []
  return {
    shown,
    coming,
    box: boxAround([...(next ? coming : shown), ...healthy]),
  }
}
