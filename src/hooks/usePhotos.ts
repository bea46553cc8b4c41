import { useState } from 'react'
import type { Plant } from '@/care/plant-care'
import { useServices } from '@/contexts/ServicesContext'
import { t } from '@/i18n'
import type { PhotoSource } from '@/services/types'

export function usePhotoPicker(onPhoto: (jpegBase64: string) => void) {
  const { photoPicker } = useServices()
  const [error, setError] = useState<string | null>(null)

  async function pick(source: PhotoSource) {
    setError(null)
    try {
      const picked = await photoPicker.pick(source)
      if (picked === 'denied') setError(t('problems:cameraDenied'))
      else if (picked !== 'cancelled') onPhoto(picked.jpegBase64)
    } catch {
      setError(t('problems:photoFailed'))
    }
  }
  return { pick, error }
}

export function usePhotoUri({ photoPath }: Plant) {
  const { photos } = useServices()
  return photoPath && photos.uriOf(photoPath)
}
