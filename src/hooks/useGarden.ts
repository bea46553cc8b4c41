import { queryOptions, useQuery, useSuspenseQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { gardenCare } from '@/care/garden'
import { GARDEN_KEY, useGardenContext } from '@/contexts/GardenContext'
import { useToday } from './useClock'

function useGardenQuery() {
  return queryOptions({
    queryKey: GARDEN_KEY,
    queryFn: useGardenContext().store.open,
    // The store already shares what did not change; comparing would walk it all.
    structuralSharing: false,
  })
}

/** For the root, which shows no screen until the garden has opened. */
export const useGardenOpening = () => useQuery(useGardenQuery())

export const useGarden = () => useSuspenseQuery(useGardenQuery()).data

export const useActions = () => useGardenContext().actions

/** Where every plant stands today. */
export function useGardenCare() {
  const garden = useGarden()
  const today = useToday()
  return useMemo(() => gardenCare(garden, today), [garden, today])
}
