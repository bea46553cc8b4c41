import { router } from 'expo-router'
import { EmptyPage } from '@/components/EmptyScene'
import { Button } from '@/components/ui/Button'
import { t } from '@/i18n'
import { routes } from './routes'

/** Where a link ends up when it leads nowhere. */
export function DeadEnd({
  reason = 'notFound',
}: {
  reason?: 'notFound' | 'plantGone'
}) {
  return (
    <EmptyPage
      speciesId="spider-plant"
      stage="sprouting"
      title={t(`common:${reason}.title`)}
      body={t(`common:${reason}.body`)}
    >
      <Button
        title={t('common:backToToday')}
        onPress={() => router.dismissTo(routes.today)}
      />
    </EmptyPage>
  )
}
