import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg from 'react-native-svg'
import { type Box, viewBoxOf } from './piece'

interface Props {
  /** The part of the drawing that the sheet shows. */
  box: Box
  /** Points on the screen to one unit of the drawing. */
  scale: number
  children: ReactNode
}

/** A still drawing, laid on its parent's top left corner. */
export function Sheet({ box, scale, children }: Props) {
  return (
    <View style={{ position: 'absolute', left: 0, top: 0 }}>
      <Svg
        width={Math.round((box.right - box.left) * scale)}
        height={Math.round((box.bottom - box.top) * scale)}
        viewBox={viewBoxOf(box)}
        preserveAspectRatio="none"
      >
        {children}
      </Svg>
    </View>
  )
}
