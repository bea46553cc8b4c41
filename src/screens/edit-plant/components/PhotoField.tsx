import { View } from 'react-native'
import type { Plant } from '@/care/plant-care'
import { jpegUri, Photo } from '@/components/Photo'
import { PlantTile } from '@/components/PlantTile'
import { PhotoButtons } from '@/components/plant-form/PhotoButtons'
import { IconButton } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { ErrorLine } from '@/components/ui/Field'
import { Text } from '@/components/ui/Text'
import { usePhotoPicker, usePhotoUri } from '@/hooks/usePhotos'
import { t } from '@/i18n'

/** A new photo as base64, null to remove it, or undefined to leave it. */
export type PhotoChoice = string | null | undefined

interface Props {
  plant: Plant
  value: PhotoChoice
  onChange(photo: PhotoChoice): void
}

export function PhotoField({ plant, value, onChange }: Props) {
  const picker = usePhotoPicker(onChange)
  const keptUri = usePhotoUri(plant)
  const uri = value === undefined ? keptUri : value && jpegUri(value)

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <Photo
          uri={uri}
          label={t('common:photoOf', { nickname: plant.nickname })}
          style={{ width: 72, height: 72, borderRadius: 20 }}
          fallback={<PlantTile plant={plant} size={72} />}
        />
        <View className="flex-1">
          <Text variant="strong">{t('plantForm:photo.title')}</Text>
          <Text variant="small" color="muted">
            {t('plantForm:photo.line')}
          </Text>
        </View>
        {uri && (
          <IconButton
            variant="danger"
            icon="delete"
            label={t('plantForm:photo.remove')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <PhotoButtons small onPick={picker.pick} />
      </View>
      {picker.error && <ErrorLine message={picker.error} />}
    </Card>
  )
}
