import {
  createGardenActions,
  type GardenActions,
} from '@/actions/garden-actions'
import { isChore } from '@/care/chores'
import { addDays } from '@/care/day'
import { gardenCare } from '@/care/garden'
import { isOpen, type PlantCare } from '@/care/plant-care'
import type { Services } from '@/services/types'
import { createGardenStore } from '@/storage/garden-store'
import { fixedClock } from '../stand-ins/fixed-clock'
import photo from '../stand-ins/monstera-photo.json'
import type { SamplePlant } from './sample-plants'

const ROUTINE = {
  soil: 'dry',
  actions: ['watered'],
  leaf: null,
  newGrowth: false,
} as const

async function careFor(
  actions: GardenActions,
  care: PlantCare,
  sample: SamplePlant,
  daysAgo: number,
) {
  const special = sample.special?.[daysAgo]
  const isDue = isOpen(care, 'check') && daysAgo > sample.lastWatered
  if (special || isDue || daysAgo === sample.lastWatered) {
    await actions.saveCheckIn(care.plant.id, { ...ROUTINE, ...special })
  }
  if (daysAgo === 0) return
  for (const { type } of care.tasks) {
    if (isChore(type)) await actions.finishChore(care.plant.id, type)
  }
}

/** Replaces the garden by living the sample's days through the real actions. */
export async function loadSample(services: Services, samples: SamplePlant[]) {
  const today = services.clock.now().day
  const clock = fixedClock(today, '00:00')
  const store = createGardenStore(services)
  const actions = createGardenActions({ ...services, clock }, store)
  await actions.deleteAllData()

  const longestOwned = Math.max(0, ...samples.map(({ added }) => added))
  for (let daysAgo = longestOwned; daysAgo >= 0; daysAgo--) {
    const day = addDays(today, -daysAgo)
    clock.set(day)
    for (const sample of samples.filter(({ added }) => added === daysAgo)) {
      await actions.addPlant({
        ...sample,
        lastWateredAt: null,
        photo: sample.hasPhoto ? photo.jpegBase64 : null,
      })
    }
    for (const care of gardenCare(await store.open(), day)) {
      const sample = samples.find(
        ({ nickname }) => nickname === care.plant.nickname,
      )
      if (sample) await careFor(actions, care, sample, daysAgo)
    }
  }
}
