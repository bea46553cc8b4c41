import { screen } from '@testing-library/react-native'
import { control, openApp, tap, type, wait } from 'test/app'
import { phoneOn, storedCare } from 'test/launch'

async function scanWith(outcome) {
  const phone = phoneOn('2027-04-01')
  phone.vision.outcome = outcome
  await openApp(phone, '/add')
  await tap('Scan', /camera/)
  return phone
}

async function saveAs(nickname) {
  await tap('Next')
  await type('Nickname', nickname)
  await tap('Save plant')
}

it('says that the photo leaves the phone before asking for one', async () => {
  const phone = phoneOn('2027-04-01')
  await openApp(phone, '/add')

  await tap('Scan')

  expect(screen.getByText('The photo leaves your phone')).toBeOnTheScreen()
  expect(phone.photoPicker.asked).toEqual([])
})

it('shows the match, its confidence and the stage', async () => {
  await scanWith('match')

  expect(screen.getByText('Monstera Deliciosa · 92% match')).toBeOnTheScreen()
  expect(control('Change Stage: Established')).toBeOnTheScreen()
})

it('lets the owner overrule the match', async () => {
  const phone = await scanWith('match')

  await tap(/^Change Species/, 'Pothos', /^Change Stage/, 'Mature')
  await saveAs('Leafy')

  const [{ plant }] = await storedCare(phone)
  expect(plant).toMatchObject({ speciesId: 'pothos', stage: 'mature' })
})

it('shows a kept photo on the new plant', async () => {
  await scanWith('match')

  await tap('Keep this photo')
  await saveAs('Monty')

  expect(screen.getByLabelText('Photo of Monty')).toBeOnTheScreen()
})

it('leaves no file when the photo is not kept', async () => {
  const phone = await scanWith('match')

  await saveAs('Monty')

  expect(await phone.photos.names()).toEqual([])
})

it('opens Manual when the service fails', async () => {
  await scanWith('error')

  expect(screen.getByText('Scanning needs a connection')).toBeOnTheScreen()
})

it('opens Manual after 20 seconds with no answer', async () => {
  await scanWith('timeout')

  await wait(20_000)

  expect(screen.getByText('Scanning needs a connection')).toBeOnTheScreen()
})

it('stays on the scan step after Cancel', async () => {
  await scanWith('timeout')

  await tap('Cancel scan')
  await wait(20_000)

  expect(screen.getByText('Frame the whole plant')).toBeOnTheScreen()
})

it('explains a denied camera', async () => {
  const phone = phoneOn('2027-04-01')
  phone.photoPicker.outcome = 'denied'
  await openApp(phone, '/add')

  await tap('Scan', /camera/)

  expect(screen.getByText(/^Slowleaf can’t use the camera/)).toBeOnTheScreen()
})

it('says that scanning is not set up in a build with no address', async () => {
  await openApp({ ...phoneOn('2027-04-01'), vision: null }, '/add')

  expect(screen.getByText(/^Scanning isn’t set up/)).toBeOnTheScreen()
  expect(control('Scan')).toBeDisabled()
})
