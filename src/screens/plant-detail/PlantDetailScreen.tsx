import { useIsFocused } from 'expo-router'
import { useState } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { PlantCare } from '@/care/plant-care'
import { usePlantWords } from '@/hooks/usePlantWords'
import { useSky } from '@/hooks/useSky'
import { withPlant } from '@/navigation/withPlant'
import { ActionBar } from './components/ActionBar'
import { Brief } from './components/Brief'
import { CareRhythm } from './components/CareRhythm'
import { PlantTitle } from './components/PlantTitle'
import { PANEL_OVERLAP, SceneHero } from './components/SceneHero'
import { SpeciesFacts } from './components/SpeciesFacts'
import { TopBar } from './components/TopBar'
import { Vitals } from './components/Vitals'

const SCENE_SHARE = 0.45

function PlantDetail({ care }: { care: PlantCare }) {
  const sky = useSky()
  const words = usePlantWords(care)
  const isFocused = useIsFocused()
  const { top } = useSafeAreaInsets()
  const sceneHeight = Math.round(useWindowDimensions().height * SCENE_SHARE)
  const [isScrolledPast, setScrolledPast] = useState(false)

  return (
    <View className="flex-1 bg-page">
      <TopBar
        nickname={care.plant.nickname}
        sky={sky}
        isOverScene={!isScrolledPast}
      />
      <ScrollView
        bounces={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setScrolledPast(
            nativeEvent.contentOffset.y > sceneHeight - PANEL_OVERLAP * 2,
          )
        }
      >
        <SceneHero
          care={care}
          sky={sky}
          voice={words.voice}
          height={top + sceneHeight}
          moving={isFocused && !isScrolledPast}
        />
        <View
          className="gap-6 rounded-t-panel bg-page px-5 py-6"
          style={{ marginTop: -PANEL_OVERLAP }}
        >
          <View className="gap-4">
            <PlantTitle care={care} />
            <Vitals care={care} />
          </View>
          <CareRhythm care={care} />
          <Brief text={words.brief} isByModel={words.isBriefByModel} />
          <SpeciesFacts species={care.state.species} />
        </View>
      </ScrollView>
      <ActionBar plantId={care.plant.id} />
    </View>
  )
}

export const PlantDetailScreen = withPlant(PlantDetail)
