import { checkIn, done } from 'test/builders'
import { areCheckIns, areMarks } from '../log-guards'

describe.each([
  ['check-ins', areCheckIns, checkIn()],
  ['marks', areMarks, done('2027-04-01', 'rotate')],
])('a log of %s', (_, isValid, entry) => {
  it('is accepted when whole', () => {
    expect(isValid([entry])).toBe(true)
  })

  it.each(Object.keys(entry))('is refused with a wrong %s', (field) => {
    expect(isValid([{ ...entry, [field]: ['wrong'] }])).toBe(false)
  })

  it('is refused with a null entry', () => {
    expect(isValid([entry, null])).toBe(false)
  })
})
