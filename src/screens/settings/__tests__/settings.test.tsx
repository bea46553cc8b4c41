import { screen } from '@testing-library/react-native'
import { control, openApp, pick, setClock, tap } from 'test/app'
import { pothos, storyOf } from 'test/builders'
import { phoneOn, storedGarden } from 'test/launch'

async function openSettings(prepare) {
  const phone = phoneOn('2027-04-01', [storyOf(pothos())])
  phone.notifier.permission.granted = true
  prepare?.(phone)
  await openApp(phone, '/settings')
  return phone
}

it('moves the reminders to a newly picked time', async () => {
  const phone = await openSettings()

  await tap(/^Reminder time/)
  await pick(new Date(2027, 3, 1, 18, 30))

  expect(phone.notifier.pending[0].at.time).toBe('18:30')
})

it('presets the seasons from the phone’s region', async () => {
  await openSettings(({ phone }) => Object.assign(phone, { region: 'NZ' }))

  expect(control('Southern')).toBeChecked()
})

it('stores a change of seasons', async () => {
  const phone = await openSettings()

  await tap('None')

  expect((await storedGarden(phone)).settings.seasons).toBe('none')
})

it('leaves no key, photo or reminder after Delete all data', async () => {
  const phone = await openSettings()
  await tap(
    'Local weather',
    'Garden',
    /^Leafy,/,
    'Edit',
    /library/,
    'Save changes',
    'Back',
  )

  await tap('Settings', 'Delete all data', 'Delete everything')

  expect(await phone.store.getAllKeys()).toEqual([])
  expect(await phone.photos.names()).toEqual([])
  expect(phone.notifier.pending).toEqual([])
})

describe('local weather', () => {
  it('shows in the plant’s scene', async () => {
    await openSettings()

    await tap('Local weather', 'Garden', /^Leafy,/)

    expect(screen.getByRole('img', { name: /Rain, daytime/ })).toBeOnTheScreen()
  })

  it('says when the area is not covered', async () => {
    const phone = await openSettings()
    phone.weather.outcome = 'outOfCoverage'

    await tap('Local weather')

    expect(
      screen.getByText('Weather not available for your area'),
    ).toBeOnTheScreen()
  })

  it('turns itself off when location is taken away later', async () => {
    const phone = await openSettings()
    await tap('Local weather')

    phone.locator.allowed = false
    await setClock(phone, '2027-04-01', '12:01')

    expect(control('Local weather')).not.toBeChecked()
  })

  it('says that it is not set up in a build with no address', async () => {
    await openSettings((phone) => Object.assign(phone, { weather: null }))

    expect(screen.getByText(/^Weather isn’t set up/)).toBeOnTheScreen()
    expect(control('Local weather')).toBeDisabled()
  })
})
