import { needsAttention } from '@/care/health'
import type { Plant } from '@/care/plant-care'
import { MiniScene } from '@/scene/MiniScene'

/** One of the owner's plants, drawn as it is now. */
export function PlantTile({ plant, size }: { plant: Plant; size: number }) {
  return (
    <MiniScene
      speciesId={plant.speciesId}
      stage={plant.stage}
      needsAttention={needsAttention(plant.health)}
      size={size}
    />
  )
}
