import {
  careOn,
  checkIn,
  done,
  monstera,
  pothos,
  skipped,
  watering,
} from 'test/builders'
import { comingTasks, feedOnHold, nextSoilDay } from '../outlook'

const comingDayOf = (type, care) =>
  comingTasks(care).find((task) => task.type === type)?.dueDay

describe('the next soil day', () => {
  it('is the check’s due day', () => {
    expect(nextSoilDay(careOn('2027-04-02', pothos()))).toBe('2027-04-07')
  })

  it('is today while a soil task is open', () => {
    expect(nextSoilDay(careOn('2027-04-10', pothos()))).toBe('2027-04-10')
  })

  it('is tomorrow once the check is skipped', () => {
    const care = careOn('2027-04-07', pothos(), [
      skipped('2027-04-07', 'check'),
    ])

    expect(nextSoilDay(care)).toBe('2027-04-08')
  })
})

describe('the coming tasks', () => {
  it('are listed soonest first', () => {
    const care = careOn('2027-04-03', pothos({ stage: 'rooting' }), [
      done('2027-04-01', 'mist'),
      watering('2027-04-03', { leaf: 'good' }),
    ])

    expect(comingTasks(care)).toEqual([
      { type: 'mist', dueDay: '2027-04-05' },
      { type: 'check', dueDay: '2027-04-06' },
      { type: 'inspect', dueDay: '2027-04-10' },
    ])
  })

  it('leave out what is open today', () => {
    const care = careOn('2027-04-04', pothos({ stage: 'rooting' }))

    expect(comingTasks(care)).toEqual([])
  })

  it('put a feed on the first soil day after it falls due', () => {
    const care = careOn('2027-04-01', monstera({ stage: 'established' }))

    expect(comingDayOf('feed', care)).toBe('2027-05-03')
  })

  it('put off until tomorrow a chore that is over today’s limit', () => {
    const threeHandled = checkIn({ leaf: 'good', actions: ['fed', 'rotated'] })

    const care = careOn('2027-04-01', monstera(), [threeHandled])

    expect(comingDayOf('wipe', care)).toBe('2027-04-02')
  })

  it('leave out a feed that would fall in winter', () => {
    const care = careOn('2027-10-20', monstera({ addedOn: '2027-10-20' }))

    expect(comingDayOf('feed', care)).toBeUndefined()
  })
})

describe('the reason a feed is on hold', () => {
  it('is none while a feed is coming', () => {
    expect(feedOnHold(careOn('2027-04-01', monstera()))).toBeNull()
  })

  it('is winter when the next feed would fall in it', () => {
    const care = careOn('2027-10-20', monstera({ addedOn: '2027-10-20' }))

    expect(feedOnHold(care)).toBe('winter')
  })

  it('is what holds back a feed that is already due', () => {
    expect(feedOnHold(careOn('2027-06-01', monstera()))).toBe('weak')
  })

  it('is none when the hold ends before the feed is due', () => {
    const care = careOn('2027-04-01', pothos(), [
      checkIn({ actions: ['repotted'] }),
    ])

    expect(feedOnHold(care)).toBeNull()
  })

  it('is none at a stage that is never fed', () => {
    const cutting = pothos({ stage: 'rooting', addedOn: '2027-12-01' })

    expect(feedOnHold(careOn('2027-12-01', cutting))).toBeNull()
  })
})
