import { router } from 'expo-router'
import { View } from 'react-native'
import type { Plant } from '@/care/plant-care'
import { PlantTile } from '@/components/PlantTile'
import { Icon } from '@/components/ui/Icon'
import { Tap } from '@/components/ui/Tap'
import { Text } from '@/components/ui/Text'
import { t } from '@/i18n'
import { routes } from '@/navigation/routes'

export function PlantLink({ plant, line }: { plant: Plant; line: string }) {
  return (
    <Tap
      role="button"
      label={t('today:open', { nickname: plant.nickname })}
      hint={line}
      onPress={() => router.push(routes.plant(plant.id))}
      className="flex-row items-center gap-3"
    >
      <PlantTile plant={plant} size={56} />
      <View className="flex-1">
        <Text variant="subheading">{plant.nickname}</Text>
        <Text variant="small" color="muted">
          {line}
        </Text>
      </View>
      <Icon name="chevron-right" color="muted" size={24} />
    </Tap>
  )
}
