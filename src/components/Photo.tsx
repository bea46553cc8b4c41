import { Image, type ImageStyle } from 'expo-image'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

interface Props {
  uri: string | null
  label: string
  style: ImageStyle
  /** Shown when there is no photo, or its file is missing. */
  fallback?: ReactNode
  /** Laid over the photo. */
  children?: ReactNode
}

export const jpegUri = (base64: string) => `data:image/jpeg;base64,${base64}`

export function Photo({ uri, label, style, fallback, children }: Props) {
  const [missingUri, setMissingUri] = useState<string | null>(null)
  if (!uri || uri === missingUri) return fallback
  return (
    <View>
      <Image
        accessible
        accessibilityLabel={label}
        source={{ uri }}
        recyclingKey={label}
        // A copy in the disk cache would outlive the plant.
        cachePolicy="memory"
        style={style}
        onError={() => setMissingUri(uri)}
      />
      {children}
    </View>
  )
}
