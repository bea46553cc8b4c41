import { router } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import type { Garden } from '@/care/garden'
import type { SpeciesId, Stage } from '@/care/vocabulary'
import { catalog } from '@/catalog/catalog'
import { FormBody } from '@/components/FormBody'
import { NameFields } from '@/components/plant-form/NameFields'
import { Button } from '@/components/ui/Button'
import { Text } from '@/components/ui/Text'
import { useActions } from '@/hooks/useGarden'
import { t } from '@/i18n'
import { routes } from '@/navigation/routes'
import { MiniScene } from '@/scene/MiniScene'
import { dotted } from '@/words/lists'
import { stageName } from '@/words/milestones'
import type { StepProps } from '../useAddPlant'
import { KeepPhoto } from './KeepPhoto'
import { LastWateredField } from './LastWateredField'

interface Props extends StepProps {
  speciesId: SpeciesId
  stage: Stage
  garden: Garden
}

export function DetailsStep({ flow, speciesId, stage, garden }: Props) {
  const { addPlant } = useActions()
  const [hasTried, setTried] = useState(false)
  const { nickname, locationLabel, lastWateredAt, photo, keepsPhoto } =
    flow.draft

  function save() {
    setTried(true)
    const plant = { speciesId, stage, nickname, locationLabel, lastWateredAt }
    flow.submit(
      () => addPlant({ ...plant, photo: keepsPhoto ? photo : null }),
      (plantId) => router.replace(routes.plant(plantId)),
    )
  }

  return (
    <FormBody
      error={flow.error}
      button={<Button title={t('plantForm:save')} onPress={save} />}
    >
      <View className="flex-row items-center gap-4">
        <MiniScene speciesId={speciesId} stage={stage} size={88} />
        <View className="flex-1">
          <Text role="heading" variant="title">
            {t('plantForm:detailsTitle')}
          </Text>
          <Text color="muted">
            {dotted(catalog[speciesId].name, stageName(stage))}
          </Text>
        </View>
      </View>
      <NameFields
        nickname={nickname}
        locationLabel={locationLabel}
        garden={garden}
        mayBeEmpty={!hasTried}
        onChange={flow.change}
      />
      <LastWateredField
        value={lastWateredAt}
        onChange={(lastWateredAt) => flow.change({ lastWateredAt })}
      />
      {photo && <KeepPhoto flow={flow} />}
    </FormBody>
  )
}
