import {
  careOn,
  dailyCheckIns,
  leaves,
  overwaterings,
  pothos,
} from 'test/builders'
import { moodOf } from '../mood'

const moodOn = (day, events) => moodOf(careOn(day, pothos(), events))

it('is content when only a check is due', () => {
  expect(moodOn('2027-04-07')).toBe('content')
})

it('is thirsty while water is open, whatever else is wrong', () => {
  expect(moodOn('2027-04-08', [leaves('2027-04-02', 'pests')])).toBe('thirsty')
})

it('is recovering under health 50', () => {
  expect(moodOn('2027-04-01', overwaterings('2027-04-01', 3))).toBe(
    'recovering',
  )
})

it('is recovering while the leaves are in trouble', () => {
  const events = [leaves('2027-04-02', 'drooping')]

  expect(moodOn('2027-04-02', events)).toBe('recovering')
})

it('is about to grow near the end of a stage', () => {
  const upTo86 = dailyCheckIns('2027-04-01', 12, { newGrowth: true })

  expect(moodOn('2027-04-12', upTo86)).toBe('aboutToGrow')
})

it('is wintering when all is well in December', () => {
  const care = careOn('2027-12-01', pothos({ addedOn: '2027-12-01' }))

  expect(moodOf(care)).toBe('winter')
})
