import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { createContext, type ReactNode, use, useState } from 'react'
import { createGardenActions } from '@/actions/garden-actions'
import { createReminderSync } from '@/actions/reminders'
import { createWeatherActions } from '@/actions/weather'
import type { Services } from '@/services/types'
import { createGardenStore } from '@/storage/garden-store'
import { useServices } from './ServicesContext'

export const GARDEN_KEY = ['garden']

function connect(services: Services) {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Every query reads the phone itself, and changes only when told to.
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
      },
    },
  })
  const store = createGardenStore(services, (garden) =>
    queryClient.setQueryData(GARDEN_KEY, garden),
  )
  const actions = createGardenActions(services, store)
  return {
    queryClient,
    store,
    actions,
    weather: createWeatherActions(services, store, actions),
    syncReminders: createReminderSync(services, store),
  }
}

const GardenContext = createContext<ReturnType<typeof connect> | null>(null)

/** Builds the store and its actions, once, on the services handed in. */
export function GardenProvider({ children }: { children: ReactNode }) {
  const services = useServices()
  const [connection] = useState(() => connect(services))
  return (
    <GardenContext value={connection}>
      <QueryClientProvider client={connection.queryClient}>
        {children}
      </QueryClientProvider>
    </GardenContext>
  )
}

export function useGardenContext() {
  const connection = use(GardenContext)
  if (!connection) throw new Error('There is no GardenProvider above this')
  return connection
}
