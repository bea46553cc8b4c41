import { screen } from '@testing-library/react-native'
import { addFirstPothos, openApp, tap } from 'test/app'
import { dailyCheckIns, pothos, storyOf } from 'test/builders'
import { phoneOn } from 'test/launch'

it('Acceptance 11: a deleted plant is gone everywhere, and frees its nickname', async () => {
  const phone = phoneOn('2027-04-07', [
    storyOf(pothos(), dailyCheckIns('2027-04-02', 3)),
  ])
  phone.notifier.permission.granted = true
  await openApp(phone)
  expect(phone.notifier.pending).toHaveLength(7)

  await tap('Open Leafy', 'Edit', 'Delete plant', 'Delete')

  expect(screen.getByText('No plants yet')).toBeOnTheScreen()
  expect(phone.notifier.pending).toEqual([])
  await tap('Today')
  expect(screen.queryByText('Check Leafy')).toBeNull()

  await addFirstPothos('Leafy')
  expect(screen.getByRole('heading', { name: 'Leafy' })).toBeOnTheScreen()
})

it('Acceptance 12: with notifications denied, Today has a banner and tasks still work', async () => {
  const phone = phoneOn('2027-04-01', [storyOf(pothos())])
  phone.notifier.permission = { granted: false, canAskAgain: false }
  await openApp(phone)
  expect(screen.getByText('Reminders are off')).toBeOnTheScreen()

  await tap('Done: Inspect Leafy')

  expect(screen.getByText('All caught up')).toBeOnTheScreen()
})
