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
  return {
    ...state,
    health,
    stageProgress: progressAfter(state, checkIn, health),
    soil: soilAfter(state, checkIn),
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
        streakBeganOn: addDays(day, 1),
      }
  }
}

/** Reads a story from its first day, and tells where the plant stands today. */
export function replay(
  story: PlantStory,
  today: Day,
  onStep?: (step: Step) => void,
): CareState {
  let state = startingState(story.record.start)
  let day = state.addedOn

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

  for (const event of eventsOf(story)) {
    if (event.localDay > today) break
    waitUntil(event.localDay)
    take(event)
  }
  waitUntil(today)
  return state
}

export function stepsOf(story: PlantStory, today: Day): Step[] {
  const steps: Step[] = []
  replay(story, today, (step) => steps.push(step))
  return steps
}
