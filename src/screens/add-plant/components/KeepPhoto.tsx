import { Card } from '@/components/ui/Card'
import { SwitchRow } from '@/components/ui/SwitchRow'
import { t } from '@/i18n'
import type { StepProps } from '../useAddPlant'

export function KeepPhoto({ flow }: StepProps) {
  return (
    <Card className="p-4">
      <SwitchRow
        icon="photo"
        hue="primary"
        title={t('plantForm:scan.keep')}
        line={t('plantForm:scan.keepLine')}
        value={flow.draft.keepsPhoto}
        onChange={(keepsPhoto) => flow.change({ keepsPhoto })}
      />
    </Card>
  )
}
