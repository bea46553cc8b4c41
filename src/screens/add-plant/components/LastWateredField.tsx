import { useState } from 'react'
import { View } from 'react-native'
import { addDays, type Day, dateAt, momentOf } from '@/care/day'
import { futureProblem } from '@/care/problems'
import { Chip } from '@/components/ui/Chip'
import { DateTimeDialog } from '@/components/ui/DateTimeDialog'
import { Field } from '@/components/ui/Field'
import { useToday } from '@/hooks/useClock'
import { t } from '@/i18n'
import { dayLabel } from '@/words/dates'
import { problemText } from '@/words/problems'

interface Props {
  value: Day | null
  onChange(day: Day | null): void
}

export function LastWateredField({ value, onChange }: Props) {
  const today = useToday()
  const [isPicking, setPicking] = useState(false)
  const shortcuts = [null, today, addDays(today, -1)]
  const picked = shortcuts.includes(value) ? null : value

  function close(date?: Date) {
    setPicking(false)
    if (date) onChange(momentOf(date).day)
  }

  return (
    <Field
      label={t('plantForm:lastWatered')}
      error={problemText(futureProblem(value, today))}
    >
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {shortcuts.map((day) => (
          <Chip
            key={day}
            label={day ? dayLabel(day, today) : t('plantForm:notSure')}
            checked={day === value}
            onPress={() => onChange(day)}
          />
        ))}
        <Chip
          icon="event"
          label={picked ? dayLabel(picked, today) : t('plantForm:pickDate')}
          checked={picked !== null}
          onPress={() => setPicking(true)}
        />
      </View>
      {isPicking && (
        <DateTimeDialog
          mode="date"
          title={t('plantForm:lastWatered')}
          value={dateAt(value ?? today, '12:00')}
          maximumDate={dateAt(today, '23:59')}
          onClose={close}
        />
      )}
    </Field>
  )
}
