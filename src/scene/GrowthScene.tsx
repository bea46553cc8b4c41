import { useMemo } from 'react'
import { View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import type { Sky, SpeciesId, Stage } from '@/care/vocabulary'
import { frameScene } from './framing'
import { stageAfter } from './layers'
import { boxAround } from './paper/piece'
import { drawPlant } from './plant/draw-plant'
import { GrowingPlant } from './plant/GrowingPlant'
import { Room, wallColor } from './room/Room'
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

  const { shown, coming } = useMemo(() => {
    const draw = (at: Stage) =>
      drawPlant({ speciesId, stage: at, wateredToday, needsAttention })
    const next = stageAfter(stage)
    return { shown: draw(stage), coming: next ? draw(next) : [] }
  }, [speciesId, stage, wateredToday, needsAttention])

  const cameras = useMemo(
    () =>
      frameScene(boxAround([...shown, ...coming]), {
        width,
        height,
        top,
        bottom,
      }),
    [shown, coming, width, height, top, bottom],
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
        backgroundColor: wallColor(isDaylight),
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
