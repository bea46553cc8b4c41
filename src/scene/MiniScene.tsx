import { memo } from 'react'
import Svg, { Path, Rect } from 'react-native-svg'
import type { SpeciesId, Stage } from '@/care/vocabulary'

interface Props {
  speciesId: SpeciesId
  stage: Stage
  size: number
  needsAttention?: boolean
}

export const MiniScene = memo(function MiniScene({ size }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={26} fill="#DCECCB" />
      <Path d="M50 64C24 50 34 24 50 14C66 24 76 50 50 64Z" fill="#4F8A45" />
      <Path d="M32 62H68L63 90H37Z" fill="#D98E64" />
    </Svg>
  )
})
