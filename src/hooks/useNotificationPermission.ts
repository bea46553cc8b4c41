import { useQuery } from '@tanstack/react-query'
import { useServices } from '@/contexts/ServicesContext'
import type { Permission } from '@/services/types'
import { attempt } from './attempt'
import { useActions, useGarden } from './useGarden'

type Status = 'granted' | 'unasked' | 'denied'

function statusOf(
  { granted, canAskAgain }: Permission,
  wasAsked: boolean,
): Status {
  if (granted) return 'granted'
  // Android reports a refusal before it has ever asked.
  return canAskAgain && !wasAsked ? 'unasked' : 'denied'
}

export function useNotificationPermission() {
  const { notifier, openSystemSettings } = useServices()
  const { settings } = useGarden()
  const { changeSettings } = useActions()
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifier.getPermission(),
  })

  return {
    /** Undefined until the phone has answered. */
    status: permission && statusOf(permission, settings.notificationsAsked),
    canAsk: permission?.canAskAgain,
    recheck: refetch,
    /** Asks, or opens the system's settings when only they can allow it. */
    turnOn: () =>
      attempt(async () => {
        if (!permission?.canAskAgain) return openSystemSettings()
        await notifier.askPermission()
        await refetch()
        await changeSettings({ notificationsAsked: true })
      }),
  }
}
