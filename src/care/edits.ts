import { catalog } from '@/catalog/catalog'
import { enterStage } from './growth'
import type { CareState } from './state'
import type { CareChanges, PlantEdit } from './story'

/** Drops the fields that would change nothing. */
export function realChanges(state: CareState, wanted: CareChanges) {
  const { speciesId, stage, waterEveryDays } = wanted
  const changes: CareChanges = {}
  if (speciesId && speciesId !== state.species.id) changes.speciesId = speciesId
  if (stage && stage !== state.stage) changes.stage = stage

  const rhythmLeft = changes.speciesId ? null : state.waterEveryDays
  if (waterEveryDays !== undefined && waterEveryDays !== rhythmLeft) {
    changes.waterEveryDays = waterEveryDays
  }
  return changes
}

export function afterEdit(before: CareState, edit: PlantEdit): CareState {
  const { speciesId, stage, waterEveryDays } = realChanges(before, edit)
  let state = before
  if (speciesId) {
    state = { ...state, species: catalog[speciesId], waterEveryDays: null }
  }
  if (waterEveryDays !== undefined) state = { ...state, waterEveryDays }
  return stage ? enterStage(state, stage, edit.localDay) : state
}
