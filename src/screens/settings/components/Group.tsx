import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'

export function Group({
  title,
  children,
}: {
  title: string
  children: ReactNode
}) {
  return (
    <View className="gap-2">
      <Text role="heading" variant="caps" color="muted" className="px-4">
        {title}
      </Text>
      <Card className="gap-5 p-4">{children}</Card>
    </View>
  )
}
