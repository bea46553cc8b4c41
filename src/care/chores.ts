import { addDays, type Day } from './day'
import { needsAttention } from './health'
import { isWinter } from './seasons'
import type { CareState } from './state'
import type { CheckIn } from './story'
import type {
  CareAction,
  Chore,
  LeafTrouble,
  Seasons,
  TaskType,
} from './vocabulary'

const INSPECT_EVERY_WITH_PESTS = 3
const INSPECT_EVERY_WITH_TROUBLE = 7
const REST_AFTER_REPOTTING = 30
const DUE_FROM_THE_START: Chore[] = ['inspect', 'mist', 'wipe']

const CHORE_OF_ACTION: Partial<Record<CareAction, Chore>> = {
  fed: 'feed',
  misted: 'mist',
  rotated: 'rotate',
  wiped: 'wipe',
}

export type FeedHold = 'winter' | 'weak' | 'repotted' | 'leafTrouble'

export const isChore = (type: TaskType): type is Chore =>
  type !== 'check' && type !== 'water'

export const leafTrouble = ({
  leaf,
}: Pick<CareState, 'leaf'>): LeafTrouble | null =>
  leaf === 'good' ? null : leaf

/** Undefined when this stage has no such chore. */
export function choreCadence(state: CareState, chore: Chore) {
  const trouble = leafTrouble(state)
  if (chore !== 'inspect' || !trouble) {
    return state.species.taskTemplates[state.stage][chore]
  }
  return trouble === 'pests'
    ? INSPECT_EVERY_WITH_PESTS
    : INSPECT_EVERY_WITH_TROUBLE
}

export function choreDueDay(state: CareState, chore: Chore): Day | undefined {
  const cadence = choreCadence(state, chore)
  if (cadence === undefined) return undefined

  const handledOn = state.handledOn[chore]
  if (!handledOn && DUE_FROM_THE_START.includes(chore)) return state.addedOn
  return addDays(handledOn ?? state.addedOn, cadence)
}

export function handledAfter(state: CareState, checkIn: CheckIn) {
  const handledOn = { ...state.handledOn }
  if (checkIn.leaf) handledOn.inspect = checkIn.localDay
  for (const action of checkIn.actions) {
    const chore = CHORE_OF_ACTION[action]
    if (chore) handledOn[chore] = checkIn.localDay
  }
  return handledOn
}

/** Why a feed is held back on this day, if it is. */
export function feedHold(
  state: CareState,
  day: Day,
  seasons: Seasons,
): FeedHold | null {
  const { repottedOn } = state
  if (isWinter(day, seasons)) return 'winter'
  if (needsAttention(state.health)) return 'weak'
  if (repottedOn && day < addDays(repottedOn, REST_AFTER_REPOTTING)) {
    return 'repotted'
  }
  return leafTrouble(state) ? 'leafTrouble' : null
}
