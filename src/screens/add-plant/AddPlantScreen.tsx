import { useState } from 'react'
import { View } from 'react-native'
import type { Garden } from '@/care/garden'
import { roomProblem } from '@/care/problems'
import { EmptyPage } from '@/components/EmptyScene'
import { Header } from '@/components/Header'
import { Bar } from '@/components/ui/Bar'
import { useGarden } from '@/hooks/useGarden'
import { t } from '@/i18n'
import { problemText } from '@/words/problems'
import { DetailsStep } from './components/DetailsStep'
import { MatchStep } from './components/MatchStep'
import { MethodStep } from './components/MethodStep'
import { ScanStep } from './components/ScanStep'
import { SpeciesStep } from './components/SpeciesStep'
import { StageStep } from './components/StageStep'
import { type StepProps, useAddPlant } from './useAddPlant'

const STEP_NUMBERS = {
  method: 1,
  scan: 2,
  species: 2,
  match: 3,
  stage: 3,
  details: 4,
}

function CurrentStep({ flow, garden }: StepProps & { garden: Garden }) {
  const { step } = flow
  if (step.name === 'method') return <MethodStep flow={flow} />
  if (step.name === 'scan') return <ScanStep flow={flow} />
  if (step.name === 'species')
    return <SpeciesStep flow={flow} after={step.after} />

  const { speciesId, stage } = flow.draft
  if (!speciesId) return null
  if (step.name === 'stage' || !stage)
    return <StageStep flow={flow} speciesId={speciesId} />

  const chosen = { flow, speciesId, stage }
  if (step.name === 'match') return <MatchStep {...chosen} match={step.match} />
  return <DetailsStep {...chosen} garden={garden} />
}

export function AddPlantScreen() {
  const flow = useAddPlant()
  // As it was on arrival: once saved, the new plant would clash with itself.
  const [garden] = useState(useGarden())

  const noRoom = problemText(roomProblem(garden))
  if (noRoom) {
    return (
      <View className="flex-1 bg-page">
        <Header title={t('plantForm:add')} onBack={flow.back} />
        <EmptyPage
          speciesId="spider-plant"
          stage="mature"
          title={t('plantForm:full')}
          body={noRoom}
        />
      </View>
    )
  }

  const step = STEP_NUMBERS[flow.step.name]
  const steps = STEP_NUMBERS.details
  return (
    <View className="flex-1 bg-page">
      <Header
        title={t('plantForm:add')}
        subtitle={t('plantForm:step', { step, steps })}
        onBack={flow.back}
      >
        <Bar label={t('plantForm:stepLabel')} percent={(100 * step) / steps} />
      </Header>
      <CurrentStep flow={flow} garden={garden} />
      {flow.leaveDialog}
    </View>
  )
}
