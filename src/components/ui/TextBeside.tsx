import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'

const NARROWEST_TEXT = 100

/** Text with a control beside it, or under it once the text needs the room. */
export function TextBeside({
  control,
  children,
}: {
  control: ReactNode
  children: ReactNode
}) {
  const { fontScale } = useWindowDimensions()
  return (
    <View className="flex-1 flex-row flex-wrap items-center gap-2">
      <View
        className="shrink grow"
        style={{ flexBasis: NARROWEST_TEXT * fontScale }}
      >
        {children}
      </View>
      {control}
    </View>
  )
}
