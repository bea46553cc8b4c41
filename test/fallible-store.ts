import { type MemoryStore, memoryStore } from 'dev/stand-ins/memory-store'

/** Android writes a longer value without complaint, and cannot read it back. */
const ROW_LIMIT_BYTES = 2 * 1024 * 1024

interface FallibleStore extends MemoryStore {
  /** Every `setItem` rejects. Removing still works, as on a full disk. */
  isFull: boolean
  /** Every `getAllKeys` and `getItem` rejects. */
  failsReads: boolean
  /** After this many more keys are set or removed, every write rejects. */
  writesLeft: number
}

export function fallibleStore(initial: Record<string, string> = {}) {
  const memory = memoryStore(initial)

  function beginRead() {
    if (store.failsReads) throw new Error('The store cannot be read')
  }

  function beginWrite() {
    if (store.writesLeft === 0) throw new Error('The store has stopped')
    store.writesLeft -= 1
  }

  const store: FallibleStore = {
    values: memory.values,
    isFull: false,
    failsReads: false,
    writesLeft: Number.POSITIVE_INFINITY,
    async getAllKeys() {
      beginRead()
      return memory.getAllKeys()
    },
    async getItem(key) {
      beginRead()
      const value = await memory.getItem(key)
      if (Buffer.byteLength(value ?? '') > ROW_LIMIT_BYTES) {
        throw new Error('Row too big to fit into CursorWindow')
      }
      return value
    },
    async setItem(key, value) {
      if (store.isFull) throw new Error('The disk is full')
      beginWrite()
      await memory.setItem(key, value)
    },
    // Key by key, because iOS can stop part of the way through.
    async multiRemove(keys) {
      for (const key of keys) {
        beginWrite()
        await memory.multiRemove([key])
      }
    },
  }
  return store
}
