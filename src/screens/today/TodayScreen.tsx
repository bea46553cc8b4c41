import { useMemo, useState } from 'react'
import { View } from 'react-native'
import type { Day } from '@/care/day'
import { AddFirstPlant } from '@/components/AddFirstPlant'
import { RowList } from '@/components/ui/RowList'
import { useToday } from '@/hooks/useClock'
import { useGardenCare } from '@/hooks/useGarden'
import { useSky } from '@/hooks/useSky'
import { t } from '@/i18n'
import { TabPage } from '@/navigation/TabPage'
import { useTabPadding } from '@/navigation/tab-space'
import { DamageBanner } from './components/DamageBanner'
import { ReminderBanner } from './components/ReminderBanner'
import { SoilHero } from './components/SoilHero'
import { TodayHeader } from './components/TodayHeader'
import { TodayListRow } from './components/TodayListRow'
import { WeekStrip } from './components/WeekStrip'
import { planToday } from './today-plan'
import { comingRows, todayRows } from './today-rows'

export function TodayScreen() {
  const plants = useGardenCare()
  const today = useToday()
  const { isDaylight } = useSky()
  const [pickedDay, setPickedDay] = useState<Day | null>(null)

  const plan = useMemo(() => planToday(plants, today), [plants, today])
  const dayAhead = plan.week.find(({ day }) => day === pickedDay && day > today)
  const rows = dayAhead ? comingRows(dayAhead) : todayRows(plan)
  const hasPlants = plants.length > 0

  return (
    <TabPage>
      <RowList
        data={hasPlants ? rows : []}
        renderItem={({ item }) => <TodayListRow row={item} />}
        contentContainerStyle={useTabPadding()}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <TodayHeader today={today} isDaylight={isDaylight} plan={plan} />
            <DamageBanner />
            <ReminderBanner hasPlants={hasPlants} />
            <SoilHero round={plan.soilRound} />
            {hasPlants && (
              <WeekStrip
                week={plan.week}
                shownDay={dayAhead?.day ?? today}
                onPick={setPickedDay}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <AddFirstPlant
            speciesId="monstera"
            stage="mature"
            isDaylight={isDaylight}
            title={t('today:empty.title')}
            body={t('today:empty.body')}
          />
        }
      />
    </TabPage>
  )
}
