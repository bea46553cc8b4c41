import { AppleFoundationModels as model } from '@react-native-ai/apple'
import { TurboModuleRegistry } from 'react-native'
import { phoneAiWriter } from '../ai-writer'

jest.mock('@react-native-ai/apple', () => ({
  AppleFoundationModels: {
    isAvailable: jest.fn(),
    generateText: jest.fn(async () => [
      { type: 'text', text: 'Mind my vines.' },
    ]),
  },
}))

const findNativeModule = jest.spyOn(TurboModuleRegistry, 'get')

const prompt = {
  kind: 'voice',
  instructions: 'Speak as a pothos.',
  facts: 'Watered today.',
}

beforeEach(() => {
  findNativeModule.mockReturnValue(model)
})

it.each([true, false])(
  'has availability %p when the system says so',
  (said) => {
    model.isAvailable.mockReturnValue(said)

    expect(phoneAiWriter.isAvailable()).toBe(said)
  },
)

it('sends the instructions as the system and the facts as the user', async () => {
  await phoneAiWriter.write(prompt)

  expect(model.generateText.mock.lastCall[0]).toEqual([
    { role: 'system', content: 'Speak as a pothos.' },
    { role: 'user', content: 'Watered today.' },
  ])
})

it('gives the model’s text', async () => {
  expect(await phoneAiWriter.write(prompt)).toBe('Mind my vines.')
})

it('fails to write on a phone without the native module', async () => {
  findNativeModule.mockReturnValue(null)

  await expect(phoneAiWriter.write(prompt)).rejects.toThrow(
    'no on-device model',
  )
})
