import { httpVision } from '../vision'
import { hangUp, json, noDeadline, serve, signInPage } from './loopback-server'

const pothos = { speciesId: 'pothos', confidence: 0.87, stage: 'leafing' }

async function identify(answer, signal = noDeadline()) {
  const { address } = await serve(answer)
  return httpVision(address).identifyPlant('/9j/4A==', signal)
}

it('posts the photo as JSON to the address as it was given', async () => {
  const { address, requests } = await serve(json(pothos))
  const vision = httpVision(`${address}/identify?model=small`)

  await vision.identifyPlant('/9j/4A==', noDeadline())

  expect(requests).toMatchObject([
    {
      method: 'POST',
      url: '/identify?model=small',
      headers: { 'content-type': 'application/json' },
      body: '{"image":"/9j/4A=="}',
    },
  ])
})

it('gives the species, confidence and stage, and nothing else', async () => {
  const result = await identify(json({ ...pothos, model: 'small' }))

  expect(result).toEqual({
    speciesId: 'pothos',
    confidence: 0.87,
    stage: 'leafing',
  })
})

it.each([null, 'fiddle-leaf-fig'])(
  'gives no species for the id %p',
  async (speciesId) => {
    const result = await identify(json({ ...pothos, speciesId }))

    expect(result.speciesId).toBeNull()
  },
)

it.each([0, 1])('accepts a confidence of %p', async (confidence) => {
  const result = await identify(json({ ...pothos, confidence }))

  expect(result.confidence).toBe(confidence)
})

it.each([
  ['speciesId', undefined],
  ['speciesId', 7],
  ['confidence', undefined],
  ['confidence', '0.9'],
  ['confidence', -0.1],
  ['confidence', 87],
  ['stage', undefined],
  ['stage', 'flowering'],
])('fails when %s is %p', async (field, value) => {
  const result = identify(json({ ...pothos, [field]: value }))

  await expect(result).rejects.toThrow(field)
})

it('fails on a 500, whatever its body says', async () => {
  await expect(identify(json(pothos, 500))).rejects.toThrow('answered 500')
})

it('fails when the reply is not JSON', async () => {
  await expect(identify(signInPage)).rejects.toThrow('JSON')
})

it('fails when the connection drops', async () => {
  await expect(identify(hangUp)).rejects.toThrow('fetch failed')
})

it('stops waiting for a slow server when the signal aborts', async () => {
  const deadline = new AbortController()

  const result = identify(() => deadline.abort(), deadline.signal)

  await expect(result).rejects.toThrow('aborted')
})
