import { addDays, type Day, daysBetween, later } from './day'
import type { CareState } from './state'
import type { CheckIn } from './story'
import { STAGES, type Stage } from './vocabulary'

export const HEALTH_TO_GROW = 50
const FULL = 100
const MOST_A_DAY = 20
const OPENING_PACE = 20
const NEW_GROWTH_BONUS = 5

export const stageAfter = (stage: Stage): Stage | undefined =>
  STAGES[STAGES.indexOf(stage) + 1]

/** Undefined for a mature plant, which has no stage left to earn. */
const minimumDays = ({ species, stage }: CareState): number | undefined =>
  species.stageDays[STAGES.indexOf(stage)]

function grownOn(state: CareState, day: Day, newGrowth: boolean) {
  const stageDays = minimumDays(state)
  if (stageDays === undefined) return 0

  const daysInStage = daysBetween(state.stageEnteredAt, day)
  const pace =
    OPENING_PACE + Math.floor(((FULL - OPENING_PACE) * daysInStage) / stageDays)
  const gain =
    Math.max(1, pace - state.stageProgress) + (newGrowth ? NEW_GROWTH_BONUS : 0)
  return Math.min(FULL, state.stageProgress + Math.min(MOST_A_DAY, gain))
}

export function progressAfter(
  state: CareState,
  checkIn: CheckIn,
  healthAfter: number,
) {
  const isFirstOfDay = state.lastCheckInOn !== checkIn.localDay
  return isFirstOfDay && healthAfter >= HEALTH_TO_GROW
    ? grownOn(state, checkIn.localDay, checkIn.newGrowth)
    : state.stageProgress
}

export const isGrowthPaused = (state: CareState) =>
  state.health < HEALTH_TO_GROW && state.stageProgress < FULL

/** The stage that a check-in saved today moves the plant to, if any. */
export function stageEarned(state: CareState, today: Day): Stage | undefined {
  const isReady =
    state.stageProgress === FULL && earliestAdvance(state, today) === today
  return isReady ? stageAfter(state.stage) : undefined
}

/** When the next stage would come with the best check-in on every day. */
export function earliestAdvance(state: CareState, today: Day): Day | undefined {
  const stageDays = minimumDays(state)
  if (stageDays === undefined) return undefined

  let day = state.lastCheckInOn === today ? today : addDays(today, -1)
  let { stageProgress } = state
  while (stageProgress < FULL) {
    day = addDays(day, 1)
    stageProgress = grownOn({ ...state, stageProgress }, day, true)
  }
  return later(later(today, day), addDays(state.stageEnteredAt, stageDays))
}

export const enterStage = (
  state: CareState,
  stage: Stage,
  day: Day,
): CareState => ({ ...state, stage, stageEnteredAt: day, stageProgress: 0 })
