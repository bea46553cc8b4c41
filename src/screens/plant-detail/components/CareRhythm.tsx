import { View } from 'react-native'
import { comingTasks, feedOnHold } from '@/care/outlook'
import type { PlantCare } from '@/care/plant-care'
import { waterInterval } from '@/care/soil'
import { todosOf } from '@/care/todos'
import { TASK_EMBLEMS } from '@/components/emblems'
import { Badge } from '@/components/ui/Badge'
import { Row } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { t } from '@/i18n'
import { dayInWords, dayLabel } from '@/words/dates'
import { dotted } from '@/words/lists'
import { RhythmOffer } from './RhythmOffer'
import { Section } from './Section'

export function CareRhythm({ care }: { care: PlantCare }) {
  const { plant, state, today } = care
  const hold = feedOnHold(care)
  const lastWatered = plant.lastWateredAt
    ? t('plant:lastWatered', { day: dayInWords(plant.lastWateredAt, today) })
    : t('plant:neverWatered')

  return (
    <Section title={t('plant:care')}>
      <Row
        icon="event-repeat"
        hue="water"
        title={t('plant:every', { days: waterInterval(state) })}
        line={dotted(
          state.waterEveryDays !== null && t('plant:ownRhythm'),
          lastWatered,
        )}
      />
      <RhythmOffer care={care} />
      <View className="h-px bg-line" />
      {todosOf(care).map(({ type }) => (
        <Row key={type} {...TASK_EMBLEMS[type]} title={t(`tasks:name.${type}`)}>
          <Badge text={t('plant:dueToday')} />
        </Row>
      ))}
      {comingTasks(care).map(({ type, dueDay }) => (
        <Row key={type} {...TASK_EMBLEMS[type]} title={t(`tasks:name.${type}`)}>
          <Text variant="label" color="muted">
            {dayLabel(dueDay, today)}
          </Text>
        </Row>
      ))}
      {hold && (
        <Row
          {...TASK_EMBLEMS.feed}
          title={t('tasks:feedOnHold')}
          line={t(`tasks:feedHold.${hold}`)}
        />
      )}
    </Section>
  )
}
