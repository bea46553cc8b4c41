import { EmptyPage } from '@/components/EmptyScene'
import { Button } from '@/components/ui/Button'
import { useEraseAll } from '@/hooks/useEraseAll'
import { t } from '@/i18n'
import { CannotOpen } from '@/storage/stored-garden'

export function CannotOpenScreen({
  error,
  onRetry,
}: {
  error: Error
  onRetry(): void
}) {
  const erase = useEraseAll()
  const reason = error instanceof CannotOpen ? error.reason : 'unreadable'
  return (
    <EmptyPage
      speciesId="zz-plant"
      stage="leafing"
      isDaylight={false}
      title={t('problems:cannotOpen.title')}
      body={t(`problems:cannotOpen.${reason}`)}
    >
      <Button title={t('common:tryAgain')} onPress={onRetry} />
      {reason === 'damaged' && (
        <Button
          variant="quiet"
          title={t('settings:erase.action')}
          onPress={erase.ask}
        />
      )}
      {erase.dialog}
    </EmptyPage>
  )
}
