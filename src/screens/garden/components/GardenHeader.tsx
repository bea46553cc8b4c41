import { router } from 'expo-router'
import { View } from 'react-native'
import { IconButton } from '@/components/ui/Button'
import { Chip, ChipStrip } from '@/components/ui/Chip'
import { Text } from '@/components/ui/Text'
import { t } from '@/i18n'
import { routes } from '@/navigation/routes'

interface Props {
  count: number
  filters: string[]
  filter: string | null
  onFilter(location: string | null): void
}

export function GardenHeader({ count, filters, filter, onFilter }: Props) {
  return (
    <View className="gap-4 pb-4">
      <View className="flex-row items-center pl-1">
        <View className="flex-1">
          <Text role="heading" variant="display">
            {t('garden:title')}
          </Text>
          <Text variant="label" color="muted">
            {t('garden:count', { count })}
          </Text>
        </View>
        <IconButton
          variant="primary"
          icon="add"
          label={t('garden:add')}
          onPress={() => router.push(routes.addPlant)}
        />
      </View>
      {filters.length > 0 && (
        <ChipStrip>
          <Chip
            label={t('garden:all')}
            checked={!filter}
            onPress={() => onFilter(null)}
          />
          {filters.map((label) => (
            <Chip
              key={label}
              label={label}
              checked={label === filter}
              onPress={() => onFilter(label)}
            />
          ))}
        </ChipStrip>
      )}
    </View>
  )
}
