import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'
import type { PhotoPicker } from '../types'

const LONG_EDGE_PX = 1024
const JPEG_QUALITY = 0.8

/** Encoding it afresh also drops the photo's EXIF, and so where it was taken. */
async function toSmallJpegBase64(uri: string) {
  const image = await ImageManipulator.manipulate(uri, {
    maxWidth: LONG_EDGE_PX,
    maxHeight: LONG_EDGE_PX,
  }).renderAsync()
  const saved = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  })
  const jpeg = new File(saved.uri)
  try {
    return await jpeg.base64()
  } finally {
    jpeg.delete()
  }
}

// If Android kills the app behind the camera, the form that wanted the photo
// is gone too, so the picker's pending result is not collected.
export const phonePhotoPicker: PhotoPicker = {
  async pick(source) {
    if (source === 'camera') {
      const { granted } = await ImagePicker.requestCameraPermissionsAsync()
      if (!granted) return 'denied'
    }
    const { assets } =
      source === 'camera'
        ? await ImagePicker.launchCameraAsync()
        : await ImagePicker.launchImageLibraryAsync()
    const copy = assets?.[0]
    if (!copy) return 'cancelled'
    try {
      return { jpegBase64: await toSmallJpegBase64(copy.uri) }
    } finally {
      new File(copy.uri).delete()
    }
  },
}
