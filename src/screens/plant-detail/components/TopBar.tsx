import { router, useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { Sky } from '@/care/vocabulary'
import { Header } from '@/components/Header'
import { IconButton } from '@/components/ui/Button'
import { t } from '@/i18n'
import { wallIsDark } from '@/scene/GrowthScene'

interface Props {
  nickname: string
  sky: Sky
  isOverScene: boolean
}

/** A floating button over the scene, and a plain header once that scrolls away. */
export function TopBar({ nickname, sky, isOverScene }: Props) {
  const { top } = useSafeAreaInsets()
  const isFocused = useIsFocused()

  if (!isOverScene) {
    return (
      <View className="absolute inset-x-0 top-0 z-10 border-line border-b bg-page">
        <Header title={nickname} onBack={router.back} />
      </View>
    )
  }
  return (
    <View className="absolute left-5 z-10" style={{ top: top + 12 }}>
      {isFocused && <StatusBar style={wallIsDark(sky) ? 'light' : 'dark'} />}
      <IconButton
        icon="arrow-back"
        label={t('common:back')}
        onPress={router.back}
      />
    </View>
  )
}
