import { screen } from '@testing-library/react-native'
import {
  control,
  openApp,
  restartApp,
  setClock,
  tap,
  touch,
  wait,
} from 'test/app'
import { manyPlants, pothos, storyOf } from 'test/builders'
import { heldCall } from 'test/held-call'
import { phoneOn, storedCare, storedGarden } from 'test/launch'

const twoDue = () =>
  phoneOn(
    '2027-04-07',
    manyPlants(2).map((plant) => storyOf(plant)),
  )

const lastWaterings = async (phone) =>
  (await storedCare(phone)).map(({ plant }) => plant.lastWateredAt)

it('waters the next due plant in one tap from launch', async () => {
  const phone = twoDue()
  await openApp(phone)

  await tap('Dry, watered: Plant 1')

  expect(await lastWaterings(phone)).toEqual(['2027-04-07', '2027-04-01'])
})

it('brings the next plant after an answer', async () => {
  await openApp(twoDue())

  await tap('Wet: Plant 1')

  expect(control('Next soil check: Plant 2')).toBeOnTheScreen()
})

it('tells what the answer changed, and when the next check is', async () => {
  await openApp(twoDue())

  await tap('Dry, watered: Plant 1')

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Health 70 → 75.*Next check 13 Apr/,
  )
})

it('never answers for the next plant on a slow double tap', async () => {
  const phone = twoDue()
  await openApp(phone)

  await touch('Dry, watered: Plant 1')
  await wait(400)
  await tap('Dry, watered: Plant 2')

  expect(await lastWaterings(phone)).toEqual(['2027-04-07', '2027-04-01'])
})

it('saves once when tapped again during a slow save', async () => {
  const phone = twoDue()
  await openApp(phone)
  phone.store.setItem = heldCall(phone.store.setItem)

  await tap('Dry, watered: Plant 1', 'Dry, watered: Plant 1')
  phone.store.setItem.release()
  await wait()

  expect((await storedGarden(phone)).stories[0].checkIns).toHaveLength(1)
})

it('undoes a wrong answer an hour and a restart later', async () => {
  const phone = phoneOn('2027-04-07', [storyOf(pothos())])
  phone.notifier.permission.granted = true
  await openApp(phone)
  await tap('Dry, watered: Leafy')
  await setClock(phone, '2027-04-07', '13:00')
  await restartApp(phone)

  await tap('Undo: Watered Leafy')

  const [{ plant }] = await storedCare(phone)
  expect(plant).toMatchObject({
    lastWateredAt: '2027-04-01',
    health: 70,
    stageProgress: 0,
  })
  expect(phone.notifier.pending.map(({ at }) => at.day)).toContain('2027-04-08')
})
