import type { Locator } from '@/services/types'

// Unrounded, as a phone gives it: rounding is the app's job.
const PARIS = { lat: 48.856613, lon: 2.352222 }

interface StandInLocator extends Locator {
  allowed: boolean
  /** What the owner says when asked. */
  answer: 'grant' | 'deny'
  asked: number
}

export function standInLocator() {
  const locator: StandInLocator = {
    allowed: false,
    answer: 'grant',
    asked: 0,
    isAllowed: async () => locator.allowed,
    async ask() {
      locator.asked += 1
      locator.allowed = locator.answer === 'grant'
      return locator.allowed
    },
    async position() {
      if (!locator.allowed) throw new Error('Location is not allowed')
      return PARIS
    },
  }
  return locator
}
