import type { ReactNode } from 'react'
import Animated, { FadeIn as fade } from 'react-native-reanimated'
import { motion } from '@/theme/tokens'

const entering = fade.duration(motion.fadeMs)

/** Give it a `key` to fade again when its content changes. */
export function FadeIn({ children }: { children: ReactNode }) {
  return <Animated.View entering={entering}>{children}</Animated.View>
}
