import { screen } from '@testing-library/react-native'
import { openApp, tap } from 'test/app'
import {
  checkIn,
  dailyCheckIns,
  edit,
  pothos,
  storyOf,
  watering,
} from 'test/builders'
import { phoneOn } from 'test/launch'

const openHistory = (day, events, plant = pothos()) =>
  openApp(phoneOn(day, [storyOf(plant, events)]), '/plant/leafy/history')

const TWO_WATERINGS = [
  watering('2027-04-07', { leaf: 'good' }),
  watering('2027-04-13', { leaf: 'good' }),
]

it('invites a first check-in when there is none', async () => {
  await openHistory('2027-04-01', [])

  expect(screen.getByText('Its story starts here')).toBeOnTheScreen()
})

it('tells one check-in as a sentence, with what it did to health', async () => {
  await openHistory('2027-04-07', [
    checkIn({ localDay: '2027-04-07', soil: 'wet', leaf: 'good' }),
  ])

  expect(
    screen.getByText(
      'Soil was still wet, so you waited. The leaves looked good.',
    ),
  ).toBeOnTheScreen()
  expect(screen.getByText('Health 70 → 75')).toBeOnTheScreen()
})

it('draws only the latest few of 2,000 check-ins', async () => {
  await openHistory('2032-09-20', dailyCheckIns('2027-04-01', 2000))

  const entries = screen.getAllByRole('button', { name: /^Delete/ })
  expect(entries[0]).toHaveAccessibleName(/Today$/)
  expect(entries.length).toBeLessThan(20)
})

it('describes the health chart to a screen reader', async () => {
  await openHistory('2027-04-13', TWO_WATERINGS)

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Health went from 70 to 90 since 1 Apr',
  )
})

it('shows what deleting a check-in would change', async () => {
  await openHistory('2027-04-17', TWO_WATERINGS)

  await tap(/^Delete: .* 13 Apr$/)

  expect(screen.getByText(/^Health 90 → 74/)).toBeOnTheScreen()
})

it('shows the missed days that a deleted watering leaves', async () => {
  await openHistory('2027-04-17', TWO_WATERINGS)

  await tap(/^Delete: .* 13 Apr$/, 'Delete')

  expect(
    screen.getByText('It waited 2 days for water, from 15 Apr.'),
  ).toBeOnTheScreen()
})

it('lets an edit dated by a wrong clock be deleted', async () => {
  await openHistory('2027-04-01', [edit('2031-01-01', { stage: 'mature' })])

  await tap(/^Delete: You set its stage/, 'Delete')

  expect(screen.queryByText('Counts once its day comes')).toBeNull()
})
