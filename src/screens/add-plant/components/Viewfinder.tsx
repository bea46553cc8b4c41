import type { ReactNode } from 'react'
import { View } from 'react-native'

const CORNERS = [
  'top-0 left-0 rounded-tl-row border-t-4 border-l-4',
  'top-0 right-0 rounded-tr-row border-t-4 border-r-4',
  'bottom-0 left-0 rounded-bl-row border-b-4 border-l-4',
  'right-0 bottom-0 rounded-br-row border-r-4 border-b-4',
]

/** A camera's corner marks around a picture. */
export function Viewfinder({ children }: { children: ReactNode }) {
  return (
    <View className="self-center p-3">
      {children}
      {CORNERS.map((corner) => (
        <View
          key={corner}
          className={`absolute h-9 w-9 border-primary ${corner}`}
        />
      ))}
    </View>
  )
}
