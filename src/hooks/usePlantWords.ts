import { useQuery } from '@tanstack/react-query'
import { aiLinesFor, subjectOf } from '@/actions/ai-lines'
import type { PlantCare } from '@/care/plant-care'
import { useGardenContext } from '@/contexts/GardenContext'
import { useServices } from '@/contexts/ServicesContext'
import type { AiLine } from '@/storage/caches'
import { templateBrief, templateVoice } from '@/words/templates'
import { useGarden } from './useGarden'

/** A plant's brief and voice: templates at once, the model's when they come. */
export function usePlantWords(care: PlantCare) {
  const services = useServices()
  const { store } = useGardenContext()
  const usesModel = useGarden().settings.aiOn && services.aiWriter.isAvailable()
  const { data } = useQuery({
    queryKey: ['aiLines', care.plant.id, care.today],
    queryFn: () => aiLinesFor(services, store, care),
    enabled: usesModel,
  })

  const lines = usesModel ? data : undefined
  const written = (kind: AiLine['kind']) =>
    lines?.find((line) => line.kind === kind && line.about === subjectOf(care))
      ?.text

  return {
    brief: written('brief') ?? templateBrief(care),
    isBriefByModel: Boolean(written('brief')),
    voice: written('voice') ?? templateVoice(care),
  }
}
