import { catalog, type Species } from '@/catalog/catalog'
import type { Day } from './day'
import type { PlantRecord } from './story'
import type { Chore, LeafCondition, Stage } from './vocabulary'

export const STARTING_HEALTH = 70

export type Milestone =
  | { kind: 'stageReached'; stage: Stage; at: Day }
  | { kind: 'firstNewLeaf' | 'thirtyDayStreak'; at: Day }

/** The last watering, and the readings taken since that still count. */
export interface SoilState {
  lastWateredAt: Day | null
  lastWetOn: Day | null
  lastDampOn: Day | null
  firstDryOn: Day | null
  /** A water task has expired since. */
  missedADay: boolean
}

/** The stretch between two waterings. */
export interface Gap {
  from: Day
  to: Day
  stayedMoist: boolean
  missedADay: boolean
  endedDry: boolean
}

/** Where a plant stands at one point of its story. */
export interface CareState {
  addedOn: Day
  species: Species
  stage: Stage
  stageEnteredAt: Day
  stageProgress: number
  health: number
  /** The owner's own rhythm, if they set one. */
  waterEveryDays: number | null
  soil: SoilState
  /** At most two, the older first. */
  lastGaps: readonly Gap[]
  lastCheckInOn: Day | null
  /** The last condition that the owner stated. */
  leaf: LeafCondition | null
  repottedOn: Day | null
  handledOn: Record<Chore, Day | null>
  streakBeganOn: Day
  milestones: readonly Milestone[]
}

export const unreadSoil = (lastWateredAt: Day | null): SoilState => ({
  lastWateredAt,
  lastWetOn: null,
  lastDampOn: null,
  firstDryOn: null,
  missedADay: false,
})

export function startingState(start: PlantRecord['start']): CareState {
  return {
    addedOn: start.addedOn,
    species: catalog[start.speciesId],
    stage: start.stage,
    stageEnteredAt: start.addedOn,
    stageProgress: 0,
    health: STARTING_HEALTH,
    waterEveryDays: null,
    soil: unreadSoil(start.lastWateredAt),
    lastGaps: [],
    lastCheckInOn: null,
    leaf: null,
    repottedOn: null,
    handledOn: {
      inspect: null,
      feed: null,
      mist: null,
      rotate: null,
      wipe: null,
    },
    streakBeganOn: start.addedOn,
    milestones: [],
  }
}
