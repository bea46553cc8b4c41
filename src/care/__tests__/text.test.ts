import { compareNames, lengthOf, nameKey, tidyName, tidyNote } from '../text'

it('trims a name', () => {
  expect(tidyName('  Leafy ')).toBe('Leafy')
})

it('collapses the spaces inside a name', () => {
  expect(tidyName('Big \u00A0 green\nfriend')).toBe('Big green friend')
})

it('drops invisible spaces from a name', () => {
  expect(tidyName('Lea\u200Bfy')).toBe('Leafy')
})

it('keeps the joiner inside an emoji', () => {
  expect(tidyName('👩\u200D🌾')).toBe('👩\u200D🌾')
})

it('keeps the line breaks inside a note', () => {
  expect(tidyNote(' One leaf\nTwo roots\n')).toBe('One leaf\nTwo roots')
})

it.each([
  ['case', 'Café', 'CAFÉ'],
  ['encoding', 'Caf\u00E9', 'Cafe\u0301'],
  ['spacing', 'Big Leaf', ' Big  Leaf '],
  ['how a capital is spelled', 'Straße', 'STRASSE'],
  ['the style of an emoji', '\u2618', '\u2618\uFE0F'],
])('takes names that differ only in %s as the same', (_, one, other) => {
  expect(nameKey(one)).toBe(nameKey(other))
})

it('tells apart names that differ by an accent', () => {
  expect(nameKey('Rose')).not.toBe(nameKey('Rosé'))
})

it('counts length in code points', () => {
  expect(lengthOf('🌱🌿é')).toBe(3)
})

it('sorts the numbers in names by value', () => {
  expect(['Fern 10', 'Fern 2'].sort(compareNames)).toEqual([
    'Fern 2',
    'Fern 10',
  ])
})
