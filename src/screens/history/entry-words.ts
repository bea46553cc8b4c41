import { addDays, type Day } from '@/care/day'
import type { Step } from '@/care/replay'
import { isWatering } from '@/care/soil'
import type { CheckIn, PlantEdit } from '@/care/story'
import { catalog } from '@/catalog/catalog'
import { t } from '@/i18n'
import { dayInWords } from '@/words/dates'
import { listed, sentences } from '@/words/lists'
import { stageName } from '@/words/milestones'

function checkInText(checkIn: CheckIn) {
  const { soil, actions, leaf, newGrowth } = checkIn
  const others = actions
    .filter((action) => action !== 'watered')
    .map((action) => t(`history:action.${action}`))
  return sentences(
    t(`history:soil.${soil}.${isWatering(checkIn) ? 'watered' : 'left'}`),
    others.length > 0 && t('history:did', { actions: listed(others) }),
    leaf && t(`history:leaf.${leaf}`),
    newGrowth && t('history:newGrowth'),
  )
}

function editText({ speciesId, stage, waterEveryDays: days }: PlantEdit) {
  return sentences(
    speciesId &&
      t('history:edit.species', { species: catalog[speciesId].name }),
    stage && t('history:edit.stage', { stage: stageName(stage) }),
    days === null && t('history:edit.speciesRhythm'),
    typeof days === 'number' && t('history:edit.rhythm', { days }),
  )
}

/** What happened, as the owner would tell it. */
export function entryText(event: Step['event'], today: Day) {
  switch (event.kind) {
    case 'checkIn':
      return checkInText(event)
    case 'mark':
      return t(`history:${event.status}.${event.type}`)
    case 'edit':
      return editText(event)
    case 'stageReached':
      return t(`common:reachedLine.${event.stage}`)
    case 'missed': {
      const from = dayInWords(addDays(event.localDay, 1 - event.count), today)
      return t('history:missed', { count: event.count, from })
    }
  }
}
