import { useState } from 'react'
import { showNote } from '@/components/Toast'
import { ConfirmDialog } from '@/components/ui/Dialog'
import { t } from '@/i18n'
import { useActions } from './useGarden'

/** "Delete all data", with its confirmation. */
export function useEraseAll() {
  const { deleteAllData } = useActions()
  const [isAsking, setAsking] = useState(false)

  function erase() {
    setAsking(false)
    deleteAllData().then(
      () => showNote('done', t('settings:erase.done')),
      () => showNote('error', t('problems:eraseFailed')),
    )
  }

  const dialog = isAsking && (
    <ConfirmDialog
      icon="delete-forever"
      title={t('settings:erase.title')}
      body={t('settings:erase.body')}
      confirm={t('settings:erase.confirm')}
      cancel={t('common:cancel')}
      onConfirm={erase}
      onCancel={() => setAsking(false)}
    />
  )
  return { ask: () => setAsking(true), dialog }
}
