import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { type Hue, motion } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

interface Props {
  label: string
  percent: number
  hue?: Hue
}

export function Bar({ label, percent, hue = 'primary' }: Props) {
  const colors = useColors()
  const filled = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: motion.fillMs }),
  }))
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-2 overflow-hidden rounded-full bg-line"
    >
      <Animated.View
        style={[
          { height: 8, borderRadius: 4, backgroundColor: colors[hue] },
          filled,
        ]}
      />
    </View>
  )
}
