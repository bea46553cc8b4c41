import type { Garden } from '@/care/garden'

/** A plant with a damaged record. Its entries are written back as found. */
export interface DamagedPlant {
  id: string
  nickname: string | null
  record: unknown
  stagesReached: unknown
}

/** What could not be read. It stays as it is until the owner removes it. */
export interface Damage {
  plants: readonly DamagedPlant[]
  /** Damaged values that all plants share. */
  keys: readonly string[]
}

export interface StoredGarden extends Garden {
  damage: Damage
}

export const NO_DAMAGE: Damage = { plants: [], keys: [] }

export const isDamaged = ({ damage }: StoredGarden) =>
  damage.plants.length > 0 || damage.keys.length > 0

/** Thrown when the store answers, but with nothing that can be opened. */
export class CannotOpen extends Error {
  constructor(readonly reason: 'newerFormat' | 'damaged') {
    super(reason)
  }
}
