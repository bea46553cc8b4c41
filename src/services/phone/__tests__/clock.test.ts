import { getCalendars } from 'expo-localization'
import { AppState } from 'react-native'
import { phoneClock } from '../clock'

jest.mock('expo-localization')

const phoneIsIn = (timeZone) => getCalendars.mockReturnValue([{ timeZone }])
const appBecomes = (state) => AppState.addEventListener.mock.lastCall[1](state)

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 3, 7, 23, 59, 40) })
  phoneIsIn('Europe/Paris')
})

afterEach(() => jest.useRealTimers())

it('reads the local day and time', () => {
  expect(phoneClock().now()).toMatchObject({ day: '2027-04-07', time: '23:59' })
})

describe('ticks', () => {
  it('come as each minute turns', () => {
    const seconds = []
    phoneClock().onTick(() => seconds.push(new Date().getSeconds()))

    jest.advanceTimersByTime(80_000)

    expect(seconds).toEqual([0, 0])
  })

  it('come on a return to the foreground, and not on leaving it', () => {
    const listener = jest.fn()
    phoneClock().onTick(listener)

    appBecomes('background')
    appBecomes('active')

    expect(listener).toHaveBeenCalledTimes(1)
  })

  it('leave no timer running once stopped', () => {
    const stop = phoneClock().onTick(jest.fn())
    appBecomes('active')

    stop()

    expect(jest.getTimerCount()).toBe(0)
  })
})

describe('after the phone changes time zone', () => {
  function clockFlownTo(timeZone) {
    const clock = phoneClock()
    phoneIsIn(timeZone)
    return clock
  }

  it.each([
    ['Asia/Tokyo', '2027-04-08', '00:10'],
    ['Asia/Kathmandu', '2027-04-07', '20:55'],
    ['Pacific/Honolulu', '2027-04-07', '05:10'],
  ])('reads the day and time in %s', (timeZone, day, time) => {
    jest.setSystemTime(new Date('2027-04-07T15:10:00Z'))

    expect(clockFlownTo(timeZone).now()).toMatchObject({ day, time })
  })

  it('finds a wall-clock time in the new zone', () => {
    const epochMs = clockFlownTo('Asia/Tokyo').epochMsAt('2027-04-09', '08:00')

    expect(epochMs).toBe(Date.parse('2027-04-08T23:00:00Z'))
  })

  it('finds a time just after the new zone’s clocks go forward', () => {
    const clock = clockFlownTo('America/Los_Angeles')

    const epochMs = clock.epochMsAt('2028-03-12', '09:00')

    expect(epochMs).toBe(Date.parse('2028-03-12T16:00:00Z'))
  })

  it('keeps running in the old zone when the new name is unknown', () => {
    expect(clockFlownTo('Nowhere/New').now().time).toBe('23:59')
  })
})
