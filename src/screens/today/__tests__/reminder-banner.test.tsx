import { screen } from '@testing-library/react-native'
import { openApp, setClock, tap } from 'test/app'
import { pothos, storyOf } from 'test/builders'
import { phoneOn } from 'test/launch'

const withLeafy = () => phoneOn('2027-04-01', [storyOf(pothos())])

it('does not mention reminders before there is a plant', async () => {
  await openApp(phoneOn('2027-04-01'))

  expect(screen.queryByRole('button', { name: 'Turn on reminders' })).toBeNull()
})

it('schedules reminders once the gentle banner is accepted', async () => {
  const phone = withLeafy()
  await openApp(phone)

  await tap('Turn on reminders')

  expect(phone.notifier.pending[0].body).toBe(
    'Time to check Leafy — feel the soil before watering.',
  )
})

it('says that reminders are off after a refusal', async () => {
  const phone = withLeafy()
  phone.notifier.answer = 'deny'
  await openApp(phone)

  await tap('Turn on reminders')

  expect(screen.getByText('Reminders are off')).toBeOnTheScreen()
})

it('leads to the system’s settings when the app may not ask again', async () => {
  const phone = withLeafy()
  phone.notifier.permission.canAskAgain = false
  await openApp(phone)

  await tap('Turn on reminders')

  expect(phone.phone.systemSettingsOpened).toBe(1)
})

it('goes away when notifications were allowed outside the app', async () => {
  const phone = withLeafy()
  phone.notifier.permission.canAskAgain = false
  await openApp(phone)

  phone.notifier.permission = { granted: true, canAskAgain: true }
  await setClock(phone, '2027-04-01', '12:01')

  expect(screen.queryByText('Reminders are off')).toBeNull()
})
