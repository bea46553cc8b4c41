import { careOn, gardenOf, manyPlants, pothos } from 'test/builders'
import {
  checkInDayProblem,
  futureProblem,
  locationProblem,
  nicknameProblem,
  noteProblem,
  rhythmProblem,
  roomProblem,
} from '../problems'

describe('a nickname', () => {
  const garden = gardenOf([pothos({ id: 'cafe', nickname: 'Café' })])

  it('may not be blank', () => {
    expect(nicknameProblem(' \u200B ', garden)).toBe('nicknameEmpty')
  })

  it('may have 30 code points', () => {
    expect(nicknameProblem('🌱'.repeat(30), garden)).toBeNull()
  })

  it('may not have 31', () => {
    expect(nicknameProblem('a'.repeat(31), garden)).toBe('nicknameTooLong')
  })

  it('is measured once it is trimmed', () => {
    expect(nicknameProblem(` ${'a'.repeat(30)} `, garden)).toBeNull()
  })

  it('may not be another plant’s in another case and encoding', () => {
    expect(nicknameProblem('CAFE\u0301', garden)).toBe('nicknameTaken')
  })

  it('may be the plant’s own', () => {
    expect(nicknameProblem('CAFÉ', garden, 'cafe')).toBeNull()
  })
})

it.each([
  [0, null],
  [40, null],
  [41, 'locationTooLong'],
])('finds in a location of %i characters: %s', (length, problem) => {
  expect(locationProblem('🪟'.repeat(length))).toBe(problem)
})

it.each([
  [0, null],
  [280, null],
  [281, 'noteTooLong'],
])('finds in a note of %i characters: %s', (length, problem) => {
  expect(noteProblem('🌱'.repeat(length))).toBe(problem)
})

it.each([
  [49, null],
  [50, 'gardenFull'],
])('finds in adding to %i plants: %s', (count, problem) => {
  expect(roomProblem(gardenOf(manyPlants(count)))).toBe(problem)
})

describe('a last-watered date', () => {
  it('may be today', () => {
    expect(futureProblem('2027-04-01', '2027-04-01')).toBeNull()
  })

  it('may be unknown', () => {
    expect(futureProblem(null, '2027-04-01')).toBeNull()
  })

  it('may not be tomorrow', () => {
    expect(futureProblem('2027-04-02', '2027-04-01')).toBe('futureDate')
  })
})

describe('a check-in’s date', () => {
  const care = careOn('2027-04-20', pothos())

  it('may be 14 days back', () => {
    expect(checkInDayProblem('2027-04-06', care)).toBeNull()
  })

  it('may not be 15 days back', () => {
    expect(checkInDayProblem('2027-04-05', care)).toBe('tooFarBack')
  })

  it('may not be before the plant was added', () => {
    const justAdded = careOn('2027-04-02', pothos({ addedOn: '2027-04-01' }))

    expect(checkInDayProblem('2027-03-31', justAdded)).toBe('tooFarBack')
  })

  it('may not be tomorrow', () => {
    expect(checkInDayProblem('2027-04-21', care)).toBe('futureDate')
  })
})

describe('the owner’s rhythm', () => {
  it.each([2, 60, null])('may be %s', (days) => {
    expect(rhythmProblem(days)).toBeNull()
  })

  it.each([0, 1, 61, 7.5, Number.NaN])('may not be %s', (days) => {
    expect(rhythmProblem(days)).toBe('rhythmOutOfRange')
  })
})
