import { heldCall } from 'test/held-call'
import { launch, phoneOn, storedGarden } from 'test/launch'
import { skyAt } from '@/care/sky'
import { weatherCache } from '@/storage/caches'
import { createWeatherActions } from '../weather'

/** It is noon, it is raining, and the owner has just turned weather on. */
async function turnedOn({ answer = 'grant' } = {}) {
  const phone = phoneOn('2027-04-01')
  phone.locator.answer = answer
  const weather = weatherActions(phone)
  return { phone, weather, result: await weather.turnOn() }
}

function weatherActions(phone) {
  const app = launch(phone)
  return createWeatherActions(phone, app.gardenStore, app)
}

async function refreshedAtNoon(outcome = 'rain') {
  const { phone, weather } = await turnedOn()
  phone.weather.outcome = outcome
  await weather.refresh()
  return { phone, weather }
}

const logOn = ({ store }) => weatherCache.read(store)
const isOn = async (phone) => (await storedGarden(phone)).settings.weatherOn
const skyOn = async (phone) =>
  skyAt(phone.clock.now(), (await logOn(phone)).state).condition

afterEach(() => jest.useRealTimers())

describe('the switch', () => {
  it('stays off, and says why, when location is denied', async () => {
    const { phone, result } = await turnedOn({ answer: 'deny' })

    expect([result, await isOn(phone)]).toEqual(['denied', false])
  })

  it('turns itself off, and says why, when location is denied later', async () => {
    const { phone, weather } = await refreshedAtNoon()

    phone.locator.allowed = false

    expect([await weather.refresh(), await isOn(phone)]).toEqual([
      'denied',
      false,
    ])
  })

  it('lets no request out while it is off', async () => {
    const phone = phoneOn('2027-04-01')
    phone.locator.allowed = true

    await weatherActions(phone).refresh()

    expect(phone.weather.requests).toEqual([])
  })
})

describe('the place', () => {
  it('is rounded before it is sent', async () => {
    const { phone } = await refreshedAtNoon()

    expect(phone.weather.requests).toEqual([{ lat: 48.86, lon: 2.35 }])
  })

  it('is rounded before it is stored', async () => {
    const { phone } = await refreshedAtNoon()

    expect((await logOn(phone)).place).toEqual({ lat: 48.86, lon: 2.35 })
  })

  it('is the last one known when the phone finds none', async () => {
    const { phone, weather } = await refreshedAtNoon()
    phone.locator.position = () => Promise.reject(new Error('No signal'))
    phone.clock.set('2027-04-01', '13:00')

    await weather.refresh()

    expect(phone.weather.requests[1]).toEqual({ lat: 48.86, lon: 2.35 })
  })

  it('is forgotten when weather is turned off', async () => {
    const { phone, weather } = await refreshedAtNoon()

    await weather.turnOff()

    expect([...phone.store.values].join()).not.toContain('48.86')
  })

  it('is forgotten even if the phone stops after one write', async () => {
    const { phone, weather } = await refreshedAtNoon()
    phone.store.writesLeft = 1

    await Promise.allSettled([weather.turnOff()])

    expect([...phone.store.values].join()).not.toContain('48.86')
  })

  it('is not brought back by an answer that comes after that', async () => {
    const { phone, weather } = await turnedOn()
    phone.weather.current = heldCall(phone.weather.current)
    const refresh = weather.refresh()
    await phone.weather.current.started
    await weather.turnOff()

    phone.weather.current.release()
    await refresh

    expect([...phone.store.values].join()).not.toContain('48.86')
  })
})

describe('the source is asked', () => {
  it.each(['rain', 'offline', 'outOfCoverage'])(
    'once in an hour, across a restart, after %s',
    async (outcome) => {
      const { phone } = await refreshedAtNoon(outcome)
      phone.clock.set('2027-04-01', '12:59')

      await weatherActions(phone).refresh()

      expect(phone.weather.requests).toHaveLength(1)
    },
  )

  it('once when weather is turned off and on', async () => {
    const { phone, weather } = await refreshedAtNoon()
    await weather.turnOff()
    await weather.turnOn()

    await weather.refresh()

    expect(phone.weather.requests).toHaveLength(1)
  })

  it('once by two refreshes that start together', async () => {
    const { phone, weather } = await turnedOn()

    await Promise.all([weather.refresh(), weather.refresh()])

    expect(phone.weather.requests).toHaveLength(1)
  })

  it('not at all on a full disk, where no try can be counted', async () => {
    const { phone, weather } = await turnedOn()
    phone.store.isFull = true

    await weather.refresh()

    expect(phone.weather.requests).toEqual([])
  })
})

describe('after rain at noon', () => {
  it.each([
    ['follows a new report', 'snow', ['2027-04-01', '13:00'], 'snow'],
    [
      'keeps it offline for 12 hours',
      'offline',
      ['2027-04-01', '23:59'],
      'rain',
    ],
    ['clears offline after that', 'offline', ['2027-04-02', '00:00'], 'clear'],
    [
      'clears out of coverage',
      'outOfCoverage',
      ['2027-04-01', '13:00'],
      'clear',
    ],
  ])('the sky %s', async (_, outcome, when, condition) => {
    const { phone, weather } = await refreshedAtNoon('rain')
    phone.weather.outcome = outcome
    phone.clock.set(...when)

    await weather.refresh()

    expect(await skyOn(phone)).toBe(condition)
  })
})

it('notes that the place is out of coverage', async () => {
  const { phone } = await refreshedAtNoon('outOfCoverage')

  expect((await logOn(phone)).outcome).toBe('outOfCoverage')
})

it('gives up on a source that never answers', async () => {
  jest.useFakeTimers()

  const refreshed = refreshedAtNoon('slow')
  await jest.runAllTimersAsync()

  expect((await logOn((await refreshed).phone)).outcome).toBe('failed')
})
