import type { Services } from '@/services/types'
import { isOurKey, KEYS, plantIdIn } from './keys'
import { isByPlant, parse } from './schemas'
import type { StoredGarden } from './stored-garden'
import { milestonesWrite } from './writes'

/** A photo's name starts with its plant's id, so its owner is always known. */
export const photoName = (plantId: string, photoId: string) =>
  `${plantId}-${photoId}.jpg`

async function sweepRecords({ store }: Services, garden: StoredGarden) {
  const plantIds = [
    ...garden.stories.map((story) => story.record.id),
    ...garden.damage.plants.map((plant) => plant.id),
  ]
  const isGone = (id?: string) => id !== undefined && !plantIds.includes(id)

  const keys = (await store.getAllKeys()).filter(isOurKey)
  const leftovers = keys.filter((key) => isGone(plantIdIn(key)))
  if (leftovers.length > 0) await store.multiRemove(leftovers)

  const milestones = parse(
    (await store.getItem(KEYS.milestones)) ?? '',
    isByPlant,
  )
  if (milestones && Object.keys(milestones).some(isGone)) {
    await store.setItem(...milestonesWrite(garden))
  }
}

async function sweepPhotos({ photos }: Services, garden: StoredGarden) {
  const isKept = (name: string) =>
    garden.stories.some((story) => story.record.photoPath === name) ||
    garden.damage.plants.some((plant) => name.startsWith(plant.id))
  for (const name of await photos.names()) {
    if (!isKept(name)) await photos.remove(name)
  }
}

/**
 * Removes the logs, milestones and photos that belong to no plant. It never
 * rejects: the garden is whole either way, and each launch sweeps again.
 */
export const sweep = (services: Services, garden: StoredGarden) =>
  Promise.allSettled([
    sweepRecords(services, garden),
    sweepPhotos(services, garden),
  ])
