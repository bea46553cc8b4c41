import {
  careOn,
  checkIn,
  dailyCheckIns,
  done,
  leaves,
  overwaterings,
  pothos,
  reading,
  skipped,
  watering,
} from 'test/builders'
import { needsAttention } from '../health'

const healthOn = (day, events) => careOn(day, pothos(), events).plant.health

it('starts at 70', () => {
  expect(healthOn('2027-04-01')).toBe(70)
})

it.each([
  [39, true],
  [40, false],
])('at %i, needs attention: %s', (health, expected) => {
  expect(needsAttention(health)).toBe(expected)
})

describe('a check-in', () => {
  it.each([
    ['good', 75],
    ['yellowing', 60],
    ['drooping', 60],
    ['brownTips', 60],
    ['pests', 50],
  ])('with leaves %s takes 70 to %i', (leaf, health) => {
    expect(healthOn('2027-04-02', [leaves('2027-04-02', leaf)])).toBe(health)
  })

  it('is worth nothing with the leaves unstated', () => {
    expect(healthOn('2027-04-01', [checkIn({ leaf: null })])).toBe(70)
  })

  it.each([
    ['dry', 75],
    ['damp', 75],
    ['wet', 60],
  ])('that waters %s soil takes 70 to %i', (soil, health) => {
    const events = [watering('2027-04-07', { soil })]

    expect(healthOn('2027-04-07', events)).toBe(health)
  })

  it('adds its leaf points to its watering points', () => {
    const events = [watering('2027-04-07', { soil: 'wet', leaf: 'good' })]

    expect(healthOn('2027-04-07', events)).toBe(65)
  })

  it('counts when it is the second of the day', () => {
    const events = [leaves('2027-04-02', 'good'), leaves('2027-04-02', 'good')]

    expect(healthOn('2027-04-02', events)).toBe(80)
  })

  it('never takes health above 100', () => {
    const events = dailyCheckIns('2027-04-01', 7, { leaf: 'good' })

    expect(healthOn('2027-04-07', events)).toBe(100)
  })

  it('never takes health below 0', () => {
    expect(healthOn('2027-04-01', overwaterings('2027-04-01', 8))).toBe(0)
  })

  it('clamps once, after both kinds of points', () => {
    const upTo100 = dailyCheckIns('2027-04-01', 6, { leaf: 'good' })
    const soaked = watering('2027-04-07', { soil: 'wet', leaf: 'good' })

    expect(healthOn('2027-04-07', [...upTo100, soaked])).toBe(95)
  })
})

describe('with water due on 8 April', () => {
  it('loses nothing for the due day, or for a day not yet over', () => {
    expect(healthOn('2027-04-09')).toBe(70)
  })

  it('loses 3 once the day after is over', () => {
    expect(healthOn('2027-04-10')).toBe(67)
  })

  it('loses 3 for each missed day', () => {
    expect(healthOn('2027-04-14')).toBe(55)
  })

  it('loses nothing for a day with any check-in', () => {
    expect(healthOn('2027-04-10', [reading('2027-04-09', 'dry')])).toBe(70)
  })

  it('loses 3 again the day after soil is found dry and left', () => {
    expect(healthOn('2027-04-11', [reading('2027-04-09', 'dry')])).toBe(67)
  })

  it('loses 3 for a day on which water was skipped', () => {
    expect(healthOn('2027-04-10', [skipped('2027-04-09', 'water')])).toBe(67)
  })

  it('loses 3 for a day on which only a chore was done', () => {
    expect(healthOn('2027-04-10', [done('2027-04-09', 'inspect')])).toBe(67)
  })

  it('loses nothing while wet soil holds the watering back', () => {
    expect(healthOn('2027-04-11', [reading('2027-04-07', 'wet')])).toBe(70)
  })

  it('judges each day by the due day as it stood that night', () => {
    expect(healthOn('2027-04-11', [reading('2027-04-11', 'wet')])).toBe(64)
  })

  it('owes nothing for the days spent at 0', () => {
    expect(healthOn('2027-09-01', [watering('2027-09-01')])).toBe(5)
  })
})
