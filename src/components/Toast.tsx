import type { ReactNode } from 'react'
import { View } from 'react-native'
import { toast } from 'sonner-native'
import { shadows } from '@/theme/tokens'
import { type Emblem, Icon, IconDisc } from './ui/Icon'
import { Text } from './ui/Text'
import { useAnnouncement } from './ui/useAnnouncement'

interface Props {
  picture: ReactNode
  /** Makes it a celebration, under these words. */
  occasion?: string
  title: string
  lines?: string[]
}

function Toast({ picture, occasion, title, lines = [] }: Props) {
  useAnnouncement([title, ...lines].join('. '))
  return (
    <View
      accessible
      role="alert"
      className={`mx-3 flex-row items-center gap-3 rounded-card border p-3 pr-4 ${occasion ? 'border-primary bg-primary-tint' : 'border-outline bg-card'}`}
      style={shadows.floating}
    >
      {picture}
      <View className="flex-1">
        {occasion && (
          <View className="flex-row items-center gap-1">
            <Icon name="celebration" color="primary" size={16} />
            <Text variant="caps" color="primary" className="shrink">
              {occasion}
            </Text>
          </View>
        )}
        <Text variant={occasion ? 'subheading' : 'strong'}>{title}</Text>
        {lines.map((line) => (
          <Text key={line} variant="small">
            {line}
          </Text>
        ))}
      </View>
    </View>
  )
}

export function showToast(props: Props, duration?: number) {
  toast.custom(<Toast {...props} />, { duration })
}

const NOTES = {
  done: { icon: 'check', hue: 'primary' },
  info: { icon: 'info', hue: 'water' },
  error: { icon: 'error', hue: 'danger' },
} satisfies Record<string, Emblem>

export function showNote(kind: keyof typeof NOTES, title: string) {
  showToast({ title, picture: <IconDisc {...NOTES[kind]} /> })
}
