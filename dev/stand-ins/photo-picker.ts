import type { PhotoPicker, PhotoSource } from '@/services/types'
import monstera from './monstera-photo.json'

interface StandInPhotoPicker extends PhotoPicker {
  outcome: 'photo' | 'cancelled' | 'denied'
  asked: PhotoSource[]
}

export function standInPhotoPicker() {
  const picker: StandInPhotoPicker = {
    outcome: 'photo',
    asked: [],
    async pick(source) {
      picker.asked.push(source)
      if (picker.outcome !== 'photo') return picker.outcome
      return { jpegBase64: monstera.jpegBase64 }
    },
  }
  return picker
}
