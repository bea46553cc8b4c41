import { View } from 'react-native'
import type { Sky, SpeciesId, Stage } from '@/care/vocabulary'
import { LAYER_OF_STAGE, stageAfter, stagesUpTo } from './layers'
import { MiniScene } from './MiniScene'

interface Props {
  speciesId: SpeciesId
  stage: Stage
  stageProgress: number
  sky: Sky
  wateredToday: boolean
  needsAttention: boolean
  label: string
  moving: boolean
  width: number
  height: number
  insets: { top: number; bottom: number }
}

/** Whether what lies over the scene, like the status bar, must be light. */
export const wallIsDark = (sky: Sky) => !sky.isDaylight

export function GrowthScene({ speciesId, stage, label, width, height }: Props) {
  const next = stageAfter(stage)
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{
        width,
        height,
        backgroundColor: '#DCE6D0',
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <MiniScene speciesId={speciesId} stage={stage} size={200} />
      {stagesUpTo(stage).map((reached) => (
        <View key={reached} testID={`layer-${LAYER_OF_STAGE[reached]}`} />
      ))}
      {next && <View testID={`coming-${LAYER_OF_STAGE[next]}`} />}
    </View>
  )
}
