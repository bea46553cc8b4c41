import { ScrollView, View } from 'react-native'
import type { Day } from '@/care/day'
import { TASK_EMBLEMS } from '@/components/emblems'
import { Tap } from '@/components/ui/Tap'
import { Text } from '@/components/ui/Text'
import { t } from '@/i18n'
import { useColors } from '@/theme/useColors'
import { dayOfMonth, fullDate, weekday } from '@/words/dates'
import type { StripDay } from '../today-plan'

const MOST_DOTS = 3

interface Props {
  week: StripDay[]
  shownDay: Day
  onPick(day: Day): void
}

export function WeekStrip({ week, shownDay, onPick }: Props) {
  const colors = useColors()
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-5"
      contentContainerClassName="grow gap-1 px-5"
    >
      {week.map(({ day, plants }) => {
        const types = plants.flatMap((plant) => plant.types)
        const isShown = day === shownDay
        return (
          <Tap
            key={day}
            role="radio"
            label={t('today:week.day', {
              day: fullDate(day),
              count: types.length,
            })}
            checked={isShown}
            onPress={() => onPick(day)}
            className={`grow items-center rounded-full border-2 px-1 pt-2 pb-2.5 ${isShown ? 'border-primary bg-card' : 'border-fill bg-fill'}`}
          >
            <Text variant="caption" color={isShown ? 'primary' : 'muted'}>
              {weekday(day)}
            </Text>
            <Text variant="strong" color={isShown ? 'primary' : 'ink'}>
              {dayOfMonth(day)}
            </Text>
            <View className="mt-1 h-1.5 flex-row gap-0.5">
              {[...new Set(types)].slice(0, MOST_DOTS).map((type) => (
                <View
                  key={type}
                  className="h-1.5 w-1.5 rounded-full"
                  style={{ backgroundColor: colors[TASK_EMBLEMS[type].hue] }}
                />
              ))}
            </View>
          </Tap>
        )
      })}
    </ScrollView>
  )
}
