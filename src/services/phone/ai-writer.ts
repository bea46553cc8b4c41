import { TurboModuleRegistry } from 'react-native'
import type { AiWriter } from '../types'

/** A brief keeps close to the facts; a voice line may play. */
const TEMPERATURE = { brief: 0.4, voice: 0.9 }

function appleModel() {
  // The package throws on import where its native half is absent.
  if (!TurboModuleRegistry.get('NativeAppleLLM')) return null
  const apple: typeof import('@react-native-ai/apple') = require('@react-native-ai/apple')
  return apple.AppleFoundationModels
}

export const phoneAiWriter: AiWriter = {
  isAvailable: () => appleModel()?.isAvailable() ?? false,
  async write({ kind, instructions, facts }) {
    const model = appleModel()
    if (!model) throw new Error('This phone has no on-device model')
    const parts = await model.generateText(
      [
        { role: 'system', content: instructions },
        { role: 'user', content: facts },
      ],
      // Without topP, sampling is greedy and every day reads the same.
      { temperature: TEMPERATURE[kind], topP: 0.9 },
    )
    return parts.map((part) => (part.type === 'text' ? part.text : '')).join('')
  },
}
