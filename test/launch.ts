import { standInServices } from 'dev/stand-ins'
import { fixedClock } from 'dev/stand-ins/fixed-clock'
import { createGardenActions } from '@/actions/garden-actions'
import type { Day } from '@/care/day'
import { gardenCare } from '@/care/garden'
import type { NewCheckIn } from '@/care/record-care'
import type { NewPlant } from '@/care/record-plant'
import type { PlantStory } from '@/care/story'
import type { Services } from '@/services/types'
import { createGardenStore } from '@/storage/garden-store'
import { NO_DAMAGE } from '@/storage/stored-garden'
import { writesBetween } from '@/storage/writes'
import { gardenOf } from './builders'
import { fallibleStore } from './fallible-store'

/** A phone at noon on this day, with these plants already in its store. */
export function phoneOn(day: Day, stories: PlantStory[] = []) {
  const empty = { ...gardenOf([]), damage: NO_DAMAGE }
  const values = Object.fromEntries(writesBetween(empty, { ...empty, stories }))
  return { ...standInServices(fixedClock(day)), store: fallibleStore(values) }
}

/** Starts the app, without its screens. Call it again for a restart. */
export function launch(phone: Services, onChange?: () => void) {
  const gardenStore = createGardenStore(phone, onChange)
  return { gardenStore, ...createGardenActions(phone, gardenStore) }
}

/** The garden as the next launch finds it. */
export const storedGarden = (phone: Services) => createGardenStore(phone).open()

/** Each plant's care as the next launch finds it. */
export const storedCare = async (phone: Services) =>
  gardenCare(await storedGarden(phone), phone.clock.now().day)

export const newPlant = (fields?: Partial<NewPlant> & { photo?: string }) => ({
  nickname: 'Leafy',
  speciesId: 'pothos' as const,
  stage: 'leafing' as const,
  lastWateredAt: null,
  ...fields,
})

/** Unless told otherwise, a watering of dry soil. */
export const newCheckIn = (fields?: Partial<NewCheckIn>): NewCheckIn => ({
  soil: 'dry',
  actions: ['watered'],
  leaf: null,
  newGrowth: false,
  ...fields,
})
