import { ScrollView } from 'react-native'
import { SPECIES_IDS } from '@/care/vocabulary'
import { MiniScene } from '@/scene/MiniScene'

export function Gallery() {
  return (
    <ScrollView>
      {SPECIES_IDS.map((id) => (
        <MiniScene key={id} speciesId={id} stage="mature" size={88} />
      ))}
    </ScrollView>
  )
}
