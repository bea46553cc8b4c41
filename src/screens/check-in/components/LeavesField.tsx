import { View } from 'react-native'
import { leafTrouble } from '@/care/chores'
import { LEAF_CONDITIONS } from '@/care/vocabulary'
import { Chip } from '@/components/ui/Chip'
import { Field } from '@/components/ui/Field'
import { Notice } from '@/components/ui/Notice'
import { t } from '@/i18n'
import { leafAdvice } from '@/words/advice'
import type { FieldProps } from '../useCheckInForm'

export function LeavesField({ care, draft, change }: FieldProps) {
  const trouble = leafTrouble(draft)
  const advice =
    trouble && draft.soil && leafAdvice(care.state.species, trouble, draft.soil)
  return (
    <Field label={t('checkIn:leaves')} hint={t('checkIn:leavesHint')}>
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {LEAF_CONDITIONS.map((leaf) => (
          <Chip
            key={leaf}
            label={t(`checkIn:leaf.${leaf}`)}
            checked={draft.leaf === leaf}
            onPress={() => change({ leaf: draft.leaf === leaf ? null : leaf })}
          />
        ))}
      </View>
      {advice && (
        <Notice
          isAlert
          icon="lightbulb"
          hue="warning"
          title={advice.cause}
          body={advice.step}
        />
      )}
    </Field>
  )
}
