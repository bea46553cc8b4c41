import { leafTrouble } from '@/care/chores'
import { needsAttention } from '@/care/health'
import { foundDryToday, type PlantCare } from '@/care/plant-care'
import type { CareState } from '@/care/state'
import type { TaskType } from '@/care/vocabulary'
import { t } from '@/i18n'

function soilHint(care: PlantCare) {
  if (foundDryToday(care)) return t('tasks:foundDry')
  const { speciesId, stage } = care.plant
  const how = t(`species:${speciesId}.feel`)
  return `${how} ${t(`species:${speciesId}.soil.${stage}`)}`
}

function inspectHint(state: CareState) {
  const { species, stage } = state
  const trouble = leafTrouble(state)
  if (trouble === 'pests') return t('tasks:inspect.pests')
  if (trouble) return t('tasks:inspect.trouble')
  if (needsAttention(state.health)) return t('tasks:inspect.weak')
  if (stage === 'rooting') return t(`species:${species.id}.inspectRooting`)
  return t(`tasks:inspect.${stage}`, {
    pests: t(`species:${species.id}.pests`),
  })
}

/** Why or how to do a task, for this species at this stage. */
export function taskHint(type: TaskType, care: PlantCare): string {
  const { speciesId, stage } = care.plant
  switch (type) {
    case 'check':
    case 'water':
      return soilHint(care)
    case 'inspect':
      return inspectHint(care.state)
    case 'mist':
      return t(
        speciesId === 'peace-lily'
          ? 'tasks:mist.division'
          : 'tasks:mist.cutting',
      )
    default: {
      const age =
        stage === 'established' || stage === 'mature' ? stage : 'young'
      return t(`tasks:${type}.${age}`, {
        foliage: t(`species:${speciesId}.foliage`),
      })
    }
  }
}
