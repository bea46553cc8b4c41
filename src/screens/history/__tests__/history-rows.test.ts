import {
  careOn,
  checkIn,
  done,
  edit,
  pothos,
  skipped,
  watering,
} from 'test/builders'
import { stepsOf } from '@/care/replay'
import { entryText } from '../entry-words'
import { historyRows } from '../history-rows'

function rowsOn(day, events) {
  const care = careOn(day, pothos(), events)
  return historyRows(care, stepsOf(care.story, day))
}

it('puts the latest day first, and the day of adding last', () => {
  const rows = rowsOn('2027-04-07', [
    done('2027-04-03', 'inspect'),
    watering('2027-04-07'),
  ])

  expect(rows.flatMap((row) => row.day ?? [])).toEqual([
    '2027-04-07',
    '2027-04-03',
    '2027-04-01',
  ])
})

it('gives one heading to all that happened on a day', () => {
  const rows = rowsOn('2027-04-01', [
    done('2027-04-01', 'inspect'),
    watering('2027-04-01'),
  ])

  expect(rows.map((row) => row.kind)).toEqual([
    'day',
    'entry',
    'entry',
    'landmark',
  ])
})

it('sets a milestone above the check-in that earned it', () => {
  const rows = rowsOn('2027-04-07', [
    watering('2027-04-07', { newGrowth: true }),
  ])

  expect(rows.slice(1, 3)).toMatchObject([
    { milestone: { kind: 'firstNewLeaf' } },
    { kind: 'entry' },
  ])
})

it.each([
  [
    checkIn({ soil: 'dry', actions: ['watered', 'fed', 'pruned', 'wiped'] }),
    'Soil was dry, so you watered. You fed it, pruned it and wiped the leaves.',
  ],
  [skipped('2027-04-01', 'rotate'), 'You skipped turning the pot.'],
  [
    edit('2027-04-01', { waterEveryDays: 10 }),
    'You set its rhythm to every 10 days.',
  ],
  [
    { kind: 'missed', localDay: '2027-04-09', count: 1 },
    'It waited a day for water.',
  ],
])('words event %# as a sentence', (event, sentence) => {
  expect(entryText(event, '2027-04-20')).toBe(sentence)
})
