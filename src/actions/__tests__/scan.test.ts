import { scan } from '../scan'

const match = { speciesId: 'pothos', stage: 'leafing', confidence: 0.9 }

const visionSaying = (fields) => ({
  identifyPlant: async () => ({ ...match, ...fields }),
})
const silentVision = () => ({
  identifyPlant: jest.fn(() => new Promise(() => {})),
})

const wasAborted = (vision) => vision.identifyPlant.mock.lastCall[1].aborted

beforeEach(() => {
  jest.useFakeTimers()
})

afterEach(() => {
  jest.useRealTimers()
})

it('takes a confidence of 0.6 for a match', async () => {
  expect(await scan(visionSaying({ confidence: 0.6 }), 'photo')).toEqual({
    speciesId: 'pothos',
    stage: 'leafing',
    confidence: 0.6,
  })
})

it('is unsure just below 0.6', async () => {
  expect(await scan(visionSaying({ confidence: 0.59 }), 'photo')).toBe('unsure')
})

it('is unsure of an unsupported species, however confident', async () => {
  expect(await scan(visionSaying({ speciesId: null }), 'photo')).toBe('unsure')
})

it('fails when the service does', async () => {
  const vision = { identifyPlant: () => Promise.reject(new Error('500')) }

  expect(await scan(vision, 'photo')).toBe('failed')
})

describe('with no answer', () => {
  it('is still waiting just short of 20 seconds', () => {
    const vision = silentVision()
    scan(vision, 'photo')

    jest.advanceTimersByTime(19_999)

    expect(wasAborted(vision)).toBe(false)
  })

  it('fails and drops the request at 20 seconds', async () => {
    const vision = silentVision()
    const result = scan(vision, 'photo')

    jest.advanceTimersByTime(20_000)

    expect([await result, wasAborted(vision)]).toEqual(['failed', true])
  })

  it('ends and drops the request on Cancel', async () => {
    const vision = silentVision()
    const cancel = new AbortController()
    const result = scan(vision, 'photo', cancel)

    cancel.abort()

    expect([await result, wasAborted(vision)]).toEqual(['failed', true])
  })
})
