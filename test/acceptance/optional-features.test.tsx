import { screen } from '@testing-library/react-native'
import { control, openApp, tap } from 'test/app'
import { pothos, storyOf } from 'test/builders'
import { phoneOn } from 'test/launch'

it('Acceptance 3: Scan in airplane mode says so and opens Manual', async () => {
  const phone = phoneOn('2027-04-01')
  phone.phone.offline = true
  await openApp(phone)

  await tap('Add your first plant', 'Scan')

  expect(screen.getByText('Scanning needs a connection')).toBeOnTheScreen()
  expect(screen.getAllByRole('radio')).toHaveLength(8)
})

it('Acceptance 4: a scan at confidence 0.4 preselects no species', async () => {
  const phone = phoneOn('2027-04-01')
  phone.vision.outcome = 'unsure'
  await openApp(phone)

  await tap('Add your first plant', 'Scan', /camera/)

  expect(screen.getByText('Not sure — pick the species')).toBeOnTheScreen()
  expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(8)
})

it('Acceptance 9: with location denied, weather goes back to off with a note', async () => {
  const phone = phoneOn('2027-04-01')
  phone.locator.answer = 'deny'
  await openApp(phone)

  await tap('Settings', 'Local weather')

  expect(control('Local weather')).not.toBeChecked()
  expect(
    screen.getByText('Weather is off because location isn’t allowed'),
  ).toBeOnTheScreen()
})

it('Acceptance 10: with no model, the brief is a template and the AI toggle is disabled', async () => {
  await openApp(phoneOn('2027-04-01', [storyOf(pothos())]))

  await tap('Open Leafy')
  expect(
    screen.getByText(/^Young leaves are unrolling along the vine/),
  ).toBeOnTheScreen()
  await tap('Back', 'Settings')
  expect(control('AI briefs')).toBeDisabled()
})
