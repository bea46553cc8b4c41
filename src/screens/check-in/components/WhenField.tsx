import { addDays, daysBetween } from '@/care/day'
import { checkInDayProblem, earliestCheckInDay } from '@/care/problems'
import { Chip, ChipStrip } from '@/components/ui/Chip'
import { Field } from '@/components/ui/Field'
import { t } from '@/i18n'
import { dayLabel, weekday } from '@/words/dates'
import { problemText } from '@/words/problems'
import type { FieldProps } from '../useCheckInForm'

export function WhenField({ care, draft, change }: FieldProps) {
  const { today } = care
  const length = daysBetween(earliestCheckInDay(care), today) + 1
  const days = Array.from({ length }, (_, ago) => addDays(today, -ago))
  const chosen = draft.localDay ?? today
  if (days.length === 1) return null

  return (
    <Field
      label={t('checkIn:when')}
      error={problemText(checkInDayProblem(chosen, care))}
    >
      <ChipStrip>
        {days.map((day, ago) => (
          <Chip
            key={day}
            label={
              ago > 1
                ? `${weekday(day)} ${dayLabel(day, today)}`
                : dayLabel(day, today)
            }
            checked={day === chosen}
            // Today is left undated, so that it is still today after midnight.
            onPress={() => change({ localDay: ago > 0 ? day : undefined })}
          />
        ))}
      </ChipStrip>
    </Field>
  )
}
