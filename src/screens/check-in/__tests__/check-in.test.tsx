import { screen } from '@testing-library/react-native'
import { control, openApp, tap, type, wait } from 'test/app'
import { pothos, storyOf, zzPlant } from 'test/builders'
import { heldCall } from 'test/held-call'
import { phoneOn, storedCare, storedGarden } from 'test/launch'

async function openSheet(day, plant = pothos()) {
  const phone = phoneOn(day, [storyOf(plant)])
  const app = await openApp(phone, '/plant/leafy/check-in')
  return { phone, app }
}

const storedCheckIns = async (phone) =>
  (await storedGarden(phone)).stories[0].checkIns

it('asks for the soil before it saves', async () => {
  await openSheet('2027-04-07')

  await tap('Watered', 'Save check-in')

  expect(screen.getByText('Choose how the soil feels.')).toBeOnTheScreen()
})

it('records no leaf condition that the owner did not state', async () => {
  const { phone } = await openSheet('2027-04-07')

  await tap('Dry', 'Save check-in')

  expect(await storedCheckIns(phone)).toMatchObject([{ leaf: null }])
})

it('gives the likely cause of leaf trouble and one next step', async () => {
  await openSheet('2027-04-07')

  await tap('Wet', 'Yellowing')

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Likely too much water.*Empty the saucer/,
  )
})

it('cautions against watering a ZZ plant in damp soil', async () => {
  await openSheet('2027-04-07', zzPlant())

  await tap('Slightly damp', 'Watered')

  expect(screen.getByText('ZZ Plant likes to dry right out')).toBeOnTheScreen()
})

it('counts a watering dated back from its own day', async () => {
  const { phone } = await openSheet(
    '2027-04-13',
    pothos({ addedOn: '2027-04-03' }),
  )

  await tap('Dry', 'Watered', 'Sat 10 Apr', 'Save check-in')

  expect(await storedCare(phone)).toMatchObject([
    { checkDueDay: '2027-04-16', plant: { health: 75 } },
  ])
})

it('celebrates a first new leaf', async () => {
  await openSheet('2027-04-07')

  await tap('Dry', 'New growth', 'Save check-in')

  expect(screen.getByRole('alert')).toHaveTextContent(/First new leaf/)
})

it('refuses a long note and keeps it typed', async () => {
  await openSheet('2027-04-07')

  await type('Note', 'x'.repeat(281))
  await tap('Dry', 'Save check-in')

  expect(
    screen.getByText('Keep the note to 280 characters or fewer.'),
  ).toBeOnTheScreen()
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('x'.repeat(281))
})

it('saves once when Save is tapped again during a slow save', async () => {
  const { phone } = await openSheet('2027-04-07')
  phone.store.setItem = heldCall(phone.store.setItem)

  await tap('Dry', 'Save check-in', 'Save check-in')
  phone.store.setItem.release()
  await wait()

  expect(await storedCheckIns(phone)).toHaveLength(1)
})

describe('on a full disk', () => {
  async function failToSave() {
    const { phone } = await openSheet('2027-04-07')
    phone.store.isFull = true
    await type('Note', 'Two new leaves')
    await tap('Dry', 'Save check-in')
    return phone
  }

  it('says so and stays filled', async () => {
    await failToSave()

    expect(
      screen.getByText(/^Couldn’t save. Your phone may be out of space/),
    ).toBeOnTheScreen()
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Two new leaves')
  })

  it('saves on a retry once there is room', async () => {
    const phone = await failToSave()

    phone.store.isFull = false
    await tap('Save check-in')

    expect(await storedCheckIns(phone)).toMatchObject([
      { note: 'Two new leaves' },
    ])
  })
})

describe('closing', () => {
  it('does not ask when nothing was entered', async () => {
    const { app } = await openSheet('2027-04-07')

    await tap('Close')

    expect(app.getPathname()).toBe('/')
  })

  it('keeps what was entered when the owner stays', async () => {
    await openSheet('2027-04-07')

    await tap('Dry', 'Close', 'Keep editing')

    expect(control('Dry')).toBeChecked()
  })

  it('leaves a filled sheet once the owner confirms', async () => {
    const { app } = await openSheet('2027-04-07')

    await tap('Dry', 'Close', 'Leave')

    expect(app.getPathname()).toBe('/')
  })
})
