import { useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { needsAttention } from '@/care/health'
import type { PlantCare } from '@/care/plant-care'
import type { Sky } from '@/care/vocabulary'
import { Text } from '@/components/ui/Text'
import { t } from '@/i18n'
import { GrowthScene } from '@/scene/GrowthScene'
import { shadows } from '@/theme/tokens'
import { sentences } from '@/words/lists'
import { stageName } from '@/words/milestones'

export const PANEL_OVERLAP = 40
/** Room for two lines of speech. A taller bubble makes the scene taller. */
const BUBBLE_ROOM = 60

interface Props {
  care: PlantCare
  sky: Sky
  voice: string
  height: number
  moving: boolean
}

export function SceneHero({ care, sky, voice, height, moving }: Props) {
  const { width } = useWindowDimensions()
  const top = useSafeAreaInsets().top + 12
  const [extra, setExtra] = useState(0)

  const { nickname, speciesId, stage, stageProgress, health, lastWateredAt } =
    care.plant
  const wateredToday = lastWateredAt === care.today
  const label = sentences(
    t('plant:scene', {
      nickname,
      species: care.state.species.name,
      stage: stageName(stage),
      weather: t(`plant:weather.${sky.condition}`),
      light: t(sky.isDaylight ? 'plant:light.day' : 'plant:light.night'),
    }),
    wateredToday && t('plant:sceneWatered'),
    needsAttention(health) && t('plant:sceneWeak'),
  )

  return (
    <View>
      <GrowthScene
        speciesId={speciesId}
        stage={stage}
        stageProgress={stageProgress}
        sky={sky}
        wateredToday={wateredToday}
        needsAttention={needsAttention(health)}
        label={label}
        moving={moving}
        width={width}
        height={height + extra + PANEL_OVERLAP}
        insets={{ top: top + BUBBLE_ROOM + extra + 8, bottom: PANEL_OVERLAP }}
      />
      <View
        className="absolute right-5 left-[76px] items-start"
        style={{ top }}
      >
        <View
          accessible
          aria-label={t('plant:says', { nickname, line: voice })}
          className="min-h-11 min-w-40 justify-center rounded-row bg-card px-4 py-2.5"
          style={shadows.card}
          onLayout={({ nativeEvent }) =>
            setExtra(
              Math.max(0, Math.ceil(nativeEvent.layout.height) - BUBBLE_ROOM),
            )
          }
        >
          <View
            className="absolute -bottom-1.5 left-28 h-3.5 w-3.5 rounded-sm bg-card"
            style={{ transform: [{ rotate: '45deg' }] }}
          />
          <Text variant="label">{voice}</Text>
        </View>
      </View>
    </View>
  )
}
