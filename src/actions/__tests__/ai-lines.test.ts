import { careOn, manyPlants, pothos, storyOf, watering } from 'test/builders'
import { fakeAiWriter } from 'test/fake-ai-writer'
import { launch, phoneOn, storedCare } from 'test/launch'
import { aiLinesFor, subjectOf } from '../ai-lines'

/** Two plants, and a model that gives this reply. */
function phoneWithModel(reply = () => 'Hello there.') {
  const stories = manyPlants(2).map((plant) => storyOf(plant))
  return { ...phoneOn('2027-04-01', stories), aiWriter: fakeAiWriter(reply) }
}

/** Launches the app and opens one plant. */
async function linesShown(phone, plantIndex = 0) {
  const care = (await storedCare(phone))[plantIndex]
  const lines = await aiLinesFor(phone, launch(phone).gardenStore, care)
  return Object.fromEntries(lines.map(({ kind, text }) => [kind, text]))
}

afterEach(() => jest.useRealTimers())

it('writes a brief and a voice line', async () => {
  const phone = phoneWithModel(({ kind }) => `A ${kind}.`)

  expect(await linesShown(phone)).toEqual({
    brief: 'A brief.',
    voice: 'A voice.',
  })
})

it('asks for each once a plant a day, across restarts', async () => {
  const phone = phoneWithModel()

  for (const plantIndex of [0, 1, 0, 1]) await linesShown(phone, plantIndex)

  expect(phone.aiWriter.prompts).toHaveLength(4)
})

it('asks again the next day', async () => {
  const phone = phoneWithModel(() => `It is ${phone.clock.now().day}.`)
  await linesShown(phone)

  phone.clock.set('2027-04-02')

  expect((await linesShown(phone)).voice).toBe('It is 2027-04-02.')
})

it('keeps only a plant’s latest day', async () => {
  const phone = phoneWithModel()
  await linesShown(phone)
  phone.clock.set('2027-04-02')

  await linesShown(phone)

  expect(phone.store.values.get('slowleaf:aiLines')).not.toContain('2027-04-01')
})

it('does not ask again the same day after an unfit reply', async () => {
  const phone = phoneWithModel(() => '')
  await linesShown(phone)

  await linesShown(phone)

  expect(phone.aiWriter.prompts).toHaveLength(2)
})

it.each([
  ['too long', () => 'a'.repeat(401)],
  ['empty', () => ' '],
  ['medical advice', () => 'My gel will heal your skin.'],
  ['a dose', () => 'Spray 5 ml of neem oil.'],
  ['an error', () => Promise.reject(new Error('The model is busy'))],
])('has no text when the reply is %s', async (_, reply) => {
  expect(await linesShown(phoneWithModel(reply))).toEqual({
    brief: null,
    voice: null,
  })
})

it('keeps the voice line when only the brief is late', async () => {
  jest.useFakeTimers()
  const phone = phoneWithModel(({ kind }) =>
    kind === 'brief' ? new Promise(() => {}) : 'On time.',
  )

  const lines = linesShown(phone)
  await jest.runAllTimersAsync()

  expect(await lines).toEqual({ brief: null, voice: 'On time.' })
})

it('still gives its lines on a full disk', async () => {
  const phone = phoneWithModel()
  phone.store.isFull = true

  expect((await linesShown(phone)).voice).toBe('Hello there.')
})

it('takes a thirsty plant for another subject once it is watered', () => {
  const thirsty = careOn('2027-04-08', pothos())
  const watered = careOn('2027-04-08', pothos(), [watering('2027-04-08')])

  expect(subjectOf(watered)).not.toBe(subjectOf(thirsty))
})
