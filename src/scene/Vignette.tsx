import type { SpeciesId, Stage } from '@/care/vocabulary'
import { MiniScene } from './MiniScene'

interface Props {
  speciesId: SpeciesId
  stage: Stage
  isDaylight: boolean
  size: number
}

export function Vignette({ speciesId, stage, size }: Props) {
  return <MiniScene speciesId={speciesId} stage={stage} size={size} />
}
