import { manyPlants, zzPlant } from 'test/builders'
import { launchAndSync, pendingTimes, remindedPhone } from './reminded-phone'

const textsOf = (requests) => [...new Set(requests.map(({ body }) => body))]

it('asks the owner to feel the soil', async () => {
  const { notifier } = await remindedPhone('2027-04-01', '12:00')

  expect(textsOf(notifier.pending)).toEqual([
    'Time to check Leafy — feel the soil before watering.',
  ])
})

it('changes the pending text after a rename', async () => {
  const { app, sync, notifier } = await remindedPhone('2027-04-01', '12:00')

  await app.editPlant('leafy', { nickname: 'Ivy' })
  await sync()

  expect(textsOf(notifier.pending)).toEqual([
    'Time to check Ivy — feel the soil before watering.',
  ])
})

it('fires nothing at 09:00 for a plant watered at 08:30', async () => {
  const { app, sync, clock, notifier } = await remindedPhone(
    '2027-04-07',
    '08:30',
  )
  await app.answerSoil('leafy', 'dry')
  await sync()

  clock.set('2027-04-07', '09:00')

  expect(notifier.tray).toEqual([])
})

it('has day 13 scheduled as soon as a 14-day plant is watered', async () => {
  const { app, sync, notifier } = await remindedPhone('2027-04-14', '12:00', [
    zzPlant(),
  ])

  await app.answerSoil('leafy', 'dry')
  await sync()

  expect(pendingTimes(notifier)[0]).toBe('2027-04-27 09:00')
})

it('restores the reminder with Undo, an hour and a restart later', async () => {
  const first = await remindedPhone('2027-04-07', '07:00')
  const { checkInsToday } = await first.app.answerSoil('leafy', 'dry')
  await first.sync()
  first.clock.set('2027-04-07', '08:00')
  const { app, sync, notifier } = await launchAndSync(first.phone)

  await app.takeBack('leafy', [checkInsToday[0].id])
  await sync()

  expect(pendingTimes(notifier)[0]).toBe('2027-04-07 09:00')
})

it('cancels the reminders of a deleted plant', async () => {
  const { app, sync, notifier } = await remindedPhone('2027-04-01', '12:00')

  await app.deletePlant('leafy')
  await sync()

  expect(notifier.pending).toEqual([])
})

it('keeps none pending once notifications are denied', async () => {
  const { sync, notifier } = await remindedPhone('2027-04-01', '12:00')

  notifier.permission = { granted: false, canAskAgain: false }
  await sync()

  expect(notifier.pending).toEqual([])
})

describe('a delivered reminder', () => {
  async function trayAfter(action) {
    const { app, sync, clock, notifier } = await remindedPhone(
      '2027-04-07',
      '08:00',
    )
    clock.set('2027-04-07', '09:00')
    await action(app)
    await sync()
    return notifier.tray
  }

  it('stays in the tray while its check is open', async () => {
    expect(
      await trayAfter((app) => app.finishChore('leafy', 'inspect')),
    ).toHaveLength(1)
  })

  it.each([
    ['watered', (app) => app.answerSoil('leafy', 'dry')],
    ['skipped', (app) => app.skipTasks('leafy', ['check'])],
    ['deleted', (app) => app.deletePlant('leafy')],
  ])('leaves the tray once its plant is %s', async (_, action) => {
    expect(await trayAfter(action)).toEqual([])
  })
})

describe('when 50 plants have just been watered', () => {
  async function pendingAfterTheRound() {
    const plants = manyPlants(50)
    const { app, sync, notifier } = await remindedPhone(
      '2027-04-07',
      '08:00',
      plants,
    )
    for (const { id } of plants) await app.answerSoil(id, 'dry')
    await sync()
    return notifier.pending
  }

  it('keeps 60 pending', async () => {
    expect(await pendingAfterTheRound()).toHaveLength(60)
  })

  it('has the next one of every plant', async () => {
    const pending = await pendingAfterTheRound()

    expect(pending.filter(({ at }) => at.day === '2027-04-13')).toHaveLength(50)
  })
})

describe('the phone', () => {
  it('is not asked again for what has not changed', async () => {
    const { sync, notifier } = await remindedPhone('2027-04-01', '12:00')
    jest.spyOn(notifier, 'schedule')

    await sync()

    expect(notifier.schedule).not.toHaveBeenCalled()
  })

  it('is asked for all of them at launch, as its list can be stale', async () => {
    const { phone, notifier } = await remindedPhone('2027-04-01', '12:00')
    jest.spyOn(notifier, 'schedule')

    await launchAndSync(phone)

    expect(notifier.schedule).toHaveBeenCalledTimes(7)
  })

  it('is asked again for one that it refused', async () => {
    const { app, sync, notifier } = await remindedPhone('2027-04-07', '12:00')
    await app.answerSoil('leafy', 'dry')
    jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Busy'))
    await expect(sync()).rejects.toThrow('Busy')

    await sync()

    expect(pendingTimes(notifier)[0]).toBe('2027-04-13 09:00')
  })
})
