import type { PhotoFolder } from '@/services/types'

interface MemoryPhotoFolder extends PhotoFolder {
  /** Base64 JPEGs by file name. */
  files: Map<string, string>
}

export function memoryPhotoFolder() {
  const folder: MemoryPhotoFolder = {
    files: new Map(),
    async save(name, jpegBase64) {
      folder.files.set(name, jpegBase64)
    },
    // An empty image fails to load, as a missing file does.
    uriOf: (name) => `data:image/jpeg;base64,${folder.files.get(name) ?? ''}`,
    names: async () => [...folder.files.keys()],
    async remove(name) {
      folder.files.delete(name)
    },
  }
  return folder
}
