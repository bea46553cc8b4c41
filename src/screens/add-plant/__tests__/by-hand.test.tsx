import { screen } from '@testing-library/react-native'
import { control, openApp, pick, pressAndroidBack, tap, type } from 'test/app'
import { manyPlants, pothos, storyOf } from 'test/builders'
import { phoneOn } from 'test/launch'

async function reachDetails(stories) {
  const phone = phoneOn('2027-04-10', stories)
  const app = await openApp(phone, '/add')
  await tap('Manual', 'Pothos', 'Next', 'Leafing', 'Next')
  return { phone, app }
}

it('gives each species’ light and pet safety in the picker', async () => {
  await openApp(phoneOn('2027-04-10'), '/add')

  await tap('Manual')

  expect(control('Spider Plant')).toHaveTextContent(/Medium light.*Pet-safe/)
})

it('asks for a nickname when there is none', async () => {
  await reachDetails()

  await type('Nickname', '   ')
  await tap('Save plant')

  expect(screen.getByText('Give your plant a nickname.')).toBeOnTheScreen()
})

it.each([
  ['Nickname', 'x'.repeat(31), 'Keep the nickname to 30 characters or fewer.'],
  ['Nickname', ' LEAFY ', 'Another plant already has this nickname.'],
  ['Location', 'x'.repeat(41), 'Keep the location to 40 characters or fewer.'],
])('refuses the %s "%s" and keeps it typed', async (field, text, message) => {
  await reachDetails([storyOf(pothos())])
  await type('Nickname', 'Fern')

  await type(field, text)
  await tap('Save plant')

  expect(screen.getByText(message)).toBeOnTheScreen()
  expect(screen.getByLabelText(field)).toHaveDisplayValue(text)
})

it('refuses a last-watered date in the future', async () => {
  await reachDetails()

  await tap('Pick a date')
  await pick(new Date(2027, 3, 12))

  expect(screen.getByText(/^That date is in the future/)).toBeOnTheScreen()
})

it('saves the last-watered date that was picked', async () => {
  await reachDetails()
  await type('Nickname', 'Fern')

  await tap('Pick a date')
  await pick(new Date(2027, 3, 5))
  await tap('Save plant')

  expect(screen.getByText('Last watered 5 Apr')).toBeOnTheScreen()
})

it('offers earlier locations as chips', async () => {
  await reachDetails([storyOf(pothos({ locationLabel: 'Kitchen' }))])

  await tap('Kitchen')

  expect(screen.getByLabelText('Location')).toHaveDisplayValue('Kitchen')
})

it('says before anything is typed that a 51st plant will not fit', async () => {
  await openApp(
    phoneOn(
      '2027-04-01',
      manyPlants(50).map((plant) => storyOf(plant)),
    ),
    '/add',
  )

  expect(screen.getByText(/^Your garden holds 50 plants/)).toBeOnTheScreen()
})

it('goes back one step on Android’s back button', async () => {
  await reachDetails()

  await pressAndroidBack()

  expect(control('Leafing')).toBeChecked()
})
