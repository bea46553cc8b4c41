import type { ReactNode } from 'react'
import { View } from 'react-native'
import { toast } from 'sonner-native'
import { shadows } from '@/theme/tokens'
import { type Emblem, IconDisc } from './ui/Icon'
import { Text } from './ui/Text'
import { useAnnouncement } from './ui/useAnnouncement'

interface Props {
  picture: ReactNode
  eyebrow?: string
  title: string
  lines?: string[]
}

function Toast({ picture, eyebrow, title, lines = [] }: Props) {
  useAnnouncement([title, ...lines].join('. '))
  return (
    <View
      accessible
      role="alert"
      className="mx-4 flex-row items-center gap-3 rounded-card border border-line bg-card p-3 pr-4"
      style={shadows.floating}
    >
      {picture}
      <View className="flex-1">
        {eyebrow && (
          <Text variant="caps" color="primary">
            {eyebrow}
          </Text>
        )}
        <Text variant="strong">{title}</Text>
        {lines.map((line) => (
          <Text key={line} variant="small" color="muted">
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
