import { httpWeather } from '../weather'
import { hangUp, json, noDeadline, serve, signInPage } from './loopback-server'

const santiago = { lat: -33.45, lon: -70.67 }

const reply = (fields = {}) => ({
  current: { weather_code: 0, is_day: 1, wind_speed_10m: 5, ...fields },
})

async function weatherFrom(answer, signal = noDeadline()) {
  const { address } = await serve(answer)
  return httpWeather(address).current(santiago, signal)
}

const weatherWith = (fields) => weatherFrom(json(reply(fields)))

describe('the request', () => {
  it('asks for the current weather at the place', async () => {
    const { address, requests } = await serve(json(reply()))

    await httpWeather(`${address}/v1/forecast`).current(santiago, noDeadline())

    expect(decodeURIComponent(requests[0].url)).toBe(
      '/v1/forecast?latitude=-33.45&longitude=-70.67&current=weather_code,is_day,wind_speed_10m',
    )
  })

  it('keeps a query that the address already has', async () => {
    const { address, requests } = await serve(json(reply()))

    await httpWeather(`${address}/?models=icon`).current(santiago, noDeadline())

    expect(requests[0].url).toContain('/?models=icon&latitude=-33.45&')
  })
})

describe('a report', () => {
  it.each([
    ['clear', [0, 1]],
    ['clouds', [2, 3, 45, 48]],
    ['rain', [51, 61, 67, 80, 82]],
    ['snow', [71, 77, 85, 86]],
    ['storm', [95, 96, 99]],
  ])('is %s for the codes %j', async (condition, codes) => {
    for (const weather_code of codes) {
      expect(await weatherWith({ weather_code })).toMatchObject({ condition })
    }
  })

  it.each([
    ['clear', 0, 29.9],
    ['clear', 0, null],
    ['wind', 0, 30],
    ['wind', 3, 30],
    ['rain', 61, 80],
  ])('is %s for code %i at %p km/h', async (condition, code, kmh) => {
    const report = await weatherWith({
      weather_code: code,
      wind_speed_10m: kmh,
    })

    expect(report).toMatchObject({ condition })
  })

  it.each([
    [true, 1],
    [false, 0],
    [null, null],
  ])('has daylight %p when is_day is %p', async (isDaylight, is_day) => {
    expect(await weatherWith({ is_day })).toMatchObject({ isDaylight })
  })
})

describe('a place is out of coverage', () => {
  it('when the code is null', async () => {
    expect(await weatherWith({ weather_code: null })).toBe('outOfCoverage')
  })

  it('when the server says that it has no data there', async () => {
    const noData = json(
      { error: true, reason: 'No data is available for this location' },
      400,
    )

    expect(await weatherFrom(noData)).toBe('outOfCoverage')
  })
})

describe('it fails', () => {
  it.each([
    ['weather_code', undefined],
    ['weather_code', 100],
    ['weather_code', 1.5],
    ['is_day', undefined],
    ['is_day', 2],
    ['wind_speed_10m', undefined],
    ['wind_speed_10m', -1],
  ])('when %s is %p', async (field, value) => {
    await expect(weatherWith({ [field]: value })).rejects.toThrow(field)
  })

  it('on a 400 with another reason', async () => {
    const refusal = json({ error: true, reason: 'Unknown model' }, 400)

    await expect(weatherFrom(refusal)).rejects.toThrow('answered 400')
  })

  it('on a 500, whatever its body says', async () => {
    await expect(weatherFrom(json(reply(), 500))).rejects.toThrow(
      'answered 500',
    )
  })

  it('when the reply is not JSON', async () => {
    await expect(weatherFrom(signInPage)).rejects.toThrow('JSON')
  })

  it('when the connection drops', async () => {
    await expect(weatherFrom(hangUp)).rejects.toThrow('fetch failed')
  })

  it('when the signal aborts while the server is slow', async () => {
    const deadline = new AbortController()

    const report = weatherFrom(() => deadline.abort(), deadline.signal)

    await expect(report).rejects.toThrow('aborted')
  })
})
