import { careOn, done, pothos, watering } from 'test/builders'
import { planToday } from '../today-plan'

const TODAY = '2027-04-09'
const plant = (nickname, fields, events) =>
  careOn(TODAY, pothos({ id: nickname, nickname, ...fields }), events)
const nicknames = (plants) => plants.map((care) => care.plant.nickname)

it('lists the plant with the earliest due task first', () => {
  const plants = [
    plant('Ada', { addedOn: '2027-04-03' }),
    plant('Zed', { addedOn: '2027-04-01' }),
  ]

  expect(nicknames(planToday(plants, TODAY).due)).toEqual(['Zed', 'Ada'])
})

it('finishes the room of the last check-in before moving on', () => {
  const plants = [
    plant('Ada', { locationLabel: 'Kitchen' }, [watering(TODAY)]),
    plant('Bo', { locationLabel: 'Hall' }),
    plant('Cy', { locationLabel: 'kitchen' }),
  ]

  expect(nicknames(planToday(plants, TODAY).soilRound)).toEqual(['Cy', 'Bo'])
})

it('counts check and water together as one task', () => {
  const plants = [plant('Ada', {}, [done('2027-04-01', 'inspect')])]

  expect(planToday(plants, TODAY).openCount).toBe(1)
})

it('puts each coming task on its day of the week', () => {
  const { week } = planToday([plant('Ada', {}, [watering(TODAY)])], TODAY)

  expect(week[6]).toMatchObject({
    day: '2027-04-15',
    plants: [{ types: ['check', 'rotate'] }],
  })
})
