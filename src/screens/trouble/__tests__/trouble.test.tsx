import { screen } from '@testing-library/react-native'
import { control, openApp, tap, wait } from 'test/app'
import { manyPlants, pothos, storyOf } from 'test/builders'
import { phoneOn } from 'test/launch'

const withLeafy = () => phoneOn('2027-04-01', [storyOf(pothos())])

describe('when the store cannot be read', () => {
  async function failToOpen() {
    const phone = withLeafy()
    phone.store.failsReads = true
    await openApp(phone)
    return phone
  }

  it('does not show an empty garden', async () => {
    await failToOpen()

    expect(screen.getByText('Your garden didn’t open')).toBeOnTheScreen()
  })

  it('opens the garden on a retry', async () => {
    const phone = await failToOpen()

    phone.store.failsReads = false
    await tap('Try again')
    await wait()

    expect(control('Open Leafy')).toBeOnTheScreen()
  })
})

it('asks for an update when the garden is in a newer format', async () => {
  const phone = withLeafy()
  phone.store.values.set('slowleaf:format', '2')

  await openApp(phone)

  expect(
    screen.getByText(/^It was saved by a newer Slowleaf/),
  ).toBeOnTheScreen()
})

it('lets the owner start again when the list of plants is damaged', async () => {
  const phone = withLeafy()
  phone.store.values.set('slowleaf:plants', '{"leafy":')
  await openApp(phone)

  await tap('Delete all data', 'Delete everything')
  await wait()

  expect(control('Add your first plant')).toBeOnTheScreen()
})

describe('when one plant’s record is damaged', () => {
  async function openDamaged() {
    const phone = phoneOn(
      '2027-04-01',
      manyPlants(2).map((plant) => storyOf(plant)),
    )
    phone.store.values.set('slowleaf:checkIns:plant-1:2027', '[{"kind":')
    await openApp(phone)
  }

  it('names it, and opens the others', async () => {
    await openDamaged()

    expect(screen.getByText(/^Couldn’t open Plant 1\./)).toBeOnTheScreen()
    expect(control('Open Plant 2')).toBeOnTheScreen()
  })

  it('lets the owner remove it', async () => {
    await openDamaged()

    await tap('Review', 'Remove for good')

    expect(screen.queryByText('Some records are damaged')).toBeNull()
  })
})

it('recovers from a render error with the garden whole', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {})
  let isBroken = true
  const isAvailable = () => {
    if (isBroken) throw new Error('A fault while drawing Settings')
    return false
  }
  await openApp({ ...withLeafy(), aiWriter: { isAvailable } })
  await tap('Settings')
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen()

  isBroken = false
  await tap('Try again')
  await wait()
  await tap('Garden')

  expect(control(/^Leafy,/)).toBeOnTheScreen()
})
