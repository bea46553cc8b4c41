import type { ErrorBoundaryProps } from 'expo-router'
import { EmptyPage } from '@/components/EmptyScene'
import { Button } from '@/components/ui/Button'
import { t } from '@/i18n'

/** Stands in for the whole app after a render error. Trying again reopens it. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <EmptyPage
      speciesId="peace-lily"
      stage="leafing"
      title={t('problems:crash.title')}
      body={t('problems:crash.body')}
    >
      <Button title={t('common:tryAgain')} onPress={retry} />
    </EmptyPage>
  )
}
