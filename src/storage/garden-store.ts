import pLimit from 'p-limit'
import { defaultSettings } from '@/care/garden'
import { Refusal } from '@/care/problems'
import type { Services } from '@/services/types'
import { FORMAT_VERSION, isOurKey, KEYS } from './keys'
import { readGarden } from './read-garden'
import { NO_DAMAGE, type StoredGarden } from './stored-garden'
import { sweep } from './sweep'
import { type Write, writesBetween } from './writes'

type Change = (garden: StoredGarden) => StoredGarden | Promise<StoredGarden>

export type GardenStore = ReturnType<typeof createGardenStore>

/**
 * The one write path. Changes run in turn, and each is announced only once it
 * is stored, so the screens never show what a restart would lose.
 */
export function createGardenStore(
  services: Services,
  onChange?: (garden: StoredGarden) => void,
) {
  const { store } = services
  const defaults = defaultSettings(services.regionCode())
  const inTurn = pLimit(1)
  let current: StoredGarden | undefined
  let isFormatWritten = false
  /** Takes back whatever a failed change had written before it stopped. */
  let rollback: Write[] = []

  async function opened() {
    if (!current) {
      current = await readGarden(store, defaults)
      await sweep(services, current)
    }
    return current
  }

  function announce(garden: StoredGarden) {
    current = garden
    onChange?.(garden)
  }

  async function writeAll(writes: Write[]) {
    for (const [key, value] of writes) await store.setItem(key, value)
  }

  async function commit(before: StoredGarden, after: StoredGarden) {
    const writes = writesBetween(before, after)
    if (writes.length === 0) return
    if (writes.some(([key]) => after.damage.keys.includes(key))) {
      throw new Refusal('recordDamaged')
    }
    if (!isFormatWritten) {
      await store.setItem(KEYS.format, String(FORMAT_VERSION))
      isFormatWritten = true
    }
    await writeAll(rollback)
    rollback = []
    try {
      await writeAll(writes)
    } catch (error) {
      rollback = writesBetween(after, before)
      throw error
    }
    announce(after)
    if (writes.some(([key]) => key === KEYS.plants))
      await sweep(services, after)
  }

  async function erase() {
    // With the plants emptied first, a stop at any later point is a valid garden.
    await store.setItem(KEYS.plants, '{}')
    isFormatWritten = false
    rollback = []
    announce({ stories: [], settings: defaults, damage: NO_DAMAGE })

    const keys = (await store.getAllKeys()).filter(isOurKey)
    const others = keys.filter((key) => key !== KEYS.plants)
    if (others.length > 0) await store.multiRemove(others)
    await store.multiRemove([KEYS.plants])
    for (const name of await services.photos.names()) {
      await services.photos.remove(name)
    }
  }

  /** Runs between changes, with the garden as it then stands. */
  const withGarden = <Result>(
    work: (garden: StoredGarden) => Result | Promise<Result>,
  ) => inTurn(async () => work(await opened()))

  return {
    withGarden,
    open: () => inTurn(opened),
    erase: () => inTurn(erase),
    change: (change: Change) =>
      withGarden(async (before) => {
        const after = await change(before)
        try {
          await commit(before, after)
        } catch (error) {
          // The change may have saved a photo that no record will now name.
          await sweep(services, before)
          throw error
        }
        return after
      }),
  }
}
