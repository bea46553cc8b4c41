import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useColors } from '@/theme/useColors'
import { type Emblem, Icon } from './Icon'
import { Text } from './Text'
import { TextBeside } from './TextBeside'
import { useAnnouncement } from './useAnnouncement'

interface Props extends Emblem {
  title: string
  body?: string
  /** For a notice that answers what the owner just did: it is spoken. */
  isAlert?: boolean
  action?: ReactNode
}

export function Notice({ icon, hue, title, body, isAlert, action }: Props) {
  const colors = useColors()
  useAnnouncement(isAlert ? [title, body].join('. ') : null)
  return (
    <View
      className="flex-row items-center gap-3 rounded-row py-3 pr-3 pl-4"
      style={{ backgroundColor: colors[`${hue}-tint`] }}
    >
      <Icon name={icon} color={hue} size={22} />
      <TextBeside control={action}>
        <View accessible role={isAlert ? 'alert' : undefined}>
          <Text variant="smallStrong" color={hue}>
            {title}
          </Text>
          {body && <Text variant="small">{body}</Text>}
        </View>
      </TextBeside>
    </View>
  )
}
