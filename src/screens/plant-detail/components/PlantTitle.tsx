import { View } from 'react-native'
import { leafTrouble } from '@/care/chores'
import { needsAttention } from '@/care/health'
import { moodOf } from '@/care/mood'
import type { PlantCare } from '@/care/plant-care'
import { Photo } from '@/components/Photo'
import { Badge } from '@/components/ui/Badge'
import { Text } from '@/components/ui/Text'
import { usePhotoUri } from '@/hooks/usePhotos'
import { t } from '@/i18n'
import { dotted } from '@/words/lists'

const THRIVING_FROM = 85

function StatusBadge({ care }: { care: PlantCare }) {
  const { health } = care.plant
  const trouble = leafTrouble(care.state)
  if (needsAttention(health))
    return <Badge hue="danger" text={t('common:needsAttention')} />
  switch (moodOf(care)) {
    case 'thirsty':
      return <Badge hue="water" text={t('plant:status.thirsty')} />
    case 'recovering':
      return (
        <Badge
          hue="warning"
          text={t(
            trouble ? `checkIn:leaf.${trouble}` : 'plant:status.recovering',
          )}
        />
      )
    default:
      return (
        <Badge
          text={t(
            health >= THRIVING_FROM
              ? 'plant:status.thriving'
              : 'plant:status.well',
          )}
        />
      )
  }
}

export function PlantTitle({ care }: { care: PlantCare }) {
  const { nickname, locationLabel } = care.plant
  return (
    <View className="flex-row items-center gap-3 px-1">
      <Photo
        uri={usePhotoUri(care.plant)}
        label={t('common:photoOf', { nickname })}
        style={{ width: 72, height: 72, borderRadius: 20 }}
      />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text role="heading" variant="display" className="shrink">
            {nickname}
          </Text>
          <StatusBadge care={care} />
        </View>
        <Text color="muted">
          {dotted(care.state.species.name, locationLabel)}
        </Text>
      </View>
    </View>
  )
}
