import {
  careOn,
  done,
  edit,
  pothos,
  stageReached,
  storyOf,
  watering,
} from 'test/builders'
import { eventsOf, nextEventId, todayFor } from '../story'

const idsInOrder = (events) =>
  eventsOf(storyOf(pothos(), events)).map(({ id }) => id)

describe('a story', () => {
  it('is read by local day', () => {
    const events = [watering('2027-04-05'), watering('2027-04-03')]

    expect(idsInOrder(events)).toEqual([2, 1])
  })

  it('is read within a day in the order it was saved', () => {
    const events = [
      edit('2027-04-05', { stage: 'mature' }),
      done('2027-04-05', 'wipe'),
      watering('2027-04-05'),
    ]

    expect(idsInOrder(events)).toEqual([1, 2, 3])
  })

  it('numbers its next event after the last saved, of any kind or day', () => {
    const story = storyOf(pothos(), [
      watering('2027-04-05'),
      edit('2027-04-03', { stage: 'mature' }),
    ])

    expect(nextEventId(story)).toBe(3)
  })
})

describe('a plant’s today', () => {
  it('is the phone’s date', () => {
    expect(todayFor(storyOf(pothos()), '2027-04-05')).toBe('2027-04-05')
  })

  it('is never before the day it was added', () => {
    const story = storyOf(pothos({ addedOn: '2027-04-01' }))

    expect(todayFor(story, '2027-03-20')).toBe('2027-04-01')
  })

  it.each([
    watering('2027-04-06'),
    done('2027-04-06', 'inspect'),
    edit('2027-04-06', { stage: 'mature' }),
    stageReached('2027-04-06', 'established'),
  ])('is tomorrow when it has a record dated tomorrow: $kind', (event) => {
    const story = storyOf(pothos(), [event])

    expect(todayFor(story, '2027-04-05')).toBe('2027-04-06')
  })
})

describe('a record dated further ahead', () => {
  const events = [watering('2027-04-07')]

  it('does not move the plant’s today', () => {
    expect(careOn('2027-04-05', pothos(), events).today).toBe('2027-04-05')
  })

  it('does not count yet', () => {
    expect(careOn('2027-04-05', pothos(), events).plant.health).toBe(70)
  })

  it('counts once its day comes', () => {
    expect(careOn('2027-04-07', pothos(), events).plant.health).toBe(75)
  })
})
