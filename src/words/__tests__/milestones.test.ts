import { careOn, dailyCheckIns, overwaterings, pothos } from 'test/builders'
import { milestoneWords, nextMilestoneText } from '../milestones'

const mature = pothos({ stage: 'mature' })

it('dates the next stage', () => {
  expect(nextMilestoneText(careOn('2027-04-01', pothos()))).toBe(
    'Established from 31 May',
  )
})

it('says that growth is paused', () => {
  const care = careOn('2027-04-01', pothos(), overwaterings('2027-04-01', 3))

  expect(nextMilestoneText(care)).toBe('Growth paused')
})

it('dates a mature plant’s streak', () => {
  expect(nextMilestoneText(careOn('2027-04-01', mature))).toBe(
    '30-day streak from 1 May',
  )
})

it('says that a mature plant with its streak is fully grown', () => {
  const care = careOn('2027-05-01', mature, dailyCheckIns('2027-04-01', 31))

  expect(nextMilestoneText(care)).toBe('Fully grown')
})

it.each([
  ['New stage: Leafing', { kind: 'stageReached', stage: 'leafing' }],
  ['First new leaf', { kind: 'firstNewLeaf' }],
  ['30 days of steady care', { kind: 'thirtyDayStreak' }],
])('titles a milestone "%s"', (title, milestone) => {
  expect(milestoneWords(milestone).title).toBe(title)
})
