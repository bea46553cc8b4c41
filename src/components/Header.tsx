import type { ReactNode } from 'react'
import { Platform, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { t } from '@/i18n'
import { IconButton } from './ui/Button'
import { Text } from './ui/Text'

interface Props {
  title: string
  subtitle?: string
  /** A sheet closes, where a page goes back. */
  isSheet?: boolean
  onBack(): void
  /** Shown under the title. */
  children?: ReactNode
}

export function Header({ title, subtitle, isSheet, onBack, children }: Props) {
  const insets = useSafeAreaInsets()
  // On iOS a sheet already starts below the status bar.
  const top = isSheet && Platform.OS === 'ios' ? 4 : insets.top
  return (
    <View className="gap-3 px-5 pb-3" style={{ paddingTop: top + 12 }}>
      <View className="flex-row items-center pr-11">
        <IconButton
          icon={isSheet ? 'close' : 'arrow-back'}
          label={t(isSheet ? 'common:close' : 'common:back')}
          onPress={onBack}
        />
        <View className="flex-1 px-2">
          <Text role="heading" variant="subheading" className="text-center">
            {title}
          </Text>
          {subtitle && (
            <Text
              variant="small"
              color="muted"
              numberOfLines={1}
              className="text-center"
            >
              {subtitle}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  )
}
