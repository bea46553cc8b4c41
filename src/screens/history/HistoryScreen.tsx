import { router } from 'expo-router'
import { useMemo, useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { PlantCare } from '@/care/plant-care'
import { stepsOf } from '@/care/replay'
import type { StoryEvent } from '@/care/story'
import { Header } from '@/components/Header'
import { RowList } from '@/components/ui/RowList'
import { Text } from '@/components/ui/Text'
import { t } from '@/i18n'
import { withPlant } from '@/navigation/withPlant'
import { dayLabel } from '@/words/dates'
import { DeleteEntry } from './components/DeleteEntry'
import { Entry } from './components/Entry'
import { HealthChart } from './components/HealthChart'
import { Landmark } from './components/Landmark'
import { NoCheckIns } from './components/NoCheckIns'
import { type HistoryRow, historyRows } from './history-rows'

function History({ care }: { care: PlantCare }) {
  const { bottom } = useSafeAreaInsets()
  const steps = useMemo(() => stepsOf(care.story, care.today), [care])
  const rows = useMemo(() => historyRows(care, steps), [care, steps])
  const [deleting, setDeleting] = useState<StoryEvent | null>(null)

  function draw(row: HistoryRow) {
    switch (row.kind) {
      case 'day':
        return (
          <Text role="heading" variant="subheading" className="px-1 pt-4 pb-3">
            {dayLabel(row.day, care.today)}
          </Text>
        )
      case 'entry':
        return (
          <Entry
            step={row.step}
            isAhead={row.isAhead}
            today={care.today}
            onDelete={setDeleting}
          />
        )
      case 'landmark':
        return <Landmark row={row} nickname={care.plant.nickname} />
    }
  }

  return (
    <View className="flex-1 bg-page">
      <Header
        title={t('history:title')}
        subtitle={care.plant.nickname}
        onBack={router.back}
      />
      <RowList
        data={rows}
        renderItem={({ item }) => draw(item)}
        contentContainerStyle={{
          paddingHorizontal: 20,
          paddingBottom: bottom + 24,
        }}
        ListHeaderComponent={<HealthChart care={care} steps={steps} />}
        ListFooterComponent={
          care.story.checkIns.length === 0 ? (
            <NoCheckIns plant={care.plant} />
          ) : null
        }
      />
      {deleting && (
        <DeleteEntry
          care={care}
          event={deleting}
          onClose={() => setDeleting(null)}
        />
      )}
    </View>
  )
}

export const HistoryScreen = withPlant(History)
