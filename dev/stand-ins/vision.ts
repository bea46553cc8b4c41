import type { ScanResult, Vision } from '@/services/types'
import { neverAnswer } from './never-answer'

const RESULTS = {
  match: { speciesId: 'monstera', confidence: 0.92, stage: 'established' },
  unsure: { speciesId: 'monstera', confidence: 0.4, stage: 'established' },
  unsupported: { speciesId: null, confidence: 0.88, stage: 'established' },
} satisfies Record<string, ScanResult>

interface StandInVision extends Vision {
  outcome: keyof typeof RESULTS | 'timeout' | 'error'
  requests: number
}

export function standInVision() {
  const vision: StandInVision = {
    outcome: 'match',
    requests: 0,
    async identifyPlant(_jpegBase64, signal) {
      vision.requests += 1
      if (vision.outcome === 'timeout') return neverAnswer(signal)
      if (vision.outcome === 'error') throw new Error('The service failed')
      return RESULTS[vision.outcome]
    },
  }
  return vision
}
