import { manyPlants, pothos, storyOf } from 'test/builders'
import {
  launch,
  newCheckIn,
  newPlant,
  phoneOn,
  storedCare,
  storedGarden,
} from 'test/launch'

const phoneWithLeafy = () => phoneOn('2027-04-07', [storyOf(pothos())])

describe('opening', () => {
  it('finds no plants on a new phone', async () => {
    expect(await storedCare(phoneOn('2027-04-01'))).toEqual([])
  })

  it('writes nothing on a new phone', async () => {
    const phone = phoneOn('2027-04-01')

    await storedGarden(phone)

    expect(phone.store.values.size).toBe(0)
  })
})

describe('a failed read', () => {
  it('is not taken for an empty garden', async () => {
    const phone = phoneWithLeafy()
    phone.store.failsReads = true

    await expect(storedGarden(phone)).rejects.toThrow('cannot be read')
  })

  it('is not taken for a plant with no check-ins', async () => {
    const phone = phoneWithLeafy()
    phone.store.values.set(
      'slowleaf:checkIns:leafy:2027',
      '[]'.padEnd(3_000_000),
    )

    await expect(storedGarden(phone)).rejects.toThrow('Row too big')
  })

  it('lets no change overwrite the garden', async () => {
    const phone = phoneWithLeafy()
    const before = new Map(phone.store.values)
    phone.store.failsReads = true

    await expect(launch(phone).addPlant(newPlant())).rejects.toThrow()

    expect(phone.store.values).toEqual(before)
  })

  it('can be tried again', async () => {
    const phone = phoneWithLeafy()
    const { gardenStore } = launch(phone)
    phone.store.failsReads = true
    await expect(gardenStore.open()).rejects.toThrow()

    phone.store.failsReads = false

    expect((await gardenStore.open()).stories).toHaveLength(1)
  })
})

describe('a save on a full disk', () => {
  async function failedSave() {
    const phone = phoneWithLeafy()
    const onChange = jest.fn()
    const app = launch(phone, onChange)
    phone.store.isFull = true
    await expect(app.saveCheckIn('leafy', newCheckIn())).rejects.toThrow('full')
    phone.store.isFull = false
    return { phone, app, onChange }
  }

  it('is not announced to the screens', async () => {
    const { onChange } = await failedSave()

    expect(onChange).not.toHaveBeenCalled()
  })

  it('lands once when it is tried again', async () => {
    const { phone, app } = await failedSave()

    await app.saveCheckIn('leafy', newCheckIn())

    const [leafy] = await storedCare(phone)
    expect(leafy.story.checkIns).toHaveLength(1)
  })

  it('does not ride along with the next change', async () => {
    const { phone, app } = await failedSave()

    await app.finishChore('leafy', 'inspect')

    const [leafy] = await storedCare(phone)
    expect(leafy.story.checkIns).toEqual([])
  })
})

it('lands all of 100 quick taps across plants', async () => {
  const plants = manyPlants(50)
  const phone = phoneOn(
    '2027-04-07',
    plants.map((plant) => storyOf(plant)),
  )
  const app = launch(phone)

  await Promise.all(
    plants.flatMap(({ id }) => [
      app.answerSoil(id, 'dry'),
      app.finishChore(id, 'inspect'),
    ]),
  )

  const { stories } = await storedGarden(phone)
  expect(
    stories.flatMap(({ checkIns, marks }) => [...checkIns, ...marks]),
  ).toHaveLength(100)
})

it('leaves the other plants’ stories the very same objects', async () => {
  const phone = phoneOn(
    '2027-04-07',
    manyPlants(2).map((plant) => storyOf(plant)),
  )
  const app = launch(phone)
  const before = await app.gardenStore.open()

  await app.answerSoil('plant-1', 'dry')

  expect((await app.gardenStore.open()).stories[1]).toBe(before.stories[1])
})

it('stamps the format with the first save', async () => {
  const phone = phoneOn('2027-04-01')

  await launch(phone).addPlant(newPlant())

  expect(phone.store.values.get('slowleaf:format')).toBe('1')
})
