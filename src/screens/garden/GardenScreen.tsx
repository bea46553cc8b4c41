import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { isSameLocation, locationsIn } from '@/care/locations'
import { compareNames } from '@/care/text'
import { AddFirstPlant } from '@/components/AddFirstPlant'
import { useGarden, useGardenCare } from '@/hooks/useGarden'
import { t } from '@/i18n'
import { TabPage } from '@/navigation/TabPage'
import { useTabPadding } from '@/navigation/tab-space'
import { GardenCard } from './components/GardenCard'
import { GardenHeader } from './components/GardenHeader'

export function GardenScreen() {
  const plants = useGardenCare()
  const locations = locationsIn(useGarden())
  const [picked, setPicked] = useState<string | null>(null)

  const filters = locations.length > 1 ? locations : []
  // The picked location may have lost its last plant since.
  const filter = filters.find((label) => isSameLocation(label, picked)) ?? null
  const shown = plants
    .filter(
      ({ plant }) => !filter || isSameLocation(plant.locationLabel, filter),
    )
    .sort((a, b) => compareNames(a.plant.nickname, b.plant.nickname))

  return (
    <TabPage>
      <FlashList
        data={shown}
        renderItem={({ item }) => <GardenCard care={item} />}
        keyExtractor={({ plant }) => plant.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={useTabPadding()}
        ListHeaderComponent={
          <GardenHeader
            count={plants.length}
            filters={filters}
            filter={filter}
            onFilter={setPicked}
          />
        }
        ListEmptyComponent={
          <AddFirstPlant
            speciesId="pothos"
            stage="sprouting"
            title={t('garden:empty.title')}
            body={t('garden:empty.body')}
          />
        }
      />
    </TabPage>
  )
}
