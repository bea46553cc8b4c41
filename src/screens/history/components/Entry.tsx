import { View } from 'react-native'
import type { Day } from '@/care/day'
import type { Step } from '@/care/replay'
import type { StoryEvent } from '@/care/story'
import { checkInEmblem, TASK_EMBLEMS } from '@/components/emblems'
import { Badge } from '@/components/ui/Badge'
import { IconButton } from '@/components/ui/Button'
import type { Emblem } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { t } from '@/i18n'
import { shadows } from '@/theme/tokens'
import { growthChange, healthChange } from '@/words/changes'
import { dayLabel } from '@/words/dates'
import { entryText } from '../entry-words'
import { OnRail } from './OnRail'

function emblemOf(event: Step['event']): Emblem {
  switch (event.kind) {
    case 'checkIn':
      return checkInEmblem(event)
    case 'mark':
      return TASK_EMBLEMS[event.type]
    case 'missed':
      return { icon: 'hourglass-bottom', hue: 'danger' }
    default:
      return { icon: 'edit', hue: 'mist' }
  }
}

function Effects({ step: { event, before, after } }: { step: Step }) {
  if (event.kind !== 'checkIn' && event.kind !== 'missed') return null
  const growth = growthChange(before, after)
  return (
    <View className="flex-row flex-wrap gap-x-3">
      <Text
        variant="caption"
        color={after.health < before.health ? 'danger' : 'primary'}
      >
        {healthChange(before, after)}
      </Text>
      {growth && (
        <Text variant="caption" color="muted">
          {growth}
        </Text>
      )}
    </View>
  )
}

interface Props {
  step: Step
  isAhead: boolean
  today: Day
  onDelete(event: StoryEvent): void
}

export function Entry({ step, isAhead, today, onDelete }: Props) {
  const { event } = step
  const entry = entryText(event, today)
  const canDelete =
    event.kind !== 'missed' && (event.kind === 'checkIn' || isAhead)

  return (
    <OnRail emblem={emblemOf(event)}>
      <View className="rounded-row bg-card px-4 py-3" style={shadows.card}>
        <View accessible className="items-start gap-1.5">
          <Text className={canDelete ? 'pr-7' : 'pr-0'}>{entry}</Text>
          {event.kind === 'checkIn' && event.note && (
            <View className="self-stretch rounded-xl bg-fill px-3 py-2">
              <Text variant="small">{event.note}</Text>
            </View>
          )}
          {isAhead ? (
            <Badge hue="warning" text={t('history:notYet')} />
          ) : (
            <Effects step={step} />
          )}
        </View>
        {canDelete && (
          <View className="absolute top-0.5 right-0.5">
            <IconButton
              variant="quiet"
              icon="delete-outline"
              label={t('history:delete.label', {
                entry,
                day: dayLabel(event.localDay, today),
              })}
              onPress={() => onDelete(event)}
            />
          </View>
        )}
      </View>
    </OnRail>
  )
}
