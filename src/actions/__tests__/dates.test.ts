import { pothos, storyOf } from 'test/builders'
import { launch, newCheckIn, newPlant, phoneOn, storedCare } from 'test/launch'

/** A 7-day plant is added and watered at this local time, to health 75. */
async function wateredAt(day, time) {
  const phone = phoneOn(day)
  phone.clock.set(day, time)
  const app = launch(phone)
  await app.saveCheckIn(await app.addPlant(newPlant()), newCheckIn())
  return phone
}

it('next checks on 7 June a 7-day plant watered at 00:30 on 1 June', async () => {
  const [care] = await storedCare(await wateredAt('2027-06-01', '00:30'))

  expect(care.checkDueDay).toBe('2027-06-07')
})

it('next checks on 7 June a 7-day plant watered at 23:30 on 1 June', async () => {
  const [care] = await storedCare(await wateredAt('2027-06-01', '23:30'))

  expect(care.checkDueDay).toBe('2027-06-07')
})

it.each([
  ['spring', '2027-03-25', '23:30', '2027-03-31'],
  ['autumn', '2027-10-28', '00:30', '2027-11-03'],
])(
  'counts the next check in days across the %s clock change',
  async (_, day, time, checkDueDay) => {
    const [care] = await storedCare(await wateredAt(day, time))

    expect(care.checkDueDay).toBe(checkDueDay)
  },
)

it.each([
  [23, '2027-03-20', '2027-03-29'],
  [25, '2027-10-23', '2027-11-01'],
])(
  'charges a missed day of %i hours once, at midnight',
  async (_, day, dayAfterChange) => {
    const phone = await wateredAt(day, '12:00')

    phone.clock.set(dayAfterChange, '00:00')

    const [care] = await storedCare(phone)
    expect(care.plant.health).toBe(72)
  },
)

it('charges nothing in the last hour of a 25-hour day', async () => {
  const phone = await wateredAt('2027-10-23', '12:00')

  phone.clock.set('2027-10-31', '23:59')

  const [care] = await storedCare(phone)
  expect(care.plant.health).toBe(75)
})

it('adds no second day’s growth when a flight west repeats a date', async () => {
  const phone = phoneOn('2027-04-08', [storyOf(pothos())])
  const app = launch(phone)
  await app.saveCheckIn('leafy', newCheckIn())
  phone.clock.set('2027-04-07', '22:00')

  const care = await app.saveCheckIn('leafy', newCheckIn())

  expect(care.plant.stageProgress).toBe(20)
})
