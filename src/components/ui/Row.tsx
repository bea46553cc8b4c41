import type { ReactNode } from 'react'
import { View } from 'react-native'
import { type Emblem, IconDisc } from './Icon'
import { Text } from './Text'
import { TextBeside } from './TextBeside'

interface Props extends Emblem {
  title: string
  line?: string
  children?: ReactNode
}

/** A disc, a title, a line of explanation, then a control or a value. */
export function Row({ icon, hue, title, line, children }: Props) {
  return (
    <View className="flex-row items-center gap-3">
      <IconDisc icon={icon} hue={hue} />
      <TextBeside control={children}>
        <Text variant="strong">{title}</Text>
        {line && (
          <Text variant="small" color="muted">
            {line}
          </Text>
        )}
      </TextBeside>
    </View>
  )
}
