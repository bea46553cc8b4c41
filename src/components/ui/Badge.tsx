import { View } from 'react-native'
import type { Hue } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'
import { Text } from './Text'

export function Badge({ text, hue = 'primary' }: { text: string; hue?: Hue }) {
  const colors = useColors()
  return (
    <View
      className="max-w-full rounded-full px-2.5 py-1"
      style={{ backgroundColor: colors[`${hue}-tint`] }}
    >
      <Text variant="caption" color={hue}>
        {text}
      </Text>
    </View>
  )
}
