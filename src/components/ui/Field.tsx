import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from './Icon'
import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

interface Props {
  label: string
  hint?: string
  error?: string | null
  children: ReactNode
}

/** A labelled part of a form. Its error sits above it, clear of the keyboard. */
export function Field({ label, hint, error, children }: Props) {
  return (
    <View className="gap-2">
      <View className="px-1">
        <Text variant="strong">{label}</Text>
        {hint && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )}
      </View>
      {error && <ErrorLine message={error} />}
      {children}
    </View>
  )
}

export function ErrorLine({ message }: { message: string }) {
  useAnnouncement(message)
  return (
    <View
      accessible
      role="alert"
      className="flex-row items-center gap-1.5 px-1"
    >
      <Icon name="error" color="danger" size={18} />
      <Text variant="label" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  )
}
