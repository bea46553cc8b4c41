import { router } from 'expo-router'
import { useState } from 'react'
import type { Plant } from '@/care/plant-care'
import { showNote } from '@/components/Toast'
import { Button } from '@/components/ui/Button'
import { ConfirmDialog } from '@/components/ui/Dialog'
import { attempt } from '@/hooks/attempt'
import { useActions } from '@/hooks/useGarden'
import { t } from '@/i18n'
import { routes } from '@/navigation/routes'

interface Props {
  plant: Plant
  /** Lets the form drop its unsaved changes, so that it can be left. */
  onConfirm(): void
}

export function DeletePlant({ plant: { id, nickname }, onConfirm }: Props) {
  const { deletePlant } = useActions()
  const [isAsking, setAsking] = useState(false)

  async function remove() {
    setAsking(false)
    onConfirm()
    await deletePlant(id)
    router.dismissTo(routes.garden)
    showNote('done', t('plantForm:delete.done', { nickname }))
  }

  return (
    <>
      <Button
        variant="danger"
        icon="delete"
        title={t('plantForm:delete.action')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          icon="delete"
          title={t('plantForm:delete.title', { nickname })}
          body={t('plantForm:delete.body')}
          confirm={t('plantForm:delete.confirm')}
          cancel={t('common:cancel')}
          onConfirm={() => attempt(remove)}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  )
}
