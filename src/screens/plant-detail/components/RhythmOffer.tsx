import { View } from 'react-native'
import type { PlantCare } from '@/care/plant-care'
import { rhythmOffer } from '@/care/rhythm'
import { waterInterval } from '@/care/soil'
import { Button } from '@/components/ui/Button'
import { Text } from '@/components/ui/Text'
import { attempt } from '@/hooks/attempt'
import { useActions } from '@/hooks/useGarden'
import { t } from '@/i18n'

export function RhythmOffer({ care }: { care: PlantCare }) {
  const { editPlant } = useActions()
  const days = rhythmOffer(care.state)
  if (days === null) return null

  const pace = days > waterInterval(care.state) ? 'slower' : 'faster'
  return (
    <View className="rounded-row bg-water-tint p-4">
      <Text variant="strong" color="water">
        {t(`plant:offer.${pace}`)}
      </Text>
      <Text variant="small" className="pb-3">
        {t('plant:offer.body', { days })}
      </Text>
      <Button
        small
        variant="raised"
        title={t('plant:offer.accept', { days })}
        onPress={() =>
          attempt(() => editPlant(care.plant.id, { waterEveryDays: days }))
        }
      />
    </View>
  )
}
