import { nextMilestone } from '@/care/milestones'
import type { PlantCare } from '@/care/plant-care'
import type { Milestone } from '@/care/state'
import type { Stage } from '@/care/vocabulary'
import { t } from '@/i18n'
import { dayInWords } from './dates'

export const stageName = (stage: Stage) => t(`common:stage.${stage}`)

export function nextMilestoneText({ state, today }: PlantCare) {
  const next = nextMilestone(state, today)
  switch (next.kind) {
    case 'stage':
      return t('common:milestone.stage', {
        stage: stageName(next.stage),
        day: dayInWords(next.from, today),
      })
    case 'streak':
      return t('common:milestone.streak', { day: dayInWords(next.from, today) })
    default:
      return t(`common:milestone.${next.kind}`)
  }
}

export function milestoneWords(milestone: Milestone) {
  if (milestone.kind === 'stageReached') {
    return {
      title: t('common:reached.stageReached', {
        stage: stageName(milestone.stage),
      }),
      line: t(`common:reachedLine.${milestone.stage}`),
    }
  }
  return {
    title: t(`common:reached.${milestone.kind}`),
    line: t(`common:reachedLine.${milestone.kind}`),
  }
}
