import type { ReactNode } from 'react'
import { View } from 'react-native'
import { type Emblem, IconDisc } from '@/components/ui/Icon'

export function OnRail({
  emblem,
  children,
}: {
  emblem: Emblem
  children: ReactNode
}) {
  return (
    <View className="flex-row gap-3">
      <View className="items-center gap-1 pb-1">
        <IconDisc {...emblem} />
        <View className="w-0.5 flex-1 rounded-full bg-line" />
      </View>
      <View className="flex-1 pb-2">{children}</View>
    </View>
  )
}
