import { manyPlants, pothos, storyOf } from 'test/builders'
import { launch, newCheckIn, newPlant, phoneOn, storedCare } from 'test/launch'

const phoneWithLeafy = (day = '2027-04-07') => phoneOn(day, [storyOf(pothos())])

describe('adding a plant', () => {
  it('starts it today at health 70', async () => {
    const phone = phoneOn('2027-04-01')

    await launch(phone).addPlant(newPlant({ stage: 'sprouting' }))

    const [{ plant }] = await storedCare(phone)
    expect(plant).toMatchObject({
      health: 70,
      stage: 'sprouting',
      stageProgress: 0,
      stageEnteredAt: '2027-04-01',
    })
  })

  it('tidies what was typed', async () => {
    const phone = phoneOn('2027-04-01')

    await launch(phone).addPlant(
      newPlant({ nickname: ' Big  Leaf ', locationLabel: ' ' }),
    )

    const [{ plant }] = await storedCare(phone)
    expect(plant).toMatchObject({ nickname: 'Big Leaf', locationLabel: null })
  })

  it.each([
    ['nicknameEmpty', { nickname: ' ' }],
    ['nicknameTooLong', { nickname: 'a'.repeat(31) }],
    ['nicknameTaken', { nickname: 'LEAFY' }],
    ['locationTooLong', { locationLabel: 'a'.repeat(41) }],
    ['futureDate', { lastWateredAt: '2027-04-08' }],
  ])('is refused for %s', async (problem, fields) => {
    const plant = newPlant({ nickname: 'Fern', ...fields })

    await expect(
      launch(phoneWithLeafy()).addPlant(plant),
    ).rejects.toMatchObject({ problem })
  })

  it('is refused for a 51st', async () => {
    const phone = phoneOn(
      '2027-04-01',
      manyPlants(50).map((plant) => storyOf(plant)),
    )

    await expect(launch(phone).addPlant(newPlant())).rejects.toThrow(
      'gardenFull',
    )
  })

  it('saves once on a double tap', async () => {
    const phone = phoneOn('2027-04-01')
    const app = launch(phone)

    await Promise.allSettled([
      app.addPlant(newPlant()),
      app.addPlant(newPlant()),
    ])

    expect(await storedCare(phone)).toHaveLength(1)
  })

  it('takes the nickname of a deleted plant', async () => {
    const phone = phoneWithLeafy()
    const app = launch(phone)
    await app.deletePlant('leafy')

    await app.addPlant(newPlant({ nickname: 'Leafy' }))

    expect(await storedCare(phone)).toHaveLength(1)
  })
})

describe('editing a plant', () => {
  it('dates today what bears on care, and only that', async () => {
    const care = await launch(phoneWithLeafy()).editPlant('leafy', {
      nickname: 'Ivy',
      speciesId: 'pothos',
      stage: 'mature',
    })

    expect(care.story.record.edits).toEqual([
      { kind: 'edit', id: 1, localDay: '2027-04-07', stage: 'mature' },
    ])
  })

  it('keeps the location it was added with', async () => {
    const app = launch(phoneOn('2027-04-01'))
    const id = await app.addPlant(newPlant({ locationLabel: 'Kitchen' }))

    const { plant } = await app.editPlant(id, { nickname: 'Ivy' })

    expect(plant.locationLabel).toBe('Kitchen')
  })

  it('adds nothing to its story for a rename', async () => {
    const care = await launch(phoneWithLeafy()).editPlant('leafy', {
      nickname: 'Ivy',
    })

    expect(care.story.record).toMatchObject({ nickname: 'Ivy', edits: [] })
  })

  it.each([
    ['nicknameEmpty', { nickname: '' }],
    ['locationTooLong', { locationLabel: 'a'.repeat(41) }],
    ['rhythmOutOfRange', { waterEveryDays: 61 }],
  ])('is refused for %s', async (problem, changes) => {
    await expect(
      launch(phoneWithLeafy()).editPlant('leafy', changes),
    ).rejects.toMatchObject({ problem })
  })
})

it('saves one check-in for a double tap on a soil answer', async () => {
  const app = launch(phoneWithLeafy())

  const [, care] = await Promise.all([
    app.answerSoil('leafy', 'dry'),
    app.answerSoil('leafy', 'dry'),
  ])

  expect(care.story.checkIns).toHaveLength(1)
})

it('saves one mark for a double tap on Done', async () => {
  const app = launch(phoneWithLeafy())

  const [, care] = await Promise.all([
    app.finishChore('leafy', 'inspect'),
    app.finishChore('leafy', 'inspect'),
  ])

  expect(care.story.marks).toHaveLength(1)
})

it('refuses a check-in for a deleted plant', async () => {
  const app = launch(phoneWithLeafy())
  await app.deletePlant('leafy')

  await expect(app.saveCheckIn('leafy', newCheckIn())).rejects.toThrow(
    'plantGone',
  )
})

it('restores the date, health and growth with Undo, an hour and a restart later', async () => {
  const phone = phoneWithLeafy()
  const { checkInsToday } = await launch(phone).answerSoil('leafy', 'dry')
  phone.clock.set('2027-04-07', '13:00')

  await launch(phone).takeBack('leafy', [checkInsToday[0].id])

  const [{ plant }] = await storedCare(phone)
  expect(plant).toMatchObject({
    lastWateredAt: '2027-04-01',
    health: 70,
    stageProgress: 0,
  })
})

describe('Saturday’s watering, logged on Tuesday', () => {
  const dueOnSaturday = pothos({ addedOn: '2027-04-03' })
  const logLate = () =>
    launch(phoneOn('2027-04-13', [storyOf(dueOnSaturday)])).saveCheckIn(
      'leafy',
      newCheckIn({ localDay: '2027-04-10' }),
    )

  it('counts the next check from Saturday', async () => {
    expect((await logLate()).checkDueDay).toBe('2027-04-16')
  })

  it('lifts the missed days', async () => {
    expect((await logLate()).plant.health).toBe(75)
  })
})
