import { likesItDry } from '@/catalog/catalog'
import { addDays, type Day, earlier, later } from './day'
import { type CareState, type SoilState, unreadSoil } from './state'
import type { CheckIn } from './story'

const WAIT_AFTER_WET = 2
const WAIT_AFTER_DAMP = { low: 1, med: 1, high: 2 }

type Watering = Pick<CheckIn, 'soil' | 'actions'>

export const isWatering = ({ actions }: Pick<CheckIn, 'actions'>) =>
  actions.includes('watered')

export const isOverwatering = (checkIn: Watering) =>
  checkIn.soil === 'wet' && isWatering(checkIn)

export const waterInterval = (state: CareState) =>
  state.waterEveryDays ?? state.species.waterIntervalDays[state.stage]

/** The check day before any reading moves it. */
function usualCheckDay(state: CareState): Day {
  const { lastWateredAt } = state.soil
  if (!lastWateredAt) return state.addedOn
  return later(state.addedOn, addDays(lastWateredAt, waterInterval(state) - 1))
}

export function soilDueDays(state: CareState): { check: Day; water: Day } {
  const { lastWateredAt, lastWetOn, lastDampOn, firstDryOn } = state.soil

  let check = usualCheckDay(state)
  if (lastWetOn) check = addDays(later(check, lastWetOn), WAIT_AFTER_WET)
  if (lastDampOn) {
    const wait = WAIT_AFTER_DAMP[state.species.dryTolerance]
    check = later(check, addDays(lastDampOn, wait))
  }

  let water = addDays(check, 1)
  if (!lastWateredAt) {
    water = later(water, addDays(state.addedOn, waterInterval(state)))
  }

  return firstDryOn
    ? { check: earlier(check, firstDryOn), water: earlier(water, firstDryOn) }
    : { check, water }
}

function dryMeansThirsty(state: CareState, day: Day) {
  if (state.soil.lastWateredAt === day) return false
  return !likesItDry(state.species) || day >= usualCheckDay(state)
}

export function soilAfter(state: CareState, checkIn: CheckIn): SoilState {
  const { soil } = state
  const day = checkIn.localDay
  if (isWatering(checkIn)) return unreadSoil(day)

  switch (checkIn.soil) {
    case 'wet':
      return { ...soil, lastWetOn: day, firstDryOn: null }
    case 'damp':
      return { ...soil, lastDampOn: day, firstDryOn: null }
    case 'dry':
      if (!dryMeansThirsty(state, day)) return soil
      return { ...soil, firstDryOn: soil.firstDryOn ?? day }
  }
}
