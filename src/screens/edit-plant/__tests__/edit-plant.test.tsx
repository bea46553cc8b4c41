import { screen } from '@testing-library/react-native'
import { control, openApp, tap, type } from 'test/app'
import { edit, pothos, storyOf } from 'test/builders'
import { phoneOn, storedCare } from 'test/launch'

async function openEdit(story = storyOf(pothos())) {
  const phone = phoneOn('2027-04-03', [story])
  const app = await openApp(phone, '/plant/leafy')
  await tap('Edit')
  return { phone, app }
}

it('lets a plant keep its nickname in another case', async () => {
  await openEdit()

  await type('Nickname', 'LEAFY')
  await tap('Save changes')

  expect(screen.getByRole('heading', { name: 'LEAFY' })).toBeOnTheScreen()
})

it('warns that a new stage restarts growth', async () => {
  await openEdit()

  await tap(/^Change Stage/, 'Mature')

  expect(screen.getByText('A new stage restarts growth')).toBeOnTheScreen()
})

it('sets the owner’s own rhythm', async () => {
  await openEdit()

  await tap('Your own rhythm', 'One day more', 'One day more', 'Save changes')

  expect(screen.getByText('Water every 9 days')).toBeOnTheScreen()
})

it('goes no shorter than a rhythm of 2 days', async () => {
  await openEdit(storyOf(pothos(), [edit('2027-04-02', { waterEveryDays: 2 })]))

  expect(control('One day fewer')).toBeDisabled()
})

it('clears the owner’s rhythm when the species changes', async () => {
  await openEdit(storyOf(pothos(), [edit('2027-04-02', { waterEveryDays: 3 })]))

  await tap(/^Change Species/, 'ZZ Plant', 'Save changes')

  expect(screen.getByText('Water every 14 days')).toBeOnTheScreen()
})

it('adds a photo without sending it anywhere', async () => {
  const { phone } = await openEdit()

  await tap(/library/, 'Save changes')

  expect(screen.getByLabelText('Photo of Leafy')).toBeOnTheScreen()
  expect(phone.vision.requests).toBe(0)
})

it('removes the photo', async () => {
  await openEdit(storyOf(pothos({ photoPath: 'leafy-1.jpg' })))

  await tap('Remove photo', 'Save changes')

  expect(screen.queryByLabelText('Photo of Leafy')).toBeNull()
})

it('keeps the plant when its deletion is cancelled', async () => {
  const { phone } = await openEdit()

  await tap('Delete plant', 'Cancel')

  expect(await storedCare(phone)).toHaveLength(1)
})

it('does not ask about unsaved changes after a deletion', async () => {
  const { app } = await openEdit()

  await type('Nickname', 'Fern')
  await tap('Delete plant', 'Delete')

  expect(app.getPathname()).toBe('/garden')
})
