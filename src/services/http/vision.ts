import * as Schema from 'effect/Schema'
import { SPECIES_IDS, STAGES } from '@/care/vocabulary'
import type { Vision } from '../types'

const decodeReply = Schema.decodeUnknownSync(
  Schema.Struct({
    speciesId: Schema.NullOr(Schema.String),
    confidence: Schema.Number.check(
      Schema.isBetween({ minimum: 0, maximum: 1 }),
    ),
    stage: Schema.Literals(STAGES),
  }),
)

export const httpVision = (address: string): Vision => ({
  async identifyPlant(jpegBase64, signal) {
    const response = await fetch(address, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ image: jpegBase64 }),
      signal,
    })
    if (!response.ok) {
      throw new Error(`The vision service answered ${response.status}`)
    }
    const reply = decodeReply(await response.json())
    // The service may know more plants than the catalog does.
    const speciesId = SPECIES_IDS.find((id) => id === reply.speciesId) ?? null
    return { ...reply, speciesId }
  },
})
