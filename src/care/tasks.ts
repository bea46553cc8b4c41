import { choreCadence, choreDueDay, feedHold } from './chores'
import { type Day, earlier, later } from './day'
import { needsAttention } from './health'
import { soilDueDays } from './soil'
import type { CareState } from './state'
import { CHORES, type Chore, type Seasons, type TaskType } from './vocabulary'

const CHORES_A_DAY = 3

export interface DueTask {
  type: TaskType
  dueDay: Day
}

/** One plant's day: where it stands, and what was marked Done or Skip. */
interface PlantDay {
  state: CareState
  today: Day
  seasons: Seasons
  marked: TaskType[]
}

function soilTasks({ state, today, marked }: PlantDay): DueTask[] {
  const due = soilDueDays(state)
  const types =
    state.lastCheckInOn === today
      ? (['water'] as const)
      : (['check', 'water'] as const)
  return types
    .filter((type) => due[type] <= today && !marked.includes(type))
    .map((type) => ({ type, dueDay: due[type] }))
}

function choreTasks(
  { state, today, seasons }: PlantDay,
  chores: readonly Chore[],
  isSoilDay: boolean,
): DueTask[] {
  const mayFeed = isSoilDay && !feedHold(state, today, seasons)
  const handled = CHORES.filter(
    (chore) => choreCadence(state, chore) && state.handledOn[chore] === today,
  )
  return chores
    .filter((chore) => chore !== 'feed' || mayFeed)
    .flatMap((type) => {
      const due = choreDueDay(state, type)
      if (!due || due > today) return []
      // A chore is not late for days on which it was never offered.
      const offeredFrom = type === 'feed' ? today : state.stageEnteredAt
      return [{ type, dueDay: later(due, offeredFrom) }]
    })
    .slice(0, Math.max(0, CHORES_A_DAY - handled.length))
}

/** A plant that needs attention is inspected daily, outside the limit. */
function dailyInspection({ state, today, marked }: PlantDay): DueTask[] {
  if (marked.includes('inspect')) return []
  const dueDay = earlier(today, choreDueDay(state, 'inspect') ?? today)
  return [{ type: 'inspect', dueDay }]
}

export function openTasks(day: PlantDay): DueTask[] {
  const soil = soilTasks(day)
  const isSoilDay =
    soil.length > 0 || day.state.soil.lastWateredAt === day.today
  if (!needsAttention(day.state.health)) {
    return [...soil, ...choreTasks(day, CHORES, isSoilDay)]
  }
  const others = CHORES.filter((chore) => chore !== 'inspect')
  return [
    ...soil,
    ...dailyInspection(day),
    ...choreTasks(day, others, isSoilDay),
  ]
}
