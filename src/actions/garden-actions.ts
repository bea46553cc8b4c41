import { careOf, type Garden, type Settings } from '@/care/garden'
import type { PlantCare } from '@/care/plant-care'
import { Refusal } from '@/care/problems'
import {
  type NewCheckIn,
  withCheckIn,
  withMarks,
  without,
  withSoilAnswer,
} from '@/care/record-care'
import {
  type NewPlant,
  newStory,
  type PlantChanges,
  withChanges,
} from '@/care/record-plant'
import type { PlantStory } from '@/care/story'
import type { Chore, Soil, TaskType } from '@/care/vocabulary'
import type { Services } from '@/services/types'
import type { GardenStore } from '@/storage/garden-store'
import { NO_DAMAGE } from '@/storage/stored-garden'
import { photoName } from '@/storage/sweep'

/** A new photo as base64, null for none, or absent to leave it as it is. */
type WithPhoto<Fields> = Omit<Fields, 'photoPath'> & { photo?: string | null }

type Retell = (
  care: PlantCare,
  at: string,
  garden: Garden,
) => PlantStory | Promise<PlantStory>

/** All that an owner can do to the garden. Each resolves once it is stored. */
export function createGardenActions(services: Services, store: GardenStore) {
  const { clock, photos, newId } = services
  const timestamp = () => new Date(clock.now().epochMs).toISOString()

  function careIn({ stories, settings }: Garden, plantId: string) {
    const story = stories.find(({ record }) => record.id === plantId)
    if (!story) throw new Refusal('plantGone')
    return careOf(story, clock.now().day, settings.seasons)
  }

  /** Changes one plant's story, and tells where the plant then stands. */
  async function changePlant(plantId: string, retell: Retell) {
    const changed = await store.change(async (garden) => {
      const care = careIn(garden, plantId)
      const retold = await retell(care, timestamp(), garden)
      const stories = garden.stories.map((story) =>
        story === care.story ? retold : story,
      )
      return { ...garden, stories }
    })
    return careIn(changed, plantId)
  }

  /** Saves the photo only once the story that names it has been accepted. */
  async function keepingPhoto(
    plantId: string,
    photo: string | null | undefined,
    tell: (photoPath?: string | null) => PlantStory,
  ) {
    if (!photo) return tell(photo)
    const name = photoName(plantId, newId())
    const story = tell(name)
    await photos.save(name, photo)
    return story
  }

  return {
    async addPlant({ photo, ...plant }: WithPhoto<NewPlant>) {
      const id = newId()
      await store.change(async (garden) => {
        const stamp = { id, today: clock.now().day, at: timestamp() }
        const story = await keepingPhoto(id, photo, (photoPath) =>
          newStory(garden, { ...plant, photoPath }, stamp),
        )
        return { ...garden, stories: [...garden.stories, story] }
      })
      return id
    },

    editPlant: (
      plantId: string,
      { photo, ...changes }: WithPhoto<PlantChanges>,
    ) =>
      changePlant(plantId, (care, at, garden) =>
        keepingPhoto(plantId, photo, (photoPath) =>
          withChanges(garden, care, { ...changes, photoPath }, at),
        ),
      ),

    deletePlant: (plantId: string) =>
      store.change((garden) => ({
        ...garden,
        stories: garden.stories.filter(({ record }) => record.id !== plantId),
      })),

    saveCheckIn: (plantId: string, checkIn: NewCheckIn) =>
      changePlant(plantId, (care, at) => withCheckIn(care, checkIn, at)),

    answerSoil: (plantId: string, soil: Soil) =>
      changePlant(plantId, (care, at) => withSoilAnswer(care, soil, at)),

    finishChore: (plantId: string, chore: Chore) =>
      changePlant(plantId, (care, at) => withMarks(care, [chore], 'done', at)),

    skipTasks: (plantId: string, types: readonly TaskType[]) =>
      changePlant(plantId, (care, at) => withMarks(care, types, 'skipped', at)),

    /** Undoes or deletes check-ins and marks. */
    takeBack: (plantId: string, eventIds: readonly number[]) =>
      changePlant(plantId, (care) => without(care, eventIds)),

    changeSettings: (changes: Partial<Settings>) =>
      store.change((garden) => ({
        ...garden,
        settings: { ...garden.settings, ...changes },
      })),

    removeDamaged: () =>
      store.change((garden) => ({ ...garden, damage: NO_DAMAGE })),

    deleteAllData: store.erase,
  }
}

export type GardenActions = ReturnType<typeof createGardenActions>
