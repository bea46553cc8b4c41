import { careOn, edit, pothos, watering, zzPlant } from 'test/builders'
import { realChanges } from '../edits'

it('applies an edit from its day on', () => {
  const care = careOn('2027-04-10', zzPlant(), [
    edit('2027-04-10', { speciesId: 'pothos' }),
  ])

  expect(care.checkDueDay).toBe('2027-04-07')
})

it('charges no missed days for the time before a shorter interval', () => {
  const care = careOn('2027-04-13', zzPlant(), [
    edit('2027-04-13', { speciesId: 'pothos' }),
  ])

  expect(care.plant.health).toBe(70)
})

it('lifts no missed days for the time before a longer interval', () => {
  const care = careOn('2027-04-13', pothos(), [
    edit('2027-04-13', { speciesId: 'zz-plant' }),
  ])

  expect(care.plant.health).toBe(58)
})

describe('a new stage', () => {
  const events = [
    watering('2027-04-02'),
    edit('2027-04-03', { stage: 'established' }),
  ]

  it('restarts progress and days in stage', () => {
    expect(careOn('2027-04-03', pothos(), events).plant).toMatchObject({
      stage: 'established',
      stageProgress: 0,
      stageEnteredAt: '2027-04-03',
    })
  })

  it('is no milestone', () => {
    expect(careOn('2027-04-03', pothos(), events).state.milestones).toEqual([])
  })

  it('keeps the owner’s rhythm', () => {
    const care = careOn('2027-04-03', pothos(), [
      edit('2027-04-01', { waterEveryDays: 10 }),
      ...events,
    ])

    expect(care.state.waterEveryDays).toBe(10)
  })
})

describe('a new species', () => {
  it('keeps progress', () => {
    const care = careOn('2027-04-03', pothos(), [
      watering('2027-04-02'),
      edit('2027-04-03', { speciesId: 'monstera' }),
    ])

    expect(care.plant.stageProgress).toBe(20)
  })

  it('clears the owner’s rhythm', () => {
    const care = careOn('2027-04-03', pothos(), [
      edit('2027-04-02', { waterEveryDays: 10 }),
      edit('2027-04-03', { speciesId: 'monstera' }),
    ])

    expect(care.state.waterEveryDays).toBeNull()
  })

  it('takes a rhythm that is set in the same edit', () => {
    const care = careOn('2027-04-03', pothos(), [
      edit('2027-04-03', { speciesId: 'monstera', waterEveryDays: 12 }),
    ])

    expect(care.state.waterEveryDays).toBe(12)
  })
})

describe('the owner’s rhythm', () => {
  it('replaces the species’ interval', () => {
    const care = careOn('2027-04-02', pothos(), [
      edit('2027-04-02', { waterEveryDays: 10 }),
    ])

    expect(care.checkDueDay).toBe('2027-04-10')
  })

  it('gives way to the species’ interval when cleared', () => {
    const care = careOn('2027-04-03', pothos(), [
      edit('2027-04-02', { waterEveryDays: 10 }),
      edit('2027-04-03', { waterEveryDays: null }),
    ])

    expect(care.checkDueDay).toBe('2027-04-07')
  })
})

describe('an unchanged field', () => {
  it('does not restart progress', () => {
    const care = careOn('2027-04-03', pothos({ stage: 'leafing' }), [
      watering('2027-04-02'),
      edit('2027-04-03', { stage: 'leafing' }),
    ])

    expect(care.plant.stageProgress).toBe(20)
  })

  it('does not clear the owner’s rhythm', () => {
    const care = careOn('2027-04-03', pothos(), [
      edit('2027-04-02', { waterEveryDays: 10 }),
      edit('2027-04-03', { speciesId: 'pothos' }),
    ])

    expect(care.state.waterEveryDays).toBe(10)
  })

  it('is dropped from the edit', () => {
    const { state } = careOn('2027-04-01', pothos())

    const changes = realChanges(state, {
      speciesId: 'pothos',
      stage: 'mature',
      waterEveryDays: null,
    })

    expect(changes).toEqual({ stage: 'mature' })
  })
})
