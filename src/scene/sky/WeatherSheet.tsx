import { useEffect, useMemo } from 'react'
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import { Pieces } from '../paper/Pieces'
import { boxAround } from '../paper/piece'
import { Sheet } from '../paper/Sheet'
import { PANE } from '../room/window'
import type { WeatherLayer } from './weather'

interface Props {
  layer: WeatherLayer
  scale: number
  moving: boolean
}

/** Moves the view and never the drawing, which Android would paint again. */
export function WeatherSheet({
  layer: { pieces, motion },
  scale,
  moving,
}: Props) {
  const box = useMemo(() => boxAround(pieces), [pieces])
  const loops = useSharedValue(0)

  useEffect(() => {
    if (!moving || !motion) return
    const loop = withTiming(loops.get() + 1, {
      duration: motion.seconds * 1000,
      easing: Easing.linear,
    })
    loops.set(withRepeat(loop, -1))
    return () => cancelAnimation(loops)
  }, [loops, motion, moving])

  const moved = useAnimatedStyle(() => {
    const phase = loops.get() % 1
    const thereAndBack = (1 - Math.cos(phase * 2 * Math.PI)) / 2
    const travel = (motion?.kind === 'pass' ? phase : thereAndBack) * scale
    const [x, y] = motion?.by ?? [0, 0]
    return {
      opacity: motion?.kind === 'twinkle' ? 1 - thereAndBack / 2 : 1,
      transform: [{ translateX: x * travel }, { translateY: y * travel }],
    }
  })

  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          left: (box.left - PANE.left) * scale,
          top: (box.top - PANE.top) * scale,
          width: (box.right - box.left) * scale,
          height: (box.bottom - box.top) * scale,
        },
        moved,
      ]}
    >
      <Sheet box={box} scale={scale}>
        <Pieces pieces={pieces} />
      </Sheet>
    </Animated.View>
  )
}
