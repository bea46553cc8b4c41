import type { Settings } from '@/care/garden'
import { attempt } from './attempt'
import { useActions, useGarden } from './useGarden'

export function useSettings() {
  const { changeSettings } = useActions()
  const change = (changes: Partial<Settings>) =>
    attempt(() => changeSettings(changes))
  return [useGarden().settings, change] as const
}
