import { LinearGradient } from 'expo-linear-gradient'
import { router } from 'expo-router'
import { useLayoutEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import type { PlantCare } from '@/care/plant-care'
import type { Soil } from '@/care/vocabulary'
import { PlantTile } from '@/components/PlantTile'
import { FadeIn } from '@/components/ui/FadeIn'
import { Tap } from '@/components/ui/Tap'
import { Text } from '@/components/ui/Text'
import { t } from '@/i18n'
import { routes } from '@/navigation/routes'
import { useColors } from '@/theme/useColors'
import { useQuickCare } from '../useQuickCare'
import { SoilAnswers } from './SoilAnswers'

/** A tap this soon after the plant changed was meant for the one before. */
const SETTLE_MS = 500

function useHasSettled(plantId: string) {
  const shown = useRef({ plantId, sinceMs: 0 })
  useLayoutEffect(() => {
    if (shown.current.plantId !== plantId)
      shown.current = { plantId, sinceMs: Date.now() }
  }, [plantId])
  return () => Math.abs(Date.now() - shown.current.sinceMs) >= SETTLE_MS
}

function NextPlant({ care, count }: { care: PlantCare; count: number }) {
  const { plant } = care
  const colors = useColors()
  const quickCare = useQuickCare(care)
  const hasSettled = useHasSettled(plant.id)
  const feel = t(`species:${plant.speciesId}.feel`)

  function answer(soil: Soil) {
    if (hasSettled()) quickCare.answer(soil)
  }

  return (
    <View className="gap-3 overflow-hidden rounded-card border border-primary-tint p-3">
      <LinearGradient
        colors={[colors['primary-tint'], colors.fill]}
        locations={[0.3, 1]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <FadeIn key={plant.id}>
        <Tap
          role="button"
          label={t('today:hero.label', { nickname: plant.nickname })}
          hint={feel}
          onPress={() => router.push(routes.plant(plant.id))}
          className="flex-row items-center gap-3"
        >
          <PlantTile plant={plant} size={96} />
          <View className="flex-1">
            <Text variant="caps" color="primary">
              {count > 1
                ? t('today:hero.more', { count })
                : t('today:hero.lead')}
            </Text>
            <Text variant="title" numberOfLines={2}>
              {plant.nickname}
            </Text>
            {plant.locationLabel && (
              <Text variant="smallStrong" numberOfLines={1}>
                {plant.locationLabel}
              </Text>
            )}
            <Text variant="small">{feel}</Text>
          </View>
        </Tap>
      </FadeIn>
      <SoilAnswers nickname={plant.nickname} onAnswer={answer} />
    </View>
  )
}

/** The next plant whose soil is due. One tap saves and brings the one after. */
export function SoilHero({ round }: { round: PlantCare[] }) {
  const [care] = round
  return care && <NextPlant care={care} count={round.length} />
}
