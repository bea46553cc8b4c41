import { moment } from 'test/builders'
import { isRefreshDue, skyAt } from '../sky'

const at = (time) => moment('2027-04-01', time)

describe('with no weather', () => {
  it('is clear', () => {
    expect(skyAt(at('12:00'), null).condition).toBe('clear')
  })

  it.each(['06:00', '19:59'])('is day at %s', (time) => {
    expect(skyAt(at(time), null).isDaylight).toBe(true)
  })

  it.each(['05:59', '20:00'])('is night at %s', (time) => {
    expect(skyAt(at(time), null).isDaylight).toBe(false)
  })
})

describe('with a report of snow in the dark at 07:00', () => {
  const report = {
    condition: 'snow',
    isDaylight: false,
    fetchedAt: at('07:00').epochMs,
  }

  it('trusts its daylight for an hour', () => {
    expect(skyAt(at('07:59'), report).isDaylight).toBe(false)
  })

  it('goes back to the clock after an hour', () => {
    expect(skyAt(at('08:00'), report).isDaylight).toBe(true)
  })

  it('follows the clock if the report does not say', () => {
    const silent = { ...report, isDaylight: null }

    expect(skyAt(at('07:00'), silent).isDaylight).toBe(true)
  })

  it('shows snow at once', () => {
    expect(skyAt(at('07:00'), report).condition).toBe('snow')
  })

  it('shows snow for 12 hours', () => {
    expect(skyAt(at('18:59'), report).condition).toBe('snow')
  })

  it('is clear after 12 hours', () => {
    expect(skyAt(at('19:00'), report).condition).toBe('clear')
  })

  it('is clear once the clock is set back to before the report', () => {
    expect(skyAt(at('06:00'), report).condition).toBe('clear')
  })
})

describe('a refresh', () => {
  const triedAtSeven = { triedAt: at('07:00').epochMs }

  it('is due when none was ever tried', () => {
    expect(isRefreshDue(null, at('07:00'))).toBe(true)
  })

  it('is not due within the hour', () => {
    expect(isRefreshDue(triedAtSeven, at('07:59'))).toBe(false)
  })

  it('is due after an hour', () => {
    expect(isRefreshDue(triedAtSeven, at('08:00'))).toBe(true)
  })

  it('is due once the clock is set back to before the last try', () => {
    expect(isRefreshDue(triedAtSeven, at('06:00'))).toBe(true)
  })
})
