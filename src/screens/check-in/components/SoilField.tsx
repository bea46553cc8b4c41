import { useWindowDimensions, View } from 'react-native'
import { SOILS } from '@/care/vocabulary'
import { SOIL_EMBLEMS } from '@/components/emblems'
import { PlantTile } from '@/components/PlantTile'
import { IconDisc } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Tile } from '@/components/ui/Tile'
import { t } from '@/i18n'
import type { FieldProps } from '../useCheckInForm'

const NARROWEST_TILE = 80

export function SoilField({ care, draft, change }: FieldProps) {
  const { fontScale } = useWindowDimensions()
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <PlantTile plant={care.plant} size={56} />
        <View className="flex-1">
          <Text variant="subheading">{t('checkIn:soil')}</Text>
          <Text variant="small" color="muted">
            {t(`species:${care.plant.speciesId}.feel`)}
          </Text>
        </View>
      </View>
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {SOILS.map((soil) => (
          <Tile
            key={soil}
            label={t(`common:soil.${soil}`)}
            checked={draft.soil === soil}
            onPress={() => change({ soil })}
            className="grow items-center gap-2 px-1 py-3"
            style={{ flexBasis: NARROWEST_TILE * fontScale }}
          >
            <IconDisc {...SOIL_EMBLEMS[soil]} size={44} />
            <Text variant="label" className="text-center">
              {t(`common:soil.${soil}`)}
            </Text>
          </Tile>
        ))}
      </View>
    </View>
  )
}
