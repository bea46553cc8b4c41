import {
  careOn,
  done,
  edit,
  leaves,
  monstera,
  openTypes,
  overwaterings,
  pothos,
  reading,
  skipped,
  watering,
  zzPlant,
} from 'test/builders'
import { soilTasksOf } from '../plant-care'

const grown = monstera({ stage: 'established' })

const openOn = (...story) => openTypes(careOn(...story))

describe('with the check due on 7 April', () => {
  const soilTasksOn = (day, events) =>
    soilTasksOf(careOn(day, pothos(), events)).map(({ type }) => type)

  it('opens neither soil task the day before', () => {
    expect(soilTasksOn('2027-04-06')).toEqual([])
  })

  it('opens the check on its day', () => {
    expect(soilTasksOn('2027-04-07')).toEqual(['check'])
  })

  it('opens water the day after', () => {
    expect(soilTasksOn('2027-04-08')).toEqual(['check', 'water'])
  })

  it('brings both back each morning, with their first due days', () => {
    expect(soilTasksOf(careOn('2027-04-12', pothos()))).toMatchObject([
      { type: 'check', dueDay: '2027-04-07' },
      { type: 'water', dueDay: '2027-04-08' },
    ])
  })

  it('closes the check, but not water, on a day with a check-in', () => {
    const events = [reading('2027-04-08', 'dry')]

    expect(soilTasksOn('2027-04-08', events)).toEqual(['water'])
  })

  it('closes both with a watering', () => {
    expect(soilTasksOn('2027-04-08', [watering('2027-04-08')])).toEqual([])
  })

  it('hides a skipped task for the day', () => {
    const events = [skipped('2027-04-08', 'check')]

    expect(soilTasksOn('2027-04-08', events)).toEqual(['water'])
  })

  it('brings a skipped task back the next day', () => {
    const events = [skipped('2027-04-08', 'check')]

    expect(soilTasksOn('2027-04-09', events)).toEqual(['check', 'water'])
  })
})

describe('a due chore', () => {
  it('is offered on its due day', () => {
    expect(openOn('2027-04-15', pothos())).toContain('rotate')
  })

  it('is offered each day until it is handled', () => {
    expect(careOn('2027-04-05', pothos()).tasks).toMatchObject([
      { type: 'inspect', dueDay: '2027-04-01' },
    ])
  })

  it('costs no health', () => {
    expect(careOn('2027-04-13', zzPlant()).plant.health).toBe(70)
  })

  it('is not late for the days before its stage began', () => {
    const care = careOn('2027-04-05', pothos(), [
      edit('2027-04-05', { stage: 'established' }),
    ])

    expect(care.tasks.at(-1)).toMatchObject({
      type: 'wipe',
      dueDay: '2027-04-05',
    })
  })
})

describe('with four chores due and the check due on 30 April', () => {
  const april = [
    watering('2027-04-11'),
    watering('2027-04-21'),
    watering('2027-04-22'),
  ]
  const openAfter = (...events) =>
    openOn('2027-04-30', grown, [...april, ...events])

  it('offers the first three of inspect, feed, rotate and wipe', () => {
    expect(openAfter()).toEqual(['check', 'inspect', 'feed', 'rotate'])
  })

  it('offers no fourth once one is done', () => {
    expect(openAfter(done('2027-04-30', 'inspect'))).toEqual([
      'check',
      'feed',
      'rotate',
    ])
  })

  it('offers the fourth the next day', () => {
    const events = [...april, done('2027-04-30', 'inspect')]

    expect(openOn('2027-05-01', grown, events)).toContain('wipe')
  })

  it('counts a handled chore that was not due', () => {
    const open = openAfter(
      done('2027-04-29', 'inspect'),
      watering('2027-04-30', { leaf: 'good' }),
    )

    expect(open).toEqual(['feed', 'rotate'])
  })

  it('does not count a chore that this stage lacks', () => {
    const open = openAfter(
      watering('2027-04-30', { actions: ['watered', 'misted'] }),
    )

    expect(open).toEqual(['inspect', 'feed', 'rotate'])
  })

  it('gives the place of feed to the next chore when no soil task is open', () => {
    expect(openOn('2027-04-29', grown, april)).toEqual([
      'inspect',
      'rotate',
      'wipe',
    ])
  })

  it('still offers feed once the plant is watered', () => {
    expect(openAfter(watering('2027-04-30'))).toContain('feed')
  })

  it('withdraws feed when the soil is found wet', () => {
    expect(openAfter(reading('2027-04-30', 'wet'))).not.toContain('feed')
  })

  it('withdraws feed when the check is skipped', () => {
    expect(openAfter(skipped('2027-04-30', 'check'))).not.toContain('feed')
  })

  it('offers no feed while it is held back', () => {
    expect(openAfter(leaves('2027-04-23', 'yellowing'))).not.toContain('feed')
  })
})

describe('under health 40', () => {
  const downTo25 = [
    leaves('2027-04-01', 'good'),
    ...overwaterings('2027-04-01', 5),
  ]

  it('opens an inspection that is not otherwise due', () => {
    expect(openOn('2027-04-02', pothos(), downTo25)).toEqual(['inspect'])
  })

  it('keeps it open after a check-in that states the leaves', () => {
    const events = [...downTo25, leaves('2027-04-02', 'good')]

    expect(openOn('2027-04-02', pothos(), events)).toEqual(['inspect'])
  })

  it.each([
    ['Done', done],
    ['Skip', skipped],
  ])('closes it with %s', (_, mark) => {
    const events = [...downTo25, mark('2027-04-02', 'inspect')]

    expect(openOn('2027-04-02', pothos(), events)).toEqual([])
  })

  it('opens it again the next day', () => {
    const events = [...downTo25, done('2027-04-02', 'inspect')]

    expect(openOn('2027-04-03', pothos(), events)).toEqual(['inspect'])
  })

  it('keeps it outside the limit of three', () => {
    const open = openOn('2027-05-10', grown, [
      watering('2027-05-10', { actions: ['watered', 'fed'] }),
    ])

    expect(open).toEqual(['inspect', 'rotate', 'wipe'])
  })

  it('still counts a stated leaf condition as a chore handled', () => {
    const open = openOn('2027-05-10', grown, [
      watering('2027-05-10', { actions: ['watered', 'fed'], leaf: 'drooping' }),
    ])

    expect(open).toEqual(['inspect', 'rotate'])
  })
})
