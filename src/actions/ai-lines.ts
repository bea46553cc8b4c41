import { moodOf } from '@/care/mood'
import type { PlantCare } from '@/care/plant-care'
import type { Services } from '@/services/types'
import { type AiLine, aiLineCache } from '@/storage/caches'
import type { GardenStore } from '@/storage/garden-store'
import { fitToShow, promptFor } from '@/words/ai-text'
import { withDeadline } from './deadline'

const TIMEOUT_MS = 10_000

/** A line written for a thirsty plant is wrong once that plant is watered. */
export const subjectOf = (care: PlantCare) =>
  `${care.plant.speciesId} ${care.plant.stage} ${moodOf(care)}`

/** Today's brief and voice line. The model is asked once a plant a day. */
export async function aiLinesFor(
  { aiWriter, store }: Services,
  gardenStore: GardenStore,
  care: PlantCare,
): Promise<AiLine[]> {
  const plantId = care.plant.id
  const cached = async () => (await aiLineCache.read(store)) ?? []
  const known = (await cached()).filter(
    (line) => line.plantId === plantId && line.localDay === care.today,
  )
  if (known.length > 0) return known

  async function write(kind: AiLine['kind']): Promise<AiLine> {
    const reply = await withDeadline(TIMEOUT_MS, () =>
      aiWriter.write(promptFor(kind, care)),
    ).catch(() => '')
    const text = fitToShow(kind, reply)
    return { plantId, kind, text, localDay: care.today, about: subjectOf(care) }
  }
  const lines = await Promise.all([write('brief'), write('voice')])

  await gardenStore.withGarden(async ({ stories }) => {
    const others = (await cached()).filter((line) => line.plantId !== plantId)
    const kept = [...others, ...lines].filter((line) =>
      stories.some(({ record }) => record.id === line.plantId),
    )
    await aiLineCache.write(store, kept.length > 0 ? kept : null)
  })
  return lines
}
