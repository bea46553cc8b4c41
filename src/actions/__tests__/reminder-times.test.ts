import { moment, pothos } from 'test/builders'
import { launchAndSync, pendingTimes, remindedPhone } from './reminded-phone'

describe('when the time moves from 09:00', () => {
  async function nextAfterMoving(reminderTime, { at }) {
    const { phone } = await remindedPhone('2027-04-01', '12:00')
    phone.clock.set('2027-04-07', at)
    const { app, sync, notifier } = await launchAndSync(phone)
    await app.changeSettings({ reminderTime })
    await sync()
    return pendingTimes(notifier)[0]
  }

  it('to 18:00 at noon, sends no second reminder that day', async () => {
    expect(await nextAfterMoving('18:00', { at: '12:00' })).toBe(
      '2027-04-08 18:00',
    )
  })

  it('to 18:00 at 08:00, moves that day’s reminder', async () => {
    expect(await nextAfterMoving('18:00', { at: '08:00' })).toBe(
      '2027-04-07 18:00',
    )
  })

  it('to 07:00 at 08:00, schedules nothing in the past', async () => {
    expect(await nextAfterMoving('07:00', { at: '08:00' })).toBe(
      '2027-04-08 07:00',
    )
  })
})

it.each([
  ['spring', '2027-03-20'],
  ['autumn', '2027-10-23'],
])(
  'keeps to 09:00 on both sides of the %s clock change',
  async (_, addedOn) => {
    const { notifier } = await remindedPhone(addedOn, '12:00', [
      pothos({ addedOn }),
    ])

    const hours = notifier.pending.map(({ at }) =>
      new Date(at.epochMs).getHours(),
    )

    expect(hours).toEqual([9, 9, 9, 9, 9, 9, 9])
  },
)

describe('after a change of time zone', () => {
  const PARIS = '+02:00'
  const NEW_YORK = '-04:00'
  const AUCKLAND = '+12:00'
  const HONOLULU = '-10:00'

  /** Opens the app at each stop of a journey, with the check due on 7 April. */
  async function notifierAfter(...stops) {
    const { clock, sync, notifier } = await remindedPhone('2027-04-01', '12:00')
    for (const [day, time, offset] of stops) {
      clock.now = () => moment(day, time, offset)
      clock.epochMsAt = (day, time) => moment(day, time, offset).epochMs
      await sync()
    }
    return notifier
  }

  it('reminds at 09:00 in the new zone', async () => {
    const { pending } = await notifierAfter(
      ['2027-04-03', '10:00', PARIS],
      ['2027-04-03', '13:00', NEW_YORK],
    )

    const soonest = Math.min(...pending.map(({ at }) => at.epochMs))

    expect(new Date(soonest).toISOString()).toBe('2027-04-07T13:00:00.000Z')
  })

  it('sends no second reminder when 09:00 comes round again', async () => {
    const notifier = await notifierAfter(
      ['2027-04-06', '20:00', PARIS],
      ['2027-04-07', '08:00', NEW_YORK],
    )

    expect(pendingTimes(notifier)[0]).toBe('2027-04-08 09:00')
  })

  it('sends no second reminder when the whole date comes round again', async () => {
    const notifier = await notifierAfter(
      ['2027-04-06', '20:00', AUCKLAND],
      ['2027-04-06', '22:00', HONOLULU],
      ['2027-04-07', '07:00', HONOLULU],
    )

    expect(pendingTimes(notifier)[0]).toBe('2027-04-08 09:00')
  })

  it('schedules nothing in the past when 09:00 went by in the air', async () => {
    const notifier = await notifierAfter(
      ['2027-04-06', '20:00', NEW_YORK],
      ['2027-04-07', '10:00', PARIS],
    )

    expect(pendingTimes(notifier)[0]).toBe('2027-04-08 09:00')
  })
})
