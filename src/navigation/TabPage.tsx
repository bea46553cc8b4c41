import { LinearGradient } from 'expo-linear-gradient'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useColors } from '@/theme/useColors'
import { PILL_HEIGHT, usePillBottom } from './tab-space'

/** A tab's page. Its list stops at the status bar and fades behind the pill. */
export function TabPage({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets()
  const { page } = useColors()
  const height = usePillBottom() + PILL_HEIGHT + 20
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top }}>
      {children}
      <View
        className="absolute inset-x-0 bottom-0"
        style={{ pointerEvents: 'none' }}
      >
        <LinearGradient
          colors={[`${page}00`, page]}
          locations={[0, 0.6]}
          style={{ height }}
        />
      </View>
    </View>
  )
}
