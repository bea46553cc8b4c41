import { useEffect, useRef } from 'react'
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated'
import { STAGES, type Stage } from '@/care/vocabulary'

interface Growth {
  stage: Stage
  stageProgress: number
  /** The camera's, which steps back as the plant grows. */
  scale: number
  moving: boolean
}

/** Lets a closing modal get out of the way first. */
const WAIT_MS = 350
const GROW_MS = 1200
/** Progress can wait at 100 for days, and the new stage must still show. */
const ALMOST_GROWN = 0.85
const STRETCH = 0.045

/**
 * Growth that happens out of sight waits until the scene is moving again.
 * Under Reduce Motion, reanimated jumps to the end of each animation.
 */
export function useGrowthMotion({
  stage,
  stageProgress,
  scale,
  moving,
}: Growth) {
  const stagesDone = STAGES.indexOf(stage)
  const growth = stagesDone + stageProgress / 100
  const lastSeen = useRef(growth)
  const shownGrowth = useSharedValue(growth)
  const shownScale = useSharedValue(scale)
  const cheer = useSharedValue(0)

  useEffect(() => {
    if (growth === lastSeen.current) {
      shownScale.set(scale)
      return
    }
    if (!moving) return
    const glideTo = (value: number) =>
      withDelay(
        WAIT_MS,
        withTiming(value, {
          duration: GROW_MS,
          easing: Easing.out(Easing.cubic),
        }),
      )
    shownGrowth.set(glideTo(growth))
    shownScale.set(glideTo(scale))
    if (growth > lastSeen.current) {
      cheer.set(
        withSequence(
          glideTo(1),
          withSpring(0, { duration: GROW_MS, dampingRatio: 0.5 }),
        ),
      )
    }
    lastSeen.current = growth
  }, [growth, scale, moving, shownGrowth, shownScale, cheer])

  return {
    plantStyle: useAnimatedStyle(() => ({
      transform: [
        { scale: shownScale.get() / scale },
        { scaleY: 1 + cheer.get() * STRETCH },
      ],
    })),
    comingStyle: useAnimatedStyle(() => ({
      opacity:
        Math.min(Math.max(shownGrowth.get() - stagesDone, 0), 1) * ALMOST_GROWN,
    })),
    sparkleStyle: useAnimatedStyle(() => ({
      opacity: Math.max(cheer.get(), 0),
    })),
  }
}
