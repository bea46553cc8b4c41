import { memo } from 'react'
import { View } from 'react-native'
import Svg, { G } from 'react-native-svg'
import type { Sky, SpeciesId, Stage } from '@/care/vocabulary'
import { Pieces } from './paper/Pieces'
import { type Box, viewBoxOf } from './paper/piece'
import { drawPlant } from './plant/draw-plant'
import { FOOT } from './plant/vessels'
import { Glow } from './room/Glow'
import { drawWindow } from './room/window'
import { Landscape } from './sky/Landscape'
import { weatherLayers } from './sky/weather'

interface Props {
  speciesId: SpeciesId
  stage: Stage
  isDaylight: boolean
  size: number
}

const VIEW: Box = { left: -182, top: -300, right: 182, bottom: 64 }
const SILL_HALF = 146
/** Young plants are drawn close up, yet each stage stands taller. */
const CLOSE_UP: Record<Stage, number> = {
  rooting: 1.9,
  sprouting: 1.45,
  leafing: 1.35,
  established: 1.3,
  mature: 1.05,
}

export const Vignette = memo(function Vignette({
  speciesId,
  stage,
  isDaylight,
  size,
}: Props) {
  const sky: Sky = { condition: 'clear', isDaylight }
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={viewBoxOf(VIEW)}>
        <Landscape sky={sky} />
        <Pieces pieces={weatherLayers(sky).flatMap(({ pieces }) => pieces)} />
        {!isDaylight && <Glow x={0} y={-118} radius={128} />}
        <Pieces pieces={drawWindow(isDaylight, SILL_HALF)} />
        <G transform={`scale(${CLOSE_UP[stage]}) translate(0 ${-FOOT})`}>
          <Pieces pieces={drawPlant({ speciesId, stage })} />
        </G>
      </Svg>
    </View>
  )
})
