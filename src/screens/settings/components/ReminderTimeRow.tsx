import { useState } from 'react'
import { View } from 'react-native'
import { dateAt, momentOf } from '@/care/day'
import { DateTimeDialog } from '@/components/ui/DateTimeDialog'
import { Row } from '@/components/ui/Row'
import { Tap } from '@/components/ui/Tap'
import { Text } from '@/components/ui/Text'
import { useToday } from '@/hooks/useClock'
import { useSettings } from '@/hooks/useSettings'
import { t } from '@/i18n'
import { timeLabel } from '@/words/dates'

export function ReminderTimeRow() {
  const today = useToday()
  const [{ reminderTime }, change] = useSettings()
  const [isPicking, setPicking] = useState(false)
  const time = timeLabel(reminderTime)

  function close(picked?: Date) {
    setPicking(false)
    if (picked) change({ reminderTime: momentOf(picked).time })
  }

  return (
    <>
      <Tap
        role="button"
        label={t('settings:timeLabel', { time })}
        onPress={() => setPicking(true)}
      >
        <Row
          icon="schedule"
          hue="water"
          title={t('settings:time')}
          line={t('settings:timeLine')}
        >
          <View className="rounded-full bg-fill px-3.5 py-3">
            <Text variant="smallStrong">{time}</Text>
          </View>
        </Row>
      </Tap>
      {isPicking && (
        <DateTimeDialog
          mode="time"
          title={t('settings:time')}
          value={dateAt(today, reminderTime)}
          onClose={close}
        />
      )}
    </>
  )
}
