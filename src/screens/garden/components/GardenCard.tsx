import { router } from 'expo-router'
import { memo } from 'react'
import { View } from 'react-native'
import { needsAttention } from '@/care/health'
import type { PlantCare } from '@/care/plant-care'
import { healthHue } from '@/components/emblems'
import { HealthBar } from '@/components/HealthBar'
import { Photo } from '@/components/Photo'
import { PlantTile } from '@/components/PlantTile'
import { Badge } from '@/components/ui/Badge'
import { Tap } from '@/components/ui/Tap'
import { Text } from '@/components/ui/Text'
import { usePhotoUri } from '@/hooks/usePhotos'
import { t } from '@/i18n'
import { routes } from '@/navigation/routes'
import { shadows } from '@/theme/tokens'
import { dotted } from '@/words/lists'
import { nextMilestoneText, stageName } from '@/words/milestones'

const PICTURE = 88

export const GardenCard = memo(function GardenCard({
  care,
}: {
  care: PlantCare
}) {
  const { plant, state } = care
  const { id, nickname, health } = plant
  const photoUri = usePhotoUri(plant)
  const isWeak = needsAttention(health)
  const about = dotted(state.species.name, plant.locationLabel)
  const outlook = dotted(
    isWeak && t('common:needsAttention'),
    nextMilestoneText(care),
  )

  return (
    <Tap
      role="button"
      label={[
        nickname,
        about,
        stageName(plant.stage),
        t('common:healthOf', { health }),
        outlook,
      ].join(', ')}
      onPress={() => router.push(routes.plant(id))}
      className="mb-3 flex-row items-center gap-3 rounded-card bg-card p-3 pr-4"
      style={shadows.card}
    >
      <Photo
        uri={photoUri}
        label={t('common:photoOf', { nickname })}
        style={{ width: PICTURE, height: PICTURE, borderRadius: 23 }}
        fallback={<PlantTile plant={plant} size={PICTURE} />}
      >
        <View className="absolute -right-1 -bottom-1 rounded-xl bg-card p-0.5">
          <PlantTile plant={plant} size={38} />
        </View>
      </Photo>
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="subheading" className="shrink">
            {nickname}
          </Text>
          <Badge text={stageName(plant.stage)} />
        </View>
        <Text variant="small" color="muted" numberOfLines={2}>
          {about}
        </Text>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <HealthBar key={id} health={health} />
          </View>
          <Text variant="smallStrong" color={healthHue(health)}>
            {health}
          </Text>
        </View>
        <Text variant="caption" color={isWeak ? 'danger' : 'muted'}>
          {outlook}
        </Text>
      </View>
    </Tap>
  )
})
