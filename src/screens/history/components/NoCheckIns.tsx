import { router } from 'expo-router'
import type { Plant } from '@/care/plant-care'
import { EmptyScene } from '@/components/EmptyScene'
import { Button } from '@/components/ui/Button'
import { t } from '@/i18n'
import { routes } from '@/navigation/routes'

export function NoCheckIns({ plant }: { plant: Plant }) {
  return (
    <EmptyScene
      speciesId={plant.speciesId}
      stage={plant.stage}
      size={180}
      title={t('history:empty.title')}
      body={t('history:empty.body')}
    >
      <Button
        title={t('plant:checkIn')}
        onPress={() => router.push(routes.checkIn(plant.id))}
      />
    </EmptyScene>
  )
}
