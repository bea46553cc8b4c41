import type { AiPrompt, AiWriter } from '@/services/types'

export function fakeAiWriter(
  reply: (prompt: AiPrompt) => string | Promise<string>,
): AiWriter & { prompts: AiPrompt[] } {
  const prompts: AiPrompt[] = []
  return {
    prompts,
    isAvailable: () => true,
    async write(prompt) {
      prompts.push(prompt)
      return reply(prompt)
    },
  }
}
