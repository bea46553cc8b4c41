import { Icon } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Row'
import { Tap } from '@/components/ui/Tap'
import { useEraseAll } from '@/hooks/useEraseAll'
import { t } from '@/i18n'

export function EraseRow() {
  const { ask, dialog } = useEraseAll()
  const title = t('settings:erase.action')
  return (
    <>
      <Tap role="button" label={title} onPress={ask}>
        <Row
          icon="delete"
          hue="danger"
          title={title}
          line={t('settings:erase.line')}
        >
          <Icon name="chevron-right" color="muted" size={24} />
        </Row>
      </Tap>
      {dialog}
    </>
  )
}
