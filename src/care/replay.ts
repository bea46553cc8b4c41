import { handledAfter, isChore } from './chores'
import { addDays, type Day } from './day'
import { afterEdit } from './edits'
import { enterStage, progressAfter } from './growth'
import {
  healthAfterCheckIn,
  healthAfterMissed,
  type MissedDays,
  missedDays,
} from './health'
import { milestonesAfter, streakStartAfter } from './milestones'
import { gapsAfter } from './rhythm'
import { soilAfter } from './soil'
import { type CareState, startingState } from './state'
import {
  type CheckIn,
  eventsOf,
  type PlantStory,
  type StoryEvent,
} from './story'

/** One thing that happened to a plant, and what it changed. */
export interface Step {
  event: StoryEvent | MissedDays
  before: CareState
  after: CareState
}

function afterCheckIn(state: CareState, checkIn: CheckIn): CareState {
  const { actions, leaf, localDay } = checkIn
  const health = healthAfterCheckIn(state.health, checkIn)
  // Every field is named: without a JIT, a spread here doubles a replay's time.
  return {
    addedOn: state.addedOn,
    species: state.species,
    stage: state.stage,
    stageEnteredAt: state.stageEnteredAt,
    waterEveryDays: state.waterEveryDays,
    health,
    stageProgress: progressAfter(state, checkIn, health),
    soil: soilAfter(state, checkIn),
    lastGaps: gapsAfter(state, checkIn),
    handledOn: handledAfter(state, checkIn),
    milestones: milestonesAfter(state, checkIn),
    streakBeganOn: streakStartAfter(state, checkIn),
    lastCheckInOn: localDay,
    leaf: leaf ?? state.leaf,
    repottedOn: actions.includes('repotted') ? localDay : state.repottedOn,
  }
}

function apply(state: CareState, event: Step['event']): CareState {
  const day = event.localDay
  switch (event.kind) {
    case 'checkIn':
      return afterCheckIn(state, event)
    case 'mark':
      if (!isChore(event.type)) return state
      return { ...state, handledOn: { ...state.handledOn, [event.type]: day } }
    case 'edit':
      return afterEdit(state, event)
    case 'stageReached':
      return {
        ...enterStage(state, event.stage, day),
        milestones: [
          ...state.milestones,
          { kind: 'stageReached', stage: event.stage, at: day },
        ],
      }
    case 'missed':
      return {
        ...state,
        health: healthAfterMissed(state.health, event),
        soil: { ...state.soil, missedADay: true },
        streakBeganOn: addDays(day, 1),
      }
  }
}

/** A place in a story: the day reached, and where the plant then stood. */
export interface Place {
  day: Day
  state: CareState
}

export const firstPlace = ({ record }: PlantStory): Place => ({
  day: record.start.addedOn,
  state: startingState(record.start),
})

/** Reads on through `events`, which are in order, up to the day `until`. */
export function replay(
  from: Place,
  events: StoryEvent[],
  until: Day,
  onStep?: (step: Step) => void,
): Place {
  let { state, day } = from

  const take = (event: Step['event']) => {
    const before = state
    state = apply(before, event)
    onStep?.({ event, before, after: state })
  }
  const waitUntil = (morning: Day) => {
    const missed = missedDays(state, day, morning)
    if (missed) take(missed)
    day = morning
  }

  for (const event of events) {
    if (event.localDay > until) break
    waitUntil(event.localDay)
    take(event)
  }
  waitUntil(until)
  return { state, day }
}

export function stepsOf(story: PlantStory, today: Day): Step[] {
  const steps: Step[] = []
  replay(firstPlace(story), eventsOf(story), today, (step) => steps.push(step))
  return steps
}
