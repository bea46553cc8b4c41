import { gardenOf, pothos } from 'test/builders'
import { isSameLocation, locationsIn } from '../locations'

const gardenIn = (...labels) =>
  gardenOf(labels.map((locationLabel) => pothos({ locationLabel })))

it('lists the locations in alphabetical order', () => {
  const garden = gardenIn('Study', null, 'bedroom')

  expect(locationsIn(garden)).toEqual(['bedroom', 'Study'])
})

it('lists a location once, as it was first spelled', () => {
  expect(locationsIn(gardenIn('Kitchen', 'KITCHEN'))).toEqual(['Kitchen'])
})

it('takes two spellings for the same location', () => {
  expect(isSameLocation('Kitchen', 'kitchen ')).toBe(true)
})

it('does not place a plant that has no location', () => {
  expect(isSameLocation('Kitchen', null)).toBe(false)
})
