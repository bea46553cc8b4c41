import { pothos, storyOf, watering } from 'test/builders'
import { stateOn } from '../bookmark'

const WEEKLY = ['2027-04-07', '2027-04-14', '2027-04-21', '2027-04-28']

function storyAlreadyRead() {
  const story = storyOf(
    pothos(),
    WEEKLY.map((day) => watering(day)),
  )
  stateOn(story, '2027-05-01')
  return story
}

it('carries on from an earlier reading', () => {
  expect(stateOn(storyAlreadyRead(), '2027-05-08').health).toBe(84)
})

it('notices that an old check-in was deleted', () => {
  const story = storyAlreadyRead()

  const shorter = { ...story, checkIns: story.checkIns.slice(1) }

  expect(stateOn(shorter, '2027-05-01').health).toBe(70)
})

it('notices that the clock went back', () => {
  expect(stateOn(storyAlreadyRead(), '2027-04-08').health).toBe(75)
})
