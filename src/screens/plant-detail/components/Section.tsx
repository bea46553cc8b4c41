import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'

export function Section({
  title,
  children,
}: {
  title: string
  children: ReactNode
}) {
  return (
    <View className="gap-3">
      <Text role="heading" variant="subheading" className="px-1">
        {title}
      </Text>
      <Card className="gap-4 p-5">{children}</Card>
    </View>
  )
}
