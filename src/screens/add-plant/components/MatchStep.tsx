import { View } from 'react-native'
import type { Match } from '@/actions/scan'
import type { SpeciesId, Stage } from '@/care/vocabulary'
import { catalog } from '@/catalog/catalog'
import { FormBody } from '@/components/FormBody'
import { jpegUri, Photo } from '@/components/Photo'
import { SpeciesAndStage } from '@/components/plant-form/SpeciesAndStage'
import { Badge } from '@/components/ui/Badge'
import { Button } from '@/components/ui/Button'
import { t } from '@/i18n'
import type { StepProps } from '../useAddPlant'
import { KeepPhoto } from './KeepPhoto'

interface Props extends StepProps {
  /** What the service said. The owner may since have chosen otherwise. */
  match: Match
  speciesId: SpeciesId
  stage: Stage
}

export function MatchStep({ flow, match, ...choice }: Props) {
  const { photo } = flow.draft
  return (
    <FormBody
      button={
        <Button
          title={t('common:next')}
          onPress={() => flow.goTo({ name: 'details' })}
        />
      }
    >
      <Photo
        uri={photo && jpegUri(photo)}
        label={t('plantForm:scan.photo')}
        style={{ aspectRatio: 5 / 4, borderRadius: 32 }}
      >
        <View className="absolute inset-x-4 top-4 items-end">
          <Badge
            text={t('plantForm:scan.match', {
              species: catalog[match.speciesId].name,
              percent: Math.round(match.confidence * 100),
            })}
          />
        </View>
      </Photo>
      <View className="gap-3">
        <SpeciesAndStage {...choice} onChange={flow.change} />
        <KeepPhoto flow={flow} />
      </View>
    </FormBody>
  )
}
