import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { useNotificationPermission } from '@/hooks/useNotificationPermission'
import { t } from '@/i18n'

const EMBLEMS = {
  denied: { icon: 'notifications-off', hue: 'warning' },
  unasked: { icon: 'notifications', hue: 'water' },
} as const

export function ReminderBanner({ hasPlants }: { hasPlants: boolean }) {
  const { status, turnOn } = useNotificationPermission()
  if (!status || status === 'granted') return null
  if (status === 'unasked' && !hasPlants) return null
  return (
    <Notice
      {...EMBLEMS[status]}
      title={t(`today:reminders.${status}.title`)}
      body={t(`today:reminders.${status}.body`)}
      action={
        <Button
          small
          variant="raised"
          title={t('today:reminders.action')}
          label={t('today:reminders.label')}
          onPress={turnOn}
        />
      }
    />
  )
}
