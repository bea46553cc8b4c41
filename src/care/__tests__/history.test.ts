import { pothos, storyOf, watering } from 'test/builders'
import { healthOverTime } from '../history'
import { stepsOf } from '../replay'

const pointsUntil = (to, events, most = 60) =>
  healthOverTime(stepsOf(storyOf(pothos(), events), to), {
    from: '2027-04-01',
    to,
    most,
  })

const healthOf = (points) => points.map(({ health }) => health)

it('has one point on the day the plant was added', () => {
  expect(pointsUntil('2027-04-01', [])).toEqual([
    { day: '2027-04-01', health: 70 },
  ])
})

it('rises on the day of a check-in', () => {
  expect(healthOf(pointsUntil('2027-04-03', [watering('2027-04-02')]))).toEqual(
    [70, 75, 75],
  )
})

it('falls day by day through a run of missed days', () => {
  expect(healthOf(pointsUntil('2027-04-12', [])).slice(-5)).toEqual([
    70, 67, 64, 61, 61,
  ])
})

it('spreads its points from the first day to the last', () => {
  const days = pointsUntil('2027-04-21', [], 3).map(({ day }) => day)

  expect(days).toEqual(['2027-04-01', '2027-04-11', '2027-04-21'])
})
