import type { SpeciesId, Stage } from '@/care/vocabulary'
import type { Vision } from '@/services/types'
import { withDeadline } from './deadline'

const TIMEOUT_MS = 20_000
const SURE_FROM = 0.6

export interface Match {
  speciesId: SpeciesId
  stage: Stage
  confidence: number
}

export type ScanMiss = 'unsure' | 'failed'

export async function scan(
  vision: Vision,
  jpegBase64: string,
  cancel?: AbortController,
): Promise<Match | ScanMiss> {
  try {
    const { speciesId, stage, confidence } = await withDeadline(
      TIMEOUT_MS,
      (signal) => vision.identifyPlant(jpegBase64, signal),
      cancel,
    )
    return speciesId && confidence >= SURE_FROM
      ? { speciesId, stage, confidence }
      : 'unsure'
  } catch {
    return 'failed'
  }
}
