import { memo } from 'react'
import { View } from 'react-native'
import Svg, { G } from 'react-native-svg'
import type { Sky, SpeciesId, Stage } from '@/care/vocabulary'
import { Pieces } from './paper/Pieces'
import { type Box, viewBoxOf } from './paper/piece'
import { drawPlant } from './plant/draw-plant'
import { FOOT } from './plant/vessels'
import { drawWindow } from './room/window'
import { Landscape } from './sky/Landscape'
import { weatherLayers } from './sky/weather'

interface Props {
  speciesId: SpeciesId
  stage: Stage
  isDaylight: boolean
  size: number
}

const VIEW: Box = { left: -190, top: -326, right: 190, bottom: 54 }
const SILL_HALF = 146
/** Young plants are drawn close up, so that they aren't lost in the window. */
const CLOSE_UP: Record<Stage, number> = {
  rooting: 2,
  sprouting: 1.55,
  leafing: 1.45,
  established: 1.25,
  mature: 1.15,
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
        <Pieces pieces={drawWindow(isDaylight, SILL_HALF)} />
        <G transform={`scale(${CLOSE_UP[stage]}) translate(0 ${-FOOT})`}>
          <Pieces
            pieces={drawPlant({
              speciesId,
              stage,
              light: isDaylight ? 'day' : 'lamp',
            })}
          />
        </G>
      </Svg>
    </View>
  )
})
