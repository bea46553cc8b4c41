import {
  addDays,
  dateAt,
  daysBetween,
  isDay,
  isTimeOfDay,
  momentOf,
} from '../day'

it.each([
  ['the end of a month', '2027-04-30', '2027-05-02'],
  ['the end of a year', '2027-12-31', '2028-01-02'],
  ['a leap day', '2028-02-28', '2028-03-01'],
  ['the spring clock change', '2027-03-27', '2027-03-29'],
  ['the autumn clock change', '2027-10-30', '2027-11-01'],
])('adds two days across %s', (_, from, to) => {
  expect(addDays(from, 2)).toBe(to)
})

it('goes back with a negative count', () => {
  expect(addDays('2027-03-01', -1)).toBe('2027-02-28')
})

it.each([
  ['spring', '2027-03-27', '2027-03-29'],
  ['autumn', '2027-10-30', '2027-11-01'],
])('counts whole days across the %s clock change', (_, from, to) => {
  expect(daysBetween(from, to)).toBe(2)
})

it('reads the local day just after midnight', () => {
  expect(momentOf(new Date(2027, 5, 1, 0, 30))).toMatchObject({
    day: '2027-06-01',
    time: '00:30',
  })
})

it('reads the local day just before midnight', () => {
  expect(momentOf(new Date(2027, 11, 31, 23, 59))).toMatchObject({
    day: '2027-12-31',
    time: '23:59',
  })
})

it.each(['2027-03-28', '2027-10-31'])(
  'finds 09:00 by the wall clock as the clocks change on %s',
  (day) => {
    expect(dateAt(day, '09:00').getHours()).toBe(9)
  },
)

it('takes a leap day for a day', () => {
  expect(isDay('2028-02-29')).toBe(true)
})

it.each([
  '2027-02-29',
  '2027-13-01',
  '2027-4-1',
  '2027-04-01T00:00Z',
  '',
  20270401,
  null,
])('does not take %p for a day', (value) => {
  expect(isDay(value)).toBe(false)
})

it.each(['00:00', '23:59'])('takes %s for a time of day', (value) => {
  expect(isTimeOfDay(value)).toBe(true)
})

it.each(['24:00', '09:60', '9:00', 900])(
  'does not take %p for a time of day',
  (value) => {
    expect(isTimeOfDay(value)).toBe(false)
  },
)
