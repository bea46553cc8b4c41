import { pothos, storyOf } from 'test/builders'
import { careOf, defaultSettings } from '../garden'

it('starts with reminders at 09:00 and everything optional off', () => {
  expect(defaultSettings('NZ')).toEqual({
    weatherOn: false,
    aiOn: false,
    reminderTime: '09:00',
    notificationsAsked: false,
    seasons: 'south',
  })
})

describe('a plant’s remembered care', () => {
  it('is the very same object while nothing changes', () => {
    const story = storyOf(pothos())
    const first = careOf(story, '2027-04-01', 'north')

    expect(careOf(story, '2027-04-01', 'north')).toBe(first)
  })

  it('is worked out again on a new day', () => {
    const story = storyOf(pothos())
    careOf(story, '2027-04-09', 'north')

    expect(careOf(story, '2027-04-10', 'north').plant.health).toBe(67)
  })

  it('is worked out again when the seasons change', () => {
    const story = storyOf(pothos())
    careOf(story, '2027-04-01', 'north')

    expect(careOf(story, '2027-04-01', 'south').seasons).toBe('south')
  })
})
