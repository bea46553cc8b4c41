import { View } from 'react-native'
import { isChore } from '@/care/chores'
import type { PlantCare } from '@/care/plant-care'
import { isWatering } from '@/care/soil'
import type { Deed } from '@/care/todos'
import { checkInEmblem, TASK_EMBLEMS } from '@/components/emblems'
import { Button } from '@/components/ui/Button'
import { Row } from '@/components/ui/Row'
import { t } from '@/i18n'
import { useQuickCare } from '../useQuickCare'

function describe({ event }: Deed, nickname: string) {
  if (event.kind === 'checkIn') {
    return {
      ...checkInEmblem(event),
      title: t(`today:did.${isWatering(event) ? 'watered' : 'checked'}`, {
        nickname,
      }),
      line: t(`today:soilWas.${event.soil}`),
    }
  }
  const { type, status } = event
  if (status === 'done' && isChore(type)) {
    return {
      ...TASK_EMBLEMS[type],
      title: t(`today:did.${type}`, { nickname }),
    }
  }
  return {
    ...TASK_EMBLEMS[type],
    title: t(`tasks:title.${type}`, { nickname }),
    line: t('today:did.skipped'),
  }
}

export function DeedRow({ care, deed }: { care: PlantCare; deed: Deed }) {
  const { undo } = useQuickCare(care)
  const row = describe(deed, care.plant.nickname)
  return (
    <View className="mb-2 rounded-row bg-fill p-3">
      <Row {...row}>
        <Button
          small
          variant="raised"
          title={t('common:undo')}
          label={t('today:undoLabel', { what: row.title })}
          onPress={() => undo(deed)}
        />
      </Row>
    </View>
  )
}
