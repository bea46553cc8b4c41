import type { SpeciesId } from '@/care/vocabulary'
import { FormBody } from '@/components/FormBody'
import { StagePicker } from '@/components/plant-form/StagePicker'
import { Button } from '@/components/ui/Button'
import { t } from '@/i18n'
import type { StepProps } from '../useAddPlant'
import { StepTitle } from './StepTitle'

export function StageStep({
  flow,
  speciesId,
}: StepProps & { speciesId: SpeciesId }) {
  const { stage } = flow.draft
  return (
    <FormBody
      button={
        <Button
          title={t('common:next')}
          disabled={!stage}
          onPress={() => flow.goTo({ name: 'details' })}
        />
      }
    >
      <StepTitle>{t('plantForm:stageTitle')}</StepTitle>
      <StagePicker
        speciesId={speciesId}
        value={stage}
        onChange={(stage) => flow.change({ stage })}
      />
    </FormBody>
  )
}
