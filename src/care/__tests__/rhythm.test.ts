import { careOn, edit, pothos, reading, watering, zzPlant } from 'test/builders'
import { rhythmOffer } from '../rhythm'

const offerAfter = (events, plant = pothos()) =>
  rhythmOffer(careOn(events.at(-1).localDay, plant, events).state)

describe('a 7-day plant that dries slowly', () => {
  const nineDays = [reading('2027-04-07', 'wet'), watering('2027-04-10')]
  const nineMore = [reading('2027-04-16', 'damp'), watering('2027-04-19')]

  it('is offered 9 days after two moist gaps of 9', () => {
    expect(offerAfter([...nineDays, ...nineMore])).toBe(9)
  })

  it('is offered the rounded mean of the two gaps', () => {
    const twelveDays = [reading('2027-04-18', 'wet'), watering('2027-04-22')]

    expect(offerAfter([...nineDays, ...twelveDays])).toBe(11)
  })

  it('keeps its interval until the owner accepts', () => {
    const care = careOn('2027-04-19', pothos(), [...nineDays, ...nineMore])

    expect(care.checkDueDay).toBe('2027-04-25')
  })

  it('is offered nothing more once the owner accepts', () => {
    const accepted = edit('2027-04-19', { waterEveryDays: 9 })

    expect(offerAfter([...nineDays, ...nineMore, accepted])).toBeNull()
  })

  it('is offered nothing after one gap', () => {
    expect(offerAfter(nineDays)).toBeNull()
  })

  it('is offered nothing when a gap is only a day over', () => {
    const eightDays = [reading('2027-04-16', 'damp'), watering('2027-04-18')]

    expect(offerAfter([...nineDays, ...eightDays])).toBeNull()
  })

  it('is offered nothing when a gap has no damp or wet reading', () => {
    const leftDry = [reading('2027-04-18', 'dry'), watering('2027-04-19')]

    expect(offerAfter([...nineDays, ...leftDry])).toBeNull()
  })

  it('is offered nothing when a gap has a missed day', () => {
    const forgotten = [reading('2027-04-16', 'damp'), watering('2027-04-20')]

    expect(offerAfter([...nineDays, ...forgotten])).toBeNull()
  })

  it('is offered nothing when the next gap is fast', () => {
    expect(offerAfter([...nineDays, watering('2027-04-12')])).toBeNull()
  })
})

describe('a 7-day plant that dries fast', () => {
  it('is offered 4 days after two gaps of 4 that end dry', () => {
    expect(offerAfter([watering('2027-04-05'), watering('2027-04-09')])).toBe(4)
  })

  it('is judged by its last two gaps only', () => {
    const events = [
      watering('2027-04-08'),
      watering('2027-04-11'),
      watering('2027-04-14'),
    ]

    expect(offerAfter(events)).toBe(3)
  })

  it('has no gap between two waterings on one day', () => {
    const events = [
      watering('2027-04-05'),
      watering('2027-04-09'),
      watering('2027-04-09'),
    ]

    expect(offerAfter(events)).toBe(4)
  })

  it('is never offered less than 2 days', () => {
    expect(offerAfter([watering('2027-04-02'), watering('2027-04-03')])).toBe(2)
  })

  it('is offered nothing when a gap is only two days short', () => {
    const events = [watering('2027-04-05'), watering('2027-04-10')]

    expect(offerAfter(events)).toBeNull()
  })

  it('is offered nothing when it was watered while damp', () => {
    const events = [
      watering('2027-04-05'),
      watering('2027-04-09', { soil: 'damp' }),
    ]

    expect(offerAfter(events)).toBeNull()
  })
})

it('never offers a faster rhythm to a plant that likes it dry', () => {
  const events = [watering('2027-04-05'), watering('2027-04-09')]

  expect(offerAfter(events, zzPlant())).toBeNull()
})

it('never offers more than 60 days', () => {
  const twoGapsOf61 = [
    edit('2027-04-01', { waterEveryDays: 58 }),
    reading('2027-05-29', 'wet'),
    watering('2027-06-01'),
    reading('2027-07-29', 'wet'),
    watering('2027-08-01'),
  ]

  expect(offerAfter(twoGapsOf61)).toBe(60)
})
