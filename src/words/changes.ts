import type { CareState } from '@/care/state'
import { t } from '@/i18n'

export const healthChange = (before: CareState, after: CareState) =>
  before.health === after.health
    ? t('common:healthStays', { health: after.health })
    : t('common:healthChange', { from: before.health, to: after.health })

/** Null when progress stood still, or started again in another stage. */
export function growthChange(before: CareState, after: CareState) {
  const [from, to] = [before.stageProgress, after.stageProgress]
  if (from === to || before.stage !== after.stage) return null
  return t('common:growthChange', { from, to })
}
