import { addDays, type Day, later } from './day'
import type { Garden } from './garden'
import type { PlantCare } from './plant-care'
import { lengthOf, nameKey, tidyName, tidyNote } from './text'

export const LIMITS = {
  plants: 50,
  nickname: 30,
  location: 40,
  note: 280,
  daysBack: 14,
  shortestRhythm: 2,
  longestRhythm: 60,
}

/** Why a change cannot be saved. Forms and actions share these checks. */
export type Problem =
  | 'nicknameEmpty'
  | 'nicknameTooLong'
  | 'nicknameTaken'
  | 'locationTooLong'
  | 'noteTooLong'
  | 'futureDate'
  | 'tooFarBack'
  | 'rhythmOutOfRange'
  | 'gardenFull'
  | 'plantGone'
  | 'recordDamaged'

export class Refusal extends Error {
  constructor(readonly problem: Problem) {
    super(problem)
  }
}

export function refuseAny(...problems: (Problem | null)[]) {
  const problem = problems.find(Boolean)
  if (problem) throw new Refusal(problem)
}

export function nicknameProblem(
  nickname: string,
  garden: Garden,
  ownPlantId?: string,
): Problem | null {
  const key = nameKey(nickname)
  if (!key) return 'nicknameEmpty'
  if (lengthOf(tidyName(nickname)) > LIMITS.nickname) return 'nicknameTooLong'
  const isTaken = garden.stories.some(
    ({ record }) =>
      record.id !== ownPlantId && nameKey(record.nickname) === key,
  )
  return isTaken ? 'nicknameTaken' : null
}

export const locationProblem = (label: string): Problem | null =>
  lengthOf(tidyName(label)) > LIMITS.location ? 'locationTooLong' : null

export const noteProblem = (note: string): Problem | null =>
  lengthOf(tidyNote(note)) > LIMITS.note ? 'noteTooLong' : null

export const roomProblem = (garden: Garden): Problem | null =>
  garden.stories.length >= LIMITS.plants ? 'gardenFull' : null

export const futureProblem = (day: Day | null, today: Day): Problem | null =>
  day && day > today ? 'futureDate' : null

export const earliestCheckInDay = ({ state, today }: PlantCare) =>
  later(state.addedOn, addDays(today, -LIMITS.daysBack))

export const checkInDayProblem = (day: Day, care: PlantCare): Problem | null =>
  day < earliestCheckInDay(care) ? 'tooFarBack' : futureProblem(day, care.today)

export function rhythmProblem(days: number | null): Problem | null {
  if (days === null) return null
  const isInRange =
    days >= LIMITS.shortestRhythm && days <= LIMITS.longestRhythm
  return isInRange && Number.isInteger(days) ? null : 'rhythmOutOfRange'
}
