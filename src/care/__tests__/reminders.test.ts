import {
  careOn,
  manyPlants,
  moment,
  pothos,
  reading,
  skipped,
  zzPlant,
} from 'test/builders'
import { hasGoneOff, planReminders } from '../reminders'

/** For a pothos whose check is due on 7 April, with reminders at 09:00. */
function daysPlannedAt(day, time, { events = [], sentOn = [] } = {}) {
  return planReminders([careOn(day, pothos(), events)], {
    now: moment(day, time),
    reminderTime: '09:00',
    sent: sentOn.map((day) => ({ plantId: 'leafy', day })),
  }).map((reminder) => reminder.day)
}

describe('a plant’s first reminder', () => {
  it('is on the day its check falls due', () => {
    expect(daysPlannedAt('2027-04-01', '08:00')[0]).toBe('2027-04-07')
  })

  it('is today when the check is open and the time is still to come', () => {
    expect(daysPlannedAt('2027-04-10', '08:59')[0]).toBe('2027-04-10')
  })

  it('is tomorrow once the time has come', () => {
    expect(daysPlannedAt('2027-04-10', '09:00')[0]).toBe('2027-04-11')
  })

  it('is tomorrow when the check was skipped today', () => {
    const [first] = daysPlannedAt('2027-04-07', '08:00', {
      events: [skipped('2027-04-07', 'check')],
    })

    expect(first).toBe('2027-04-08')
  })

  it('is tomorrow when the soil was found dry and left unwatered', () => {
    const [first] = daysPlannedAt('2027-04-04', '08:00', {
      events: [reading('2027-04-04', 'dry')],
    })

    expect(first).toBe('2027-04-05')
  })

  it('is tomorrow when one has already gone off today', () => {
    const [first] = daysPlannedAt('2027-04-07', '08:00', {
      sentOn: ['2027-04-07'],
    })

    expect(first).toBe('2027-04-08')
  })
})

it('repeats 1, 2, 4, 7, 14 and 30 days after the first', () => {
  expect(daysPlannedAt('2027-04-01', '12:00')).toEqual([
    '2027-04-07',
    '2027-04-08',
    '2027-04-09',
    '2027-04-11',
    '2027-04-14',
    '2027-04-21',
    '2027-05-07',
  ])
})

it('plans no repeat for a day that had its reminder before a flight west', () => {
  const days = daysPlannedAt('2027-04-07', '08:30', { sentOn: ['2027-04-08'] })

  expect(days).not.toContain('2027-04-08')
})

describe('with 50 plants', () => {
  const slowest = zzPlant({ id: 'slowest', stage: 'mature' })
  const plan = () =>
    planReminders(
      [slowest, ...manyPlants(49)].map((plant) => careOn('2027-04-01', plant)),
      { now: moment('2027-04-01', '12:00'), reminderTime: '09:00', sent: [] },
    )

  it('plans 60 in all', () => {
    expect(plan()).toHaveLength(60)
  })

  it('plans every plant’s first before any plant’s second', () => {
    expect(plan().slice(49, 51)).toEqual([
      { plantId: 'slowest', day: '2027-04-21' },
      { plantId: 'plant-1', day: '2027-04-08' },
    ])
  })
})

describe('a reminder set for 09:00 in Paris', () => {
  const at = moment('2027-04-07', '09:00', '+02:00')

  it('has not gone off a minute before', () => {
    expect(hasGoneOff(at, moment('2027-04-07', '08:59', '+02:00'))).toBe(false)
  })

  it('has gone off on the minute', () => {
    expect(hasGoneOff(at, moment('2027-04-07', '09:00', '+02:00'))).toBe(true)
  })

  it('has gone off by the instant after a flight west', () => {
    expect(hasGoneOff(at, moment('2027-04-07', '08:00', '-04:00'))).toBe(true)
  })

  it('has gone off by the wall clock after a flight east', () => {
    expect(hasGoneOff(at, moment('2027-04-07', '10:00', '+09:00'))).toBe(true)
  })
})
