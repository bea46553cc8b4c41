import type { ScanMiss } from '@/actions/scan'
import { FormBody } from '@/components/FormBody'
import { SpeciesPicker } from '@/components/plant-form/SpeciesPicker'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { t } from '@/i18n'
import type { StepProps } from '../useAddPlant'
import { StepTitle } from './StepTitle'

export function SpeciesStep({ flow, after }: StepProps & { after?: ScanMiss }) {
  const { speciesId } = flow.draft
  return (
    <FormBody
      button={
        <Button
          title={t('common:next')}
          disabled={!speciesId}
          onPress={() => flow.goTo({ name: 'stage' })}
        />
      }
    >
      {after && (
        <Notice
          isAlert
          icon={after === 'failed' ? 'cloud-off' : 'help'}
          hue="warning"
          title={t(`plantForm:scan.${after}`)}
          body={t(`plantForm:scan.${after}Line`)}
        />
      )}
      <StepTitle>{t('plantForm:speciesTitle')}</StepTitle>
      <SpeciesPicker
        value={speciesId}
        onChange={(speciesId) => flow.change({ speciesId })}
      />
    </FormBody>
  )
}
