import { View } from 'react-native'
import type { Day } from '@/care/day'
import { Bar } from '@/components/ui/Bar'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { t } from '@/i18n'
import { fullDate } from '@/words/dates'
import type { TodayPlan } from '../today-plan'

interface Props {
  today: Day
  isDaylight: boolean
  plan: TodayPlan
}

export function TodayHeader({ today, isDaylight, plan }: Props) {
  const done = plan.done.length
  const total = done + plan.openCount
  return (
    <View className="gap-2 px-1 pb-1">
      <View>
        <Text role="heading" variant="display">
          {t('today:title')}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <View className="shrink flex-row items-center gap-1.5">
            <View
              accessible
              role="img"
              aria-label={t(isDaylight ? 'today:daytime' : 'today:night')}
            >
              <Icon
                name={isDaylight ? 'light-mode' : 'bedtime'}
                color={isDaylight ? 'warning' : 'violet'}
                size={16}
              />
            </View>
            <Text variant="label" color="muted" className="shrink">
              {fullDate(today)}
            </Text>
          </View>
          {total > 0 && (
            <Text variant="smallStrong">
              {t('today:progress', { done, total })}
            </Text>
          )}
        </View>
      </View>
      {total > 0 && (
        <Bar label={t('today:progressLabel')} percent={(100 * done) / total} />
      )}
    </View>
  )
}
