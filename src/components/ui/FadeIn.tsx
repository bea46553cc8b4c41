import type { ViewProps } from 'react-native'
import Animated, { FadeIn as fade } from 'react-native-reanimated'
import { motion } from '@/theme/tokens'

const entering = fade.duration(motion.fadeMs)

/** Give it a `key` to fade again when its content changes. */
export function FadeIn(props: Pick<ViewProps, 'style' | 'children'>) {
  return <Animated.View entering={entering} {...props} />
}
