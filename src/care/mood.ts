import { leafTrouble } from './chores'
import { HEALTH_TO_GROW } from './growth'
import { isOpen, type PlantCare } from './plant-care'
import { isWinter } from './seasons'

const ABOUT_TO_GROW_FROM = 85

type Mood = 'thirsty' | 'recovering' | 'aboutToGrow' | 'winter' | 'content'

/** What matters most about a plant today. Its brief and voice follow this. */
export function moodOf(care: PlantCare): Mood {
  const { state } = care
  if (isOpen(care, 'water')) return 'thirsty'
  if (state.health < HEALTH_TO_GROW || leafTrouble(state)) return 'recovering'
  if (state.stageProgress >= ABOUT_TO_GROW_FROM) return 'aboutToGrow'
  return isWinter(care.today, care.seasons) ? 'winter' : 'content'
}
