import { Badge } from '@/components/ui/Badge'
import { Button } from '@/components/ui/Button'
import { Row } from '@/components/ui/Row'
import { useNotificationPermission } from '@/hooks/useNotificationPermission'
import { t } from '@/i18n'

export function NotificationsRow() {
  const { status, canAsk, turnOn } = useNotificationPermission()
  if (!status) return null
  return (
    <Row
      icon={status === 'denied' ? 'notifications-off' : 'notifications'}
      hue="warning"
      title={t('settings:notifications.title')}
      line={t(`settings:notifications.${status}`)}
    >
      {status === 'granted' ? (
        <Badge text={t('settings:notifications.on')} />
      ) : (
        <Button
          small
          variant="tinted"
          title={t(
            canAsk
              ? 'settings:notifications.ask'
              : 'settings:notifications.open',
          )}
          onPress={turnOn}
        />
      )}
    </Row>
  )
}
