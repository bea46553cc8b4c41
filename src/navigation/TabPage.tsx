import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** A tab's page. Its list stops at the status bar. */
export function TabPage({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets()
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top }}>
      {children}
    </View>
  )
}
