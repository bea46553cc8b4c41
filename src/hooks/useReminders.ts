import { router } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { showNote } from '@/components/Toast'
import { useGardenContext } from '@/contexts/GardenContext'
import { useServices } from '@/contexts/ServicesContext'
import { t } from '@/i18n'
import { routes } from '@/navigation/routes'
import { useTick } from './useClock'
import { useGarden } from './useGarden'
import { useNotificationPermission } from './useNotificationPermission'

/** Keeps the phone's reminders in step with the garden. Used once, at the root. */
export function useReminderSync() {
  const { syncReminders } = useGardenContext()
  const garden = useGarden()
  const { status, recheck } = useNotificationPermission()

  // A sync that fails is put right by the next, at most a minute later.
  const sync = () => syncReminders().catch(console.warn)

  // biome-ignore lint/correctness/useExhaustiveDependencies: these two are what a sync reads
  useEffect(() => {
    sync()
  }, [garden, status])

  useTick(() => {
    recheck()
    sync()
  })
}

/** Opens the check-in that a tapped reminder is for. Used once, at the root. */
export function useReminderTaps() {
  const { notifier } = useServices()
  const { stories } = useGarden()

  const open = useEffectEvent((plantId: string) => {
    if (stories.some(({ record }) => record.id === plantId)) {
      router.navigate(routes.checkIn(plantId))
    } else {
      router.dismissTo(routes.today)
      showNote('info', t('problems:plantGone'))
    }
  })
  useEffect(() => notifier.onTap((plantId) => open(plantId)), [notifier])
}
