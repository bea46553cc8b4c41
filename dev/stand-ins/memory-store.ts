import type { KeyValueStore } from '@/services/types'

export interface MemoryStore extends KeyValueStore {
  values: Map<string, string>
}

export function memoryStore(initial: Record<string, string> = {}) {
  const store: MemoryStore = {
    values: new Map(Object.entries(initial)),
    getAllKeys: async () => [...store.values.keys()],
    getItem: async (key) => store.values.get(key) ?? null,
    async setItem(key, value) {
      store.values.set(key, value)
    },
    async multiRemove(keys) {
      for (const key of keys) store.values.delete(key)
    },
  }
  return store
}
