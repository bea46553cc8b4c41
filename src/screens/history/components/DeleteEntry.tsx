import { nextSoilDay } from '@/care/outlook'
import { careOn, type PlantCare } from '@/care/plant-care'
import { without } from '@/care/record-care'
import type { StoryEvent } from '@/care/story'
import { ConfirmDialog } from '@/components/ui/Dialog'
import { attempt } from '@/hooks/attempt'
import { useActions } from '@/hooks/useGarden'
import { t } from '@/i18n'
import { growthChange, healthChange } from '@/words/changes'
import { dayInWords } from '@/words/dates'
import { stageName } from '@/words/milestones'

function whatWouldChange(before: PlantCare, event: StoryEvent) {
  const after = careOn(
    before.phoneDay,
    without(before, [event.id]),
    before.seasons,
  )
  function change(
    what: 'stage' | 'nextCheck',
    read: (care: PlantCare) => string,
  ) {
    const [from, to] = [read(before), read(after)]
    return from !== to && t(`history:delete.${what}`, { from, to })
  }
  return [
    healthChange(before.state, after.state),
    growthChange(before.state, after.state),
    change('stage', ({ plant }) => stageName(plant.stage)),
    change('nextCheck', (care) => dayInWords(nextSoilDay(care), care.today)),
  ].filter(Boolean)
}

interface Props {
  care: PlantCare
  event: StoryEvent
  onClose(): void
}

export function DeleteEntry({ care, event, onClose }: Props) {
  const { takeBack } = useActions()

  function remove() {
    onClose()
    attempt(() => takeBack(care.plant.id, [event.id]))
  }

  return (
    <ConfirmDialog
      icon="delete"
      title={t(
        event.kind === 'checkIn'
          ? 'history:delete.checkIn'
          : 'history:delete.entry',
      )}
      body={whatWouldChange(care, event).join('\n')}
      confirm={t('history:delete.confirm')}
      cancel={t('common:cancel')}
      onConfirm={remove}
      onCancel={onClose}
    />
  )
}
