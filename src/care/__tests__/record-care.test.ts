import {
  careOn,
  dailyCheckIns,
  done,
  edit,
  pothos,
  reading,
  skipped,
  spiderPlant,
  stageReached,
  watering,
} from 'test/builders'
import { foundDryToday } from '../plant-care'
import { withCheckIn, withMarks, without, withSoilAnswer } from '../record-care'

const AT = '2027-04-07T08:30:00.000Z'
const input = { soil: 'damp', actions: [], leaf: null, newGrowth: false }

const due = careOn('2027-04-07', pothos())
const cutting = spiderPlant({ stage: 'rooting' })
const upTo100 = dailyCheckIns('2027-04-01', 14, { newGrowth: true })

describe('a check-in', () => {
  it('is dated by the plant’s today', () => {
    const flewWest = careOn('2027-04-06', pothos(), [
      done('2027-04-07', 'inspect'),
    ])

    const { checkIns } = withCheckIn(flewWest, input, AT)

    expect(checkIns).toMatchObject([{ localDay: '2027-04-07' }])
  })

  it('keeps no note that is only spaces', () => {
    const { checkIns } = withCheckIn(due, { ...input, note: ' \n' }, AT)

    expect(checkIns).toMatchObject([{ note: null }])
  })

  it.each([
    ['noteTooLong', { note: 'a'.repeat(281) }],
    ['futureDate', { localDay: '2027-04-08' }],
    ['tooFarBack', { localDay: '2027-03-31' }],
  ])('is refused for %s', (problem, fields) => {
    expect(() => withCheckIn(due, { ...input, ...fields }, AT)).toThrow(problem)
  })

  it('stores the stage it earns under today, even when dated back', () => {
    const ready = careOn('2027-04-16', cutting, upTo100)

    const story = withCheckIn(ready, { ...input, localDay: '2027-04-10' }, AT)

    expect(story.stagesReached).toMatchObject([
      { stage: 'sprouting', localDay: '2027-04-16' },
    ])
  })

  it('advances a plant at 100 whatever its health', () => {
    const neglected = careOn('2027-05-16', cutting, upTo100)

    expect(withCheckIn(neglected, input, AT).stagesReached).toHaveLength(1)
  })
})

describe('an answer about the soil', () => {
  it('is a real check-in that states no leaf condition', () => {
    expect(withSoilAnswer(due, 'damp', AT).checkIns).toMatchObject([
      { soil: 'damp', leaf: null, newGrowth: false },
    ])
  })

  it('waters dry soil', () => {
    const { checkIns } = withSoilAnswer(due, 'dry', AT)

    expect(checkIns).toMatchObject([{ actions: ['watered'] }])
  })

  it.each(['damp', 'wet'])('does not water %s soil', (soil) => {
    const { checkIns } = withSoilAnswer(due, soil, AT)

    expect(checkIns).toMatchObject([{ actions: [] }])
  })

  it('records nothing when no soil task is open', () => {
    const notDue = careOn('2027-04-02', pothos())

    expect(withSoilAnswer(notDue, 'dry', AT).checkIns).toEqual([])
  })

  it('is already known when the soil was found dry today', () => {
    const care = careOn('2027-04-07', pothos(), [reading('2027-04-07', 'dry')])

    expect(foundDryToday(care)).toBe(true)
  })

  it('is not known from yesterday’s dry reading', () => {
    const care = careOn('2027-04-08', pothos(), [reading('2027-04-07', 'dry')])

    expect(foundDryToday(care)).toBe(false)
  })
})

describe('Done or Skip', () => {
  it('marks each task under an id of its own', () => {
    const { marks } = withMarks(due, ['check', 'inspect'], 'skipped', AT)

    expect(marks).toMatchObject([
      { id: 1, type: 'check', status: 'skipped', localDay: '2027-04-07' },
      { id: 2, type: 'inspect', status: 'skipped', localDay: '2027-04-07' },
    ])
  })

  it('records nothing for a task that is not open', () => {
    expect(withMarks(due, ['rotate'], 'done', AT).marks).toEqual([])
  })
})

describe('taking back', () => {
  const earningId = 15
  const grewOnThe15th = [
    ...upTo100,
    watering('2027-04-15'),
    stageReached('2027-04-15', 'sprouting'),
  ]

  it('takes the stage back with its check-in on the same day', () => {
    const care = careOn('2027-04-15', cutting, grewOnThe15th)

    expect(without(care, [earningId]).stagesReached).toEqual([])
  })

  it('leaves the stage on a later day', () => {
    const care = careOn('2027-04-16', cutting, grewOnThe15th)

    expect(without(care, [earningId]).stagesReached).toHaveLength(1)
  })

  it('leaves the stage when it is another check-in that goes', () => {
    const care = careOn('2027-04-15', cutting, grewOnThe15th)

    expect(without(care, [1]).stagesReached).toHaveLength(1)
  })

  it('removes only the mark that is named', () => {
    const care = careOn('2027-04-07', pothos(), [
      done('2027-04-07', 'inspect'),
      skipped('2027-04-07', 'check'),
    ])

    expect(without(care, [1]).marks).toMatchObject([{ type: 'check' }])
  })

  it('removes a check-in that a wrong clock dated far ahead', () => {
    const care = careOn('2027-04-07', pothos(), [watering('2031-01-01')])

    expect(without(care, [1]).checkIns).toEqual([])
  })

  it('removes an edit that a wrong clock dated far ahead', () => {
    const care = careOn('2027-04-07', pothos(), [
      edit('2031-01-01', { stage: 'mature' }),
    ])

    expect(without(care, [1]).record.edits).toEqual([])
  })
})
