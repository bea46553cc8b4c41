import { moodOf } from '@/care/mood'
import type { PlantCare } from '@/care/plant-care'
import { STAGES } from '@/care/vocabulary'
import { t } from '@/i18n'

/** The brief for a species and stage, plus a line on how the plant is now. */
export function templateBrief(care: PlantCare) {
  const { species, stage } = care.state
  const brief = species.briefTemplates[STAGES.indexOf(stage)] ?? ''
  const mood = moodOf(care)
  if (mood === 'content') return brief
  return `${brief} ${t(`advice:mood.${mood}`)}`
}

export function templateVoice(care: PlantCare) {
  const { speciesId, stage } = care.plant
  const mood = moodOf(care)
  const topic = mood === 'thirsty' || mood === 'recovering' ? mood : stage
  return t(`species:${speciesId}.voice.${topic}`)
}
