import { addDays, type Day, later } from './day'
import { earliestAdvance, isGrowthPaused, stageAfter } from './growth'
import { isOverwatering } from './soil'
import type { CareState, Milestone } from './state'
import type { CheckIn } from './story'
import type { Stage } from './vocabulary'

const STREAK_DAYS = 30

type NextMilestone =
  | { kind: 'stage'; stage: Stage; from: Day }
  | { kind: 'streak'; from: Day }
  | { kind: 'paused' | 'fullyGrown' }

const has = (state: CareState, kind: Milestone['kind']) =>
  state.milestones.some((milestone) => milestone.kind === kind)

const streakDay = (state: CareState) =>
  addDays(state.streakBeganOn, STREAK_DAYS)

export const streakStartAfter = (state: CareState, checkIn: CheckIn) =>
  isOverwatering(checkIn) ? addDays(checkIn.localDay, 1) : state.streakBeganOn

export function milestonesAfter(state: CareState, checkIn: CheckIn) {
  const at = checkIn.localDay
  let { milestones } = state
  if (checkIn.newGrowth && !has(state, 'firstNewLeaf')) {
    milestones = [...milestones, { kind: 'firstNewLeaf', at }]
  }
  if (
    !has(state, 'thirtyDayStreak') &&
    !isOverwatering(checkIn) &&
    at >= streakDay(state)
  ) {
    milestones = [...milestones, { kind: 'thirtyDayStreak', at }]
  }
  return milestones
}

export function nextMilestone(state: CareState, today: Day): NextMilestone {
  const stage = stageAfter(state.stage)
  const from = earliestAdvance(state, today)
  if (stage && from) {
    return isGrowthPaused(state)
      ? { kind: 'paused' }
      : { kind: 'stage', stage, from }
  }
  return has(state, 'thirtyDayStreak')
    ? { kind: 'fullyGrown' }
    : { kind: 'streak', from: later(today, streakDay(state)) }
}
