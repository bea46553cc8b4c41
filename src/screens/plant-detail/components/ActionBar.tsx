import { router } from 'expo-router'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Button } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { Tap } from '@/components/ui/Tap'
import { Text } from '@/components/ui/Text'
import { t } from '@/i18n'
import { routes } from '@/navigation/routes'

const PAGES = ['history', 'edit'] as const

export function ActionBar({ plantId }: { plantId: string }) {
  const { bottom } = useSafeAreaInsets()
  return (
    <View
      className="flex-row flex-wrap justify-center gap-2 border-line border-t bg-page px-5 pt-3"
      style={{ paddingBottom: bottom + 12 }}
    >
      {PAGES.map((page) => (
        <Tap
          key={page}
          role="button"
          label={t(`plant:${page}`)}
          onPress={() => router.push(routes[page](plantId))}
          className="items-center justify-center rounded-row bg-fill px-2 py-1"
          style={{ minWidth: 60 }}
        >
          <Icon name={page} />
          <Text variant="caption">{t(`plant:${page}`)}</Text>
        </Tap>
      ))}
      <Button
        icon="touch-app"
        title={t('plant:checkIn')}
        onPress={() => router.push(routes.checkIn(plantId))}
        className="grow"
      />
    </View>
  )
}
