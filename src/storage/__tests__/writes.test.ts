import {
  dailyCheckIns,
  manyPlants,
  pothos,
  storyOf,
  watering,
} from 'test/builders'
import { launch, newCheckIn, phoneOn } from 'test/launch'

const keysChanged = (before, after) =>
  [...after.keys()].filter((key) => after.get(key) !== before.get(key))

describe('on 2 January', () => {
  async function keysChangedBy(fields) {
    const phone = phoneOn('2028-01-02', [
      storyOf(pothos(), [watering('2027-12-20'), watering('2028-01-01')]),
    ])
    phone.store.values.set('slowleaf:format', '1')
    const before = new Map(phone.store.values)
    await launch(phone).saveCheckIn('leafy', newCheckIn(fields))
    return keysChanged(before, phone.store.values)
  }

  it('stores a check-in under its plant and year alone', async () => {
    expect(await keysChangedBy({ localDay: '2028-01-02' })).toEqual([
      'slowleaf:checkIns:leafy:2028',
    ])
  })

  it('stores a check-in that is dated back under last year', async () => {
    expect(await keysChangedBy({ localDay: '2027-12-30' })).toEqual([
      'slowleaf:checkIns:leafy:2027',
    ])
  })
})

it('keeps every value under 1 MB with 50 plants noted daily for 10 years', async () => {
  const tenYears = dailyCheckIns('2027-04-01', 3653, {
    actions: ['watered', 'misted', 'rotated', 'fed', 'pruned', 'wiped'],
    note: '🌱'.repeat(280),
  })
  const stories = manyPlants(50).map((plant) => storyOf(plant, tenYears))
  const phone = phoneOn('2037-04-01')
  const sizes = []
  // Measured and dropped, since together they come to a quarter of a gigabyte.
  phone.store.setItem = async (_, value) => sizes.push(Buffer.byteLength(value))

  await launch(phone).gardenStore.change((garden) => ({ ...garden, stories }))

  expect(sizes.length).toBeGreaterThan(500)
  expect(Math.max(...sizes)).toBeLessThan(1_000_000)
})
