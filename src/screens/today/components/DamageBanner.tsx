import { useState } from 'react'
import { Button } from '@/components/ui/Button'
import { ConfirmDialog } from '@/components/ui/Dialog'
import { Notice } from '@/components/ui/Notice'
import { attempt } from '@/hooks/attempt'
import { useActions, useGarden } from '@/hooks/useGarden'
import { t } from '@/i18n'
import { KEYS } from '@/storage/keys'
import { type Damage, isDamaged } from '@/storage/stored-garden'
import { listed, sentences } from '@/words/lists'

function damageText({ plants, keys }: Damage) {
  const names = listed(
    plants.map(({ nickname }) => nickname ?? t('problems:damage.unnamed')),
  )
  return sentences(
    plants.length > 0 && t('problems:damage.plants', { names }),
    keys.includes(KEYS.milestones) && t('problems:damage.milestones'),
    keys.includes(KEYS.settings) && t('problems:damage.settings'),
  )
}

export function DamageBanner() {
  const garden = useGarden()
  const { removeDamaged } = useActions()
  const [isReviewing, setReviewing] = useState(false)
  if (!isDamaged(garden)) return null

  function remove() {
    setReviewing(false)
    attempt(removeDamaged)
  }

  return (
    <>
      <Notice
        icon="error"
        hue="danger"
        title={t('problems:damage.title')}
        body={damageText(garden.damage)}
        action={
          <Button
            small
            variant="raised"
            title={t('problems:damage.review')}
            onPress={() => setReviewing(true)}
          />
        }
      />
      {isReviewing && (
        <ConfirmDialog
          icon="delete"
          title={t('problems:damage.confirmTitle')}
          body={t('problems:damage.confirmBody')}
          confirm={t('problems:damage.confirm')}
          cancel={t('problems:damage.keep')}
          onConfirm={remove}
          onCancel={() => setReviewing(false)}
        />
      )}
    </>
  )
}
