import {
  careOn,
  checkIn,
  done,
  leaves,
  monstera,
  overwaterings,
  pothos,
  skipped,
  watering,
} from 'test/builders'
import { choreDueDay, feedHold } from '../chores'

const cutting = pothos({ stage: 'rooting' })
const grown = monstera({ stage: 'established' })

const dueDayOf = (chore, plant, events) =>
  choreDueDay(careOn('2027-04-05', plant, events).state, chore)

const holdOn = (day, events, seasons = 'north') =>
  feedHold(careOn('2027-04-05', grown, events).state, day, seasons)

describe('a chore that was never handled', () => {
  it.each([
    ['inspect', grown],
    ['mist', cutting],
    ['wipe', grown],
  ])('is due from the day the plant was added: %s', (chore, plant) => {
    expect(dueDayOf(chore, plant)).toBe('2027-04-01')
  })

  it.each([
    ['rotate', '2027-04-15'],
    ['feed', '2027-04-29'],
  ])('is due one cadence later: %s', (chore, dueDay) => {
    expect(dueDayOf(chore, grown)).toBe(dueDay)
  })

  it('is never due at a stage that does not have it', () => {
    expect(dueDayOf('mist', grown)).toBeUndefined()
  })
})

describe('a chore is due one cadence after', () => {
  it('Done', () => {
    const events = [done('2027-04-05', 'mist')]

    expect(dueDayOf('mist', cutting, events)).toBe('2027-04-09')
  })

  it('Skip', () => {
    const events = [skipped('2027-04-05', 'mist')]

    expect(dueDayOf('mist', cutting, events)).toBe('2027-04-09')
  })

  it.each([
    ['misted', 'mist', cutting, '2027-04-09'],
    ['rotated', 'rotate', grown, '2027-04-19'],
    ['wiped', 'wipe', grown, '2027-04-26'],
    ['fed', 'feed', grown, '2027-05-03'],
  ])('a check-in that says %s', (action, chore, plant, dueDay) => {
    const events = [checkIn({ localDay: '2027-04-05', actions: [action] })]

    expect(dueDayOf(chore, plant, events)).toBe(dueDay)
  })
})

describe('inspect', () => {
  it('is handled by a stated leaf condition', () => {
    const events = [leaves('2027-04-05', 'good')]

    expect(dueDayOf('inspect', grown, events)).toBe('2027-04-26')
  })

  it('is not handled by a check-in that leaves the leaves unstated', () => {
    const events = [watering('2027-04-05', { leaf: null })]

    expect(dueDayOf('inspect', grown, events)).toBe('2027-04-01')
  })

  it('comes 3 days after pests', () => {
    const events = [leaves('2027-04-05', 'pests')]

    expect(dueDayOf('inspect', grown, events)).toBe('2027-04-08')
  })

  it.each(['yellowing', 'drooping', 'brownTips'])(
    'comes 7 days after %s',
    (trouble) => {
      const events = [leaves('2027-04-05', trouble)]

      expect(dueDayOf('inspect', grown, events)).toBe('2027-04-12')
    },
  )

  it('keeps its short cadence until the leaves are stated again', () => {
    const events = [
      leaves('2027-04-01', 'pests'),
      done('2027-04-04', 'inspect'),
      watering('2027-04-05', { leaf: null }),
    ]

    expect(dueDayOf('inspect', grown, events)).toBe('2027-04-07')
  })

  it('goes back to its usual cadence once the leaves are good', () => {
    const events = [leaves('2027-04-01', 'pests'), leaves('2027-04-05', 'good')]

    expect(dueDayOf('inspect', grown, events)).toBe('2027-04-26')
  })
})

describe('a feed', () => {
  it('is not held back for a healthy plant in spring', () => {
    expect(holdOn('2027-04-05')).toBeNull()
  })

  it('is held back in winter', () => {
    expect(holdOn('2027-05-01', [], 'south')).toBe('winter')
  })

  it('is held back under health 40', () => {
    expect(holdOn('2027-04-05', overwaterings('2027-04-05', 4))).toBe('weak')
  })

  it('is not held back at health 40', () => {
    expect(holdOn('2027-04-05', overwaterings('2027-04-05', 3))).toBeNull()
  })

  it('is held back 29 days after repotting', () => {
    const events = [checkIn({ localDay: '2027-04-01', actions: ['repotted'] })]

    expect(holdOn('2027-04-30', events)).toBe('repotted')
  })

  it('is no longer held back 30 days after repotting', () => {
    const events = [checkIn({ localDay: '2027-04-01', actions: ['repotted'] })]

    expect(holdOn('2027-05-01', events)).toBeNull()
  })

  it('is held back while the leaves were last seen in trouble', () => {
    const events = [leaves('2027-04-02', 'brownTips')]

    expect(holdOn('2027-04-05', events)).toBe('leafTrouble')
  })

  it('is no longer held back once the leaves are good', () => {
    const events = [leaves('2027-04-02', 'pests'), leaves('2027-04-05', 'good')]

    expect(holdOn('2027-04-05', events)).toBeNull()
  })
})
