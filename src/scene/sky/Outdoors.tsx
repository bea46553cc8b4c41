import { memo, useMemo } from 'react'
import { View } from 'react-native'
import type { Sky } from '@/care/vocabulary'
import type { Camera } from '../framing'
import { Sheet } from '../paper/Sheet'
import { PANE } from '../room/window'
import { Landscape } from './Landscape'
import { WeatherSheet } from './WeatherSheet'
import { weatherLayers } from './weather'

interface Props extends Sky {
  camera: Camera
  moving: boolean
}

export const Outdoors = memo(function Outdoors({
  condition,
  isDaylight,
  camera: { box, scale },
  moving,
}: Props) {
  const layers = useMemo(
    () => weatherLayers({ condition, isDaylight }),
    [condition, isDaylight],
  )
  return (
    <View
      style={{
        position: 'absolute',
        overflow: 'hidden',
        left: (PANE.left - box.left) * scale,
        top: (PANE.top - box.top) * scale,
        width: (PANE.right - PANE.left) * scale,
        height: (PANE.bottom - PANE.top) * scale,
      }}
    >
      <Sheet box={PANE} scale={scale}>
        <Landscape sky={{ condition, isDaylight }} />
      </Sheet>
      {layers.map((layer) => (
        <WeatherSheet
          key={layer.name}
          layer={layer}
          scale={scale}
          moving={moving}
        />
      ))}
    </View>
  )
})
