import { View } from 'react-native'
import { SEASONS } from '@/care/vocabulary'
import { Chip } from '@/components/ui/Chip'
import { Row } from '@/components/ui/Row'
import { useSettings } from '@/hooks/useSettings'
import { t } from '@/i18n'

export function SeasonsRow() {
  const [settings, change] = useSettings()
  return (
    <View className="gap-3">
      <Row
        icon="ac-unit"
        hue="mist"
        title={t('settings:seasons.title')}
        line={t(`settings:seasons.line.${settings.seasons}`)}
      />
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {SEASONS.map((seasons) => (
          <Chip
            key={seasons}
            label={t(`settings:seasons.${seasons}`)}
            checked={seasons === settings.seasons}
            onPress={() => change({ seasons })}
          />
        ))}
      </View>
    </View>
  )
}
