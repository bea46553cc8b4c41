import { careOn, pothos } from 'test/builders'
import { isWinter, seasonsIn } from '../seasons'

const MONTHS = '01 02 03 04 05 06 07 08 09 10 11 12'.split(' ')

const winterMonths = (seasons) =>
  MONTHS.filter((month) => isWinter(`2027-${month}-01`, seasons))

it('has winter from November to February in the north', () => {
  expect(winterMonths('north')).toEqual(['01', '02', '11', '12'])
})

it('has winter from May to August in the south', () => {
  expect(winterMonths('south')).toEqual(['05', '06', '07', '08'])
})

it('has no winter without seasons', () => {
  expect(winterMonths('none')).toEqual([])
})

it.each([
  ['FR', 'north'],
  ['AU', 'south'],
  ['SG', 'none'],
  [null, 'north'],
])('presets the region %s to %s', (region, seasons) => {
  expect(seasonsIn(region)).toBe(seasons)
})

it('keeps the water interval in winter', () => {
  const care = careOn('2027-12-01', pothos({ addedOn: '2027-12-01' }))

  expect(care.checkDueDay).toBe('2027-12-07')
})
