import {
  dayInWords,
  dayLabel,
  dayOfMonth,
  fullDate,
  timeLabel,
  weekday,
} from '../dates'

it.each([
  ['2027-05-09', 'yesterday'],
  ['2027-05-10', 'today'],
  ['2027-05-11', 'tomorrow'],
  ['2027-05-12', '12 May'],
  ['2028-01-01', '1 Jan 2028'],
])('on 10 May 2027, calls %s "%s"', (day, words) => {
  expect(dayInWords(day, '2027-05-10')).toBe(words)
})

it('capitalises a day that stands alone', () => {
  expect(dayLabel('2027-05-11', '2027-05-10')).toBe('Tomorrow')
})

it('writes a full date', () => {
  // Releases of the locale data differ on the comma.
  expect(fullDate('2027-06-01')).toMatch(/^Tuesday,? 1 June$/)
})

it('names the weekday', () => {
  expect(weekday('2027-06-01')).toBe('Tue')
})

it('numbers the day of the month', () => {
  expect(dayOfMonth('2027-06-01')).toBe('1')
})

it('shows a time of day unshifted by the zone', () => {
  expect(timeLabel('09:05')).toMatch(/\b0?9\D+05/)
})
