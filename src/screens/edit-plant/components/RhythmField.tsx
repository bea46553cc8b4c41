import { View } from 'react-native'
import { LIMITS } from '@/care/problems'
import type { CareChanges } from '@/care/story'
import { catalog } from '@/catalog/catalog'
import { IconButton } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { SwitchRow } from '@/components/ui/SwitchRow'
import { Text } from '@/components/ui/Text'
import { t } from '@/i18n'

interface Props extends Required<CareChanges> {
  onChange(days: number | null): void
}

export function RhythmField({
  speciesId,
  stage,
  waterEveryDays: days,
  onChange,
}: Props) {
  const usual = catalog[speciesId].waterIntervalDays[stage]
  return (
    <Card className="gap-3 p-4">
      <SwitchRow
        icon="event-repeat"
        hue="water"
        title={t('plantForm:rhythm.title')}
        line={t('plantForm:rhythm.species', { days: usual })}
        value={days !== null}
        onChange={(isOwn) => onChange(isOwn ? usual : null)}
      />
      {days !== null && (
        <View className="flex-row items-center gap-2 rounded-card bg-fill p-1.5">
          <IconButton
            repeats
            icon="remove"
            label={t('plantForm:rhythm.fewer')}
            disabled={days <= LIMITS.shortestRhythm}
            onPress={() => onChange(days - 1)}
          />
          <Text
            variant="strong"
            aria-live="polite"
            className="flex-1 text-center"
          >
            {t('plantForm:rhythm.every', { days })}
          </Text>
          <IconButton
            repeats
            icon="add"
            label={t('plantForm:rhythm.more')}
            disabled={days >= LIMITS.longestRhythm}
            onPress={() => onChange(days + 1)}
          />
        </View>
      )}
    </Card>
  )
}
