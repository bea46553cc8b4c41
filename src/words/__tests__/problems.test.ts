import { Refusal } from '@/care/problems'
import { failureText, problemText } from '../problems'

it.each([
  ['nicknameTooLong', '30 characters'],
  ['locationTooLong', '40 characters'],
  ['noteTooLong', '280 characters'],
  ['tooFarBack', '14 days'],
  ['rhythmOutOfRange', '2 to 60 days'],
  ['gardenFull', '50 plants'],
])('names the limit behind %s', (problem, limit) => {
  expect(problemText(problem)).toContain(limit)
})

it('explains a refused save by its problem', () => {
  expect(failureText(new Refusal('nicknameTaken'))).toBe(
    'Another plant already has this nickname.',
  )
})

it('suggests freeing space when the store itself fails', () => {
  expect(failureText(new Error('SQLITE_FULL'))).toContain('out of space')
})
