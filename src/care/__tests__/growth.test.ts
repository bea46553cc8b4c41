import {
  careOn,
  checkIn,
  dailyCheckIns,
  leaves,
  pothos,
  spiderPlant,
  stageReached,
  watering,
} from 'test/builders'
import { stageEarned } from '../growth'

const progressOn = (day, events) =>
  careOn(day, pothos(), events).plant.stageProgress

describe('progress through a 60-day stage', () => {
  const first = checkIn({ localDay: '2027-04-01' })

  it('stands still without a check-in', () => {
    expect(progressOn('2027-04-07')).toBe(0)
  })

  it('gains 20 from a check-in on the first day', () => {
    expect(progressOn('2027-04-01', [first])).toBe(20)
  })

  it('keeps pace with the days in the stage, rounding down', () => {
    expect(progressOn('2027-04-06', [first, watering('2027-04-06')])).toBe(26)
  })

  it('gains 5 more for new growth', () => {
    const second = watering('2027-04-06', { newGrowth: true })

    expect(progressOn('2027-04-06', [first, second])).toBe(31)
  })

  it('still gains 1 when it is ahead of the pace', () => {
    const upTo31 = [first, watering('2027-04-06', { newGrowth: true })]

    expect(progressOn('2027-04-07', [...upTo31, watering('2027-04-07')])).toBe(
      32,
    )
  })

  it('gains at most 20 a day, new growth included', () => {
    const events = [watering('2027-04-07', { newGrowth: true })]

    expect(progressOn('2027-04-07', events)).toBe(20)
  })

  it('gains nothing from the second check-in of a day', () => {
    const events = [watering('2027-04-07'), leaves('2027-04-07', 'good')]

    expect(progressOn('2027-04-07', events)).toBe(20)
  })

  it('gains when the check-in leaves health at 50', () => {
    expect(progressOn('2027-04-02', [leaves('2027-04-02', 'pests')])).toBe(20)
  })

  it('gains nothing when the check-in leaves health under 50', () => {
    expect(progressOn('2027-04-10', [leaves('2027-04-10', 'pests')])).toBe(0)
  })

  it('gains nothing when only the second check-in lifts health to 50', () => {
    const events = [leaves('2027-04-10', 'pests'), watering('2027-04-10')]

    expect(progressOn('2027-04-10', events)).toBe(0)
  })

  it('stops at 100', () => {
    const events = dailyCheckIns('2027-04-01', 20, { newGrowth: true })

    expect(progressOn('2027-04-20', events)).toBe(100)
  })
})

it('keeps a mature plant at 0', () => {
  const care = careOn('2027-04-01', pothos({ stage: 'mature' }), [
    checkIn({ newGrowth: true }),
  ])

  expect(care.plant.stageProgress).toBe(0)
})

describe('the stage after 14 days of rooting', () => {
  const cutting = spiderPlant({ stage: 'rooting' })
  const upTo100 = dailyCheckIns('2027-04-01', 14, { newGrowth: true })

  it('is earned at 100 with the days served', () => {
    const { state } = careOn('2027-04-15', cutting, upTo100)

    expect(stageEarned(state, '2027-04-15')).toBe('sprouting')
  })

  it('is not earned a day early', () => {
    const { state } = careOn('2027-04-14', cutting, upTo100)

    expect(stageEarned(state, '2027-04-14')).toBeUndefined()
  })

  it('is not earned short of 100', () => {
    const { state } = careOn('2027-04-15', cutting, upTo100.slice(0, 12))

    expect(stageEarned(state, '2027-04-15')).toBeUndefined()
  })

  it('does not come without a check-in', () => {
    expect(careOn('2027-04-16', cutting, upTo100).plant.stage).toBe('rooting')
  })

  it('starts progress and days in stage again', () => {
    const care = careOn('2027-04-16', cutting, [
      ...upTo100,
      stageReached('2027-04-15', 'sprouting'),
    ])

    expect(care.plant).toMatchObject({
      stage: 'sprouting',
      stageProgress: 0,
      stageEnteredAt: '2027-04-15',
    })
  })
})
