import { act, screen } from '@testing-library/react-native'
import { openApp, restartApp, tap, type, wait } from 'test/app'
import { manyPlants, pothos, storyOf } from 'test/builders'
import { phoneOn } from 'test/launch'

const withLeafy = () => phoneOn('2027-04-07', [storyOf(pothos())])

async function tapReminder(phone, plantId) {
  await act(() => phone.notifier.tap(plantId))
  await wait()
}

it('opens the check-in when a reminder is tapped', async () => {
  const phone = withLeafy()
  const app = await openApp(phone)

  await tapReminder(phone, 'leafy')

  expect(app.getPathname()).toBe('/plant/leafy/check-in')
})

it('keeps a half-filled check-in when another plant’s reminder is tapped', async () => {
  const phone = phoneOn(
    '2027-04-07',
    manyPlants(2).map((plant) => storyOf(plant)),
  )
  await openApp(phone, '/plant/plant-1/check-in')
  await type('Note', 'Half written')

  await tapReminder(phone, 'plant-2')
  await tap('Close')

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half written')
})

describe('a reminder that launches the app', () => {
  it('opens the check-in', async () => {
    const phone = withLeafy()
    phone.notifier.tap('leafy')

    const app = await openApp(phone)

    expect(app.getPathname()).toBe('/plant/leafy/check-in')
  })

  it('does not open it again on the next launch', async () => {
    const phone = withLeafy()
    phone.notifier.tap('leafy')
    await openApp(phone)

    const app = await restartApp(phone)

    expect(app.getPathname()).toBe('/')
  })

  it('opens Today with a note when its plant was deleted', async () => {
    const phone = withLeafy()
    phone.notifier.tap('deleted')

    const app = await openApp(phone)

    expect(app.getPathname()).toBe('/')
    expect(
      screen.getByText('That plant is no longer in your garden.'),
    ).toBeOnTheScreen()
  })
})

it('moves from another tab to Today for a deleted plant’s reminder', async () => {
  const phone = withLeafy()
  const app = await openApp(phone, '/settings')

  await tapReminder(phone, 'deleted')

  expect(app.getPathname()).toBe('/')
})

it.each(['/plant/deleted', '/plant/deleted/check-in', '/nowhere'])(
  'shows a way back from %s',
  async (link) => {
    const app = await openApp(withLeafy(), link)

    await tap('Back to Today')

    expect(app.getPathname()).toBe('/')
  },
)
