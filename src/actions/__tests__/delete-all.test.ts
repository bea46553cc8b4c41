import { manyPlants } from 'test/builders'
import { fakeAiWriter } from 'test/fake-ai-writer'
import { heldCall } from 'test/held-call'
import { launch, newPlant, phoneOn, storedCare } from 'test/launch'
import { aiLinesFor } from '../ai-lines'
import { createWeatherActions } from '../weather'
import { remindedPhone } from './reminded-phone'

const NOTHING = { keys: [], photos: [], pending: [], tray: [] }

/** A phone that holds every kind of key, a photo and a delivered reminder. */
async function livedInPhone() {
  const { phone, app, sync } = await remindedPhone(
    '2027-04-07',
    '08:00',
    manyPlants(2),
  )
  phone.aiWriter = fakeAiWriter(() => 'Hello there.')
  const weather = createWeatherActions(phone, app.gardenStore, app)
  await weather.turnOn()
  await weather.refresh()
  await app.answerSoil('plant-1', 'dry')
  await app.finishChore('plant-1', 'inspect')
  const care = await app.editPlant('plant-1', { photo: 'photo' })
  await aiLinesFor(phone, app.gardenStore, care)
  phone.clock.set('2027-04-07', '10:00')

  /** Like any change, Delete all data is followed by a reminder sync. */
  async function whatIsLeft() {
    await sync()
    return {
      keys: await phone.store.getAllKeys(),
      photos: await phone.photos.names(),
      pending: phone.notifier.pending,
      tray: phone.notifier.tray,
    }
  }

  async function deleteAllDuring(work, held) {
    await held.started
    await app.deleteAllData()
    held.release()
    await work
  }
  return { phone, app, sync, weather, whatIsLeft, deleteAllDuring }
}

it('leaves no key, photo or reminder', async () => {
  const { app, whatIsLeft } = await livedInPhone()

  await app.deleteAllData()

  expect(await whatIsLeft()).toEqual(NOTHING)
})

it('leaves nothing with a reminder sync in flight', async () => {
  const { phone, sync, whatIsLeft, deleteAllDuring } = await livedInPhone()
  phone.notifier.schedule = heldCall(phone.notifier.schedule)

  await deleteAllDuring(sync(), phone.notifier.schedule)

  expect(await whatIsLeft()).toEqual(NOTHING)
})

it('leaves nothing with a weather refresh in flight', async () => {
  const { phone, weather, whatIsLeft, deleteAllDuring } = await livedInPhone()
  phone.weather.current = heldCall(phone.weather.current)

  await deleteAllDuring(weather.refresh(), phone.weather.current)

  expect(await whatIsLeft()).toEqual(NOTHING)
})

it('leaves nothing with an AI line in flight', async () => {
  const { phone, app, whatIsLeft, deleteAllDuring } = await livedInPhone()
  const [, care] = await storedCare(phone)
  phone.aiWriter.write = heldCall(phone.aiWriter.write)

  await deleteAllDuring(
    aiLinesFor(phone, app.gardenStore, care),
    phone.aiWriter.write,
  )

  expect(await whatIsLeft()).toEqual(NOTHING)
})

it('clears a garden that cannot be opened', async () => {
  const phone = phoneOn('2027-04-01')
  phone.store.values.set('slowleaf:plants', '{"leafy":{')

  await launch(phone).deleteAllData()

  expect(await storedCare(phone)).toEqual([])
})

it('puts the settings back to their defaults', async () => {
  const { app } = await livedInPhone()

  await app.deleteAllData()

  expect((await app.gardenStore.open()).settings.weatherOn).toBe(false)
})

it('lets a new garden begin without a restart', async () => {
  const { phone, app } = await livedInPhone()
  await app.deleteAllData()

  await app.addPlant(newPlant())

  expect(await phone.store.getAllKeys()).toEqual([
    'slowleaf:format',
    'slowleaf:plants',
  ])
})
