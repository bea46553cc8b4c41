import { fallibleStore } from 'test/fallible-store'
import { phoneOn, storedGarden } from 'test/launch'
import { aiLineCache, reminderCache, weatherCache } from '../caches'

describe.each([
  ['slowleaf:reminders', reminderCache],
  ['slowleaf:weather', weatherCache],
  ['slowleaf:aiLines', aiLineCache],
])('a damaged %s', (key, cache) => {
  it('reads as nothing', async () => {
    expect(await cache.read(fallibleStore({ [key]: '[{"a":1}]' }))).toBeNull()
  })

  it('is dropped', async () => {
    const store = fallibleStore({ [key]: '[{"a' })

    await cache.read(store)

    expect(await store.getAllKeys()).toEqual([])
  })

  it('is no damage to the garden', async () => {
    const phone = phoneOn('2027-04-01')
    phone.store.values.set(key, '[{"a')

    expect((await storedGarden(phone)).damage).toEqual({ plants: [], keys: [] })
  })
})

it('reads as nothing when the store fails', async () => {
  const store = fallibleStore({ 'slowleaf:reminders': '[]' })
  store.failsReads = true

  expect(await reminderCache.read(store)).toBeNull()
})

it('says, without rejecting, that a full disk kept nothing', async () => {
  const store = fallibleStore()
  store.isFull = true

  expect(await reminderCache.write(store, [])).toBe(false)
})
