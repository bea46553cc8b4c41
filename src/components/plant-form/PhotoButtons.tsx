import { t } from '@/i18n'
import type { PhotoSource } from '@/services/types'
import { Button } from '../ui/Button'

const SOURCES = [
  { source: 'camera', icon: 'photo-camera' },
  { source: 'library', icon: 'photo-library' },
] as const

interface Props {
  small?: boolean
  onPick(source: PhotoSource): void
}

export function PhotoButtons({ small, onPick }: Props) {
  return SOURCES.map(({ source, icon }) => (
    <Button
      key={source}
      small={small}
      variant={source === 'camera' && !small ? 'primary' : 'tinted'}
      icon={icon}
      title={t(`plantForm:photo.${source}`)}
      label={t(`plantForm:photo.${source}Label`)}
      onPress={() => onPick(source)}
      className="grow"
    />
  ))
}
