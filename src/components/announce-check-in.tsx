import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
} from 'expo-haptics'
import { nextSoilDay } from '@/care/outlook'
import { isOpen, type PlantCare } from '@/care/plant-care'
import { t } from '@/i18n'
import { growthChange, healthChange } from '@/words/changes'
import { dayInWords } from '@/words/dates'
import { milestoneWords } from '@/words/milestones'
import { PlantTile } from './PlantTile'
import { showToast } from './Toast'

const CELEBRATION_MS = 8000

function newMilestone(before: PlantCare, after: PlantCare) {
  const count = ({ state }: PlantCare, kind: string) =>
    state.milestones.filter((milestone) => milestone.kind === kind).length
  return after.state.milestones.findLast(
    ({ kind }) => count(after, kind) > count(before, kind),
  )
}

/** Tells what a check-in changed and what comes next, and marks a milestone. */
export function announceCheckIn(before: PlantCare, after: PlantCare) {
  const { plant, today } = after
  const lines = [
    healthChange(before.state, after.state),
    growthChange(before.state, after.state),
    isOpen(after, 'water')
      ? t('checkIn:stillThirsty')
      : t('checkIn:nextCheck', { day: dayInWords(nextSoilDay(after), today) }),
  ].filter((line) => line !== null)

  const milestone = newMilestone(before, after)
  const picture = <PlantTile plant={plant} size={milestone ? 100 : 64} />
  if (milestone) {
    notificationAsync(NotificationFeedbackType.Success)
    const { title } = milestoneWords(milestone)
    showToast(
      { picture, occasion: plant.nickname, title, lines },
      CELEBRATION_MS,
    )
  } else {
    impactAsync(ImpactFeedbackStyle.Light)
    showToast({ picture, title: plant.nickname, lines })
  }
}
