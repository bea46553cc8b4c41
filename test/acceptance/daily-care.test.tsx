import { screen } from '@testing-library/react-native'
import { addFirstPothos, control, openApp, setClock, tap } from 'test/app'
import {
  dailyCheckIns,
  plantOf,
  pothos,
  spiderPlant,
  storyOf,
} from 'test/builders'
import { phoneOn } from 'test/launch'

it('Acceptance 1: a fresh install offers to add a plant, and has no cards', async () => {
  await openApp(phoneOn('2027-04-01'))

  expect(screen.getByText('Start with one plant')).toBeOnTheScreen()
  expect(control('Add your first plant')).toBeOnTheScreen()
  await tap('Garden')
  expect(screen.getByText('No plants yet')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /Health/ })).toBeNull()
})

it('Acceptance 2: a plant added by hand is in the Garden at health 70', async () => {
  await openApp(phoneOn('2027-04-01'))

  await addFirstPothos('Leafy')
  await tap('Back', 'Garden')

  expect(control(/Health/)).toHaveAccessibleName(
    /^Leafy, Pothos, Leafing, Health 70,/,
  )
})

it('Acceptance 5: a snake plant watered 10 days ago is due a check 3 days on', async () => {
  const plant = plantOf('snake-plant', {
    addedOn: '2027-04-11',
    lastWateredAt: '2027-04-01',
  })
  const phone = phoneOn('2027-04-11', [storyOf(plant)])
  await openApp(phone)
  expect(screen.queryByText('Check Leafy')).toBeNull()

  await setClock(phone, '2027-04-14')

  expect(screen.getByText('Check Leafy')).toBeOnTheScreen()
})

it('Acceptance 6: watering wet soil warns, then costs 10 less the leaf bonus', async () => {
  await openApp(phoneOn('2027-04-07', [storyOf(pothos())]))

  await tap('Open Leafy', 'Check in', 'Wet', 'Watered', 'Good')
  expect(screen.getByRole('alert')).toHaveTextContent(/The soil is already wet/)
  await tap('Save anyway')

  expect(
    screen.getByRole('progressbar', { name: 'Health' }),
  ).toHaveAccessibilityValue({ now: 65 })
  expect(screen.getByText('Last watered today')).toBeOnTheScreen()
})

it('Acceptance 7: a check-in at full progress brings the next stage and its layer', async () => {
  const fortnight = dailyCheckIns('2027-04-01', 14, { newGrowth: true })
  const story = storyOf(spiderPlant({ stage: 'rooting' }), fortnight)
  await openApp(phoneOn('2027-04-15', [story]), '/plant/leafy')
  expect(screen.getByText('100% to Sprouting')).toBeOnTheScreen()
  expect(screen.queryByTestId('layer-stems')).toBeNull()

  await tap('Check in', 'Slightly damp', 'Good', 'Save check-in')

  expect(screen.getByText('0% to Leafing')).toBeOnTheScreen()
  expect(screen.getByTestId('layer-stems')).toBeOnTheScreen()
  await tap('History')
  expect(
    screen.getByText('The roots have taken, and stems are rising.'),
  ).toBeOnTheScreen()
})

it('Acceptance 8: two check-ins on one day add growth once', async () => {
  await openApp(phoneOn('2027-04-07', [storyOf(pothos())]), '/plant/leafy')

  await tap('Check in', 'Dry', 'Watered', 'Good', 'Save check-in')
  await tap('Check in', 'Wet', 'Good', 'New growth', 'Save check-in')

  expect(screen.getByText('20% to Established')).toBeOnTheScreen()
})
