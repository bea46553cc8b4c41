import { useLocalSearchParams } from 'expo-router'
import type { ComponentType } from 'react'
import type { PlantCare } from '@/care/plant-care'
import { useGardenCare } from '@/hooks/useGarden'
import { DeadEnd } from './DeadEnd'

/** Gives a screen the plant in its address, or a way back if that is gone. */
export function withPlant(Screen: ComponentType<{ care: PlantCare }>) {
  return function PlantRoute() {
    const { plantId } = useLocalSearchParams<{ plantId: string }>()
    const care = useGardenCare().find(({ plant }) => plant.id === plantId)
    return care ? (
      <Screen key={plantId} care={care} />
    ) : (
      <DeadEnd reason="plantGone" />
    )
  }
}
