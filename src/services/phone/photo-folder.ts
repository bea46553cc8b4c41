import { Directory, File, Paths } from 'expo-file-system'
import type { PhotoFolder } from '../types'

const folder = () => new Directory(Paths.document, 'photos')
const fileOf = (name: string) => new File(folder(), name)

export const phonePhotoFolder: PhotoFolder = {
  async save(name, jpegBase64) {
    folder().create({ idempotent: true })
    await fileOf(name).write(jpegBase64, { encoding: 'base64' })
  },
  uriOf: (name) => fileOf(name).uri,
  async names() {
    const photos = folder()
    return photos.exists ? photos.list().map(({ name }) => name) : []
  },
  async remove(name) {
    const file = fileOf(name)
    if (file.exists) file.delete()
  },
}
