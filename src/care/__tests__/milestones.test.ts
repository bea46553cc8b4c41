import {
  careOn,
  checkIn,
  dailyCheckIns,
  edit,
  overwaterings,
  pothos,
  reading,
  spiderPlant,
  watering,
  zzPlant,
} from 'test/builders'
import { nextMilestone } from '../milestones'

const milestonesOn = (day, events) =>
  careOn(day, pothos(), events).state.milestones

const nextOn = (day, plant, events) =>
  nextMilestone(careOn(day, plant, events).state, day)

describe('the first new leaf', () => {
  it('comes once, with the first check-in that has new growth', () => {
    const events = dailyCheckIns('2027-04-03', 2, { newGrowth: true })

    expect(milestonesOn('2027-04-04', events)).toEqual([
      { kind: 'firstNewLeaf', at: '2027-04-03' },
    ])
  })

  it('moves to an earlier check-in that is logged late', () => {
    const events = [
      checkIn({ localDay: '2027-04-05', newGrowth: true }),
      checkIn({ localDay: '2027-04-02', newGrowth: true }),
    ]

    expect(milestonesOn('2027-04-05', events)).toEqual([
      { kind: 'firstNewLeaf', at: '2027-04-02' },
    ])
  })
})

describe('the thirty-day streak', () => {
  it('comes once, 30 days after the plant was added', () => {
    const events = dailyCheckIns('2027-04-01', 70)

    expect(milestonesOn('2027-06-09', events)).toEqual([
      { kind: 'thirtyDayStreak', at: '2027-05-01' },
    ])
  })

  it('waits for a check-in', () => {
    const events = dailyCheckIns('2027-04-01', 30)

    expect(milestonesOn('2027-05-02', events)).toEqual([])
  })

  it('needs no check-in on days when nothing is due', () => {
    const care = careOn('2027-05-03', zzPlant({ stage: 'mature' }), [
      watering('2027-04-21'),
      reading('2027-05-03', 'dry'),
    ])

    expect(care.state.milestones).toEqual([
      { kind: 'thirtyDayStreak', at: '2027-05-03' },
    ])
  })

  it('begins again the day after a missed day', () => {
    const afterMissingThe9th = dailyCheckIns('2027-04-10', 40)

    expect(milestonesOn('2027-05-19', afterMissingThe9th)).toEqual([
      { kind: 'thirtyDayStreak', at: '2027-05-10' },
    ])
  })

  it('begins again the day after wet soil is watered', () => {
    const events = [
      watering('2027-04-05', { soil: 'wet' }),
      ...dailyCheckIns('2027-04-06', 40),
    ]

    expect(milestonesOn('2027-05-15', events)).toEqual([
      { kind: 'thirtyDayStreak', at: '2027-05-06' },
    ])
  })

  it('is not earned by the watering that breaks it', () => {
    const events = [
      ...dailyCheckIns('2027-04-01', 30),
      watering('2027-05-01', { soil: 'wet' }),
    ]

    expect(milestonesOn('2027-05-01', events)).toEqual([])
  })

  it('is kept through later neglect', () => {
    const events = dailyCheckIns('2027-04-01', 31)

    expect(milestonesOn('2027-09-01', events)).toEqual([
      { kind: 'thirtyDayStreak', at: '2027-05-01' },
    ])
  })
})

describe('the next milestone', () => {
  it('is the next stage, from the day its days are served', () => {
    expect(nextOn('2027-04-01', pothos())).toEqual({
      kind: 'stage',
      stage: 'established',
      from: '2027-05-31',
    })
  })

  it('allows for the check-ins that growth still needs', () => {
    const cutting = spiderPlant({ stage: 'rooting' })
    const upTo20 = [
      edit('2027-04-01', { waterEveryDays: 30 }),
      watering('2027-04-20'),
    ]

    expect(nextOn('2027-04-20', cutting, upTo20).from).toBe('2027-04-24')
  })

  it('counts on a check-in today if there has been none', () => {
    const cutting = spiderPlant({ stage: 'rooting' })
    const stillAt0 = [edit('2027-04-01', { waterEveryDays: 30 })]

    expect(nextOn('2027-04-20', cutting, stillAt0).from).toBe('2027-04-24')
  })

  it('is today for a plant that only waits for a check-in', () => {
    const cutting = spiderPlant({ stage: 'rooting' })
    const upTo100 = dailyCheckIns('2027-04-01', 14, { newGrowth: true })

    expect(nextOn('2027-04-17', cutting, upTo100).from).toBe('2027-04-17')
  })

  it('is paused under health 50', () => {
    const downTo40 = overwaterings('2027-04-01', 3)

    expect(nextOn('2027-04-01', pothos(), downTo40)).toEqual({ kind: 'paused' })
  })

  it('is not paused at health 50', () => {
    const downTo50 = overwaterings('2027-04-01', 2)

    expect(nextOn('2027-04-01', pothos(), downTo50).kind).toBe('stage')
  })

  it('is not paused under health 50 once growth is at 100', () => {
    const events = [
      ...dailyCheckIns('2027-04-01', 20, { newGrowth: true }),
      ...overwaterings('2027-04-20', 3),
    ]

    expect(nextOn('2027-04-20', pothos(), events).kind).toBe('stage')
  })

  it('is the streak for a mature plant', () => {
    expect(nextOn('2027-04-01', pothos({ stage: 'mature' }))).toEqual({
      kind: 'streak',
      from: '2027-05-01',
    })
  })

  it('is today for a streak that only waits for a check-in', () => {
    const next = nextOn('2027-05-03', zzPlant({ stage: 'mature' }), [
      watering('2027-04-21'),
    ])

    expect(next).toEqual({ kind: 'streak', from: '2027-05-03' })
  })

  it('is fully grown for a mature plant that has its streak', () => {
    const events = dailyCheckIns('2027-04-01', 31)

    expect(nextOn('2027-05-01', pothos({ stage: 'mature' }), events)).toEqual({
      kind: 'fullyGrown',
    })
  })
})
