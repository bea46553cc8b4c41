import { View } from 'react-native'
import { CARE_ACTIONS, type CareAction } from '@/care/vocabulary'
import { TASK_EMBLEMS } from '@/components/emblems'
import { Chip } from '@/components/ui/Chip'
import { Field } from '@/components/ui/Field'
import type { IconName } from '@/components/ui/Icon'
import { Notice } from '@/components/ui/Notice'
import { t } from '@/i18n'
import { wateringCaution } from '@/words/advice'
import type { FieldProps } from '../useCheckInForm'

const ICONS: Record<CareAction, IconName> = {
  watered: TASK_EMBLEMS.water.icon,
  misted: TASK_EMBLEMS.mist.icon,
  rotated: TASK_EMBLEMS.rotate.icon,
  fed: TASK_EMBLEMS.feed.icon,
  pruned: 'content-cut',
  repotted: 'yard',
  wiped: TASK_EMBLEMS.wipe.icon,
}

export function ActionsField({
  care,
  draft: { soil, actions },
  change,
}: FieldProps) {
  const caution = soil && wateringCaution(care.state.species, { soil, actions })

  function toggle(action: CareAction) {
    const others = actions.filter((other) => other !== action)
    change({ actions: actions.includes(action) ? others : [...others, action] })
  }

  return (
    <Field label={t('checkIn:actions')}>
      <View className="flex-row flex-wrap gap-2">
        {CARE_ACTIONS.map((action) => (
          <Chip
            key={action}
            role="checkbox"
            icon={ICONS[action]}
            label={t(`checkIn:action.${action}`)}
            checked={actions.includes(action)}
            onPress={() => toggle(action)}
          />
        ))}
      </View>
      {caution && (
        <Notice
          isAlert
          icon={soil === 'wet' ? 'warning' : 'info'}
          hue={soil === 'wet' ? 'danger' : 'warning'}
          title={caution.cause}
          body={caution.step}
        />
      )}
    </Field>
  )
}
