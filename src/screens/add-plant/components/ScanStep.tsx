import { ActivityIndicator, View } from 'react-native'
import { FormBody } from '@/components/FormBody'
import { jpegUri, Photo } from '@/components/Photo'
import { PhotoButtons } from '@/components/plant-form/PhotoButtons'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import { usePhotoPicker } from '@/hooks/usePhotos'
import { t } from '@/i18n'
import { MiniScene } from '@/scene/MiniScene'
import { useColors } from '@/theme/useColors'
import type { StepProps } from '../useAddPlant'
import { useScan } from '../useScan'
import { StepTitle } from './StepTitle'
import { Viewfinder } from './Viewfinder'

const PICTURE = 248

export function ScanStep({ flow }: StepProps) {
  const colors = useColors()
  const { photo, send, cancel } = useScan(flow)
  const picker = usePhotoPicker(send)

  if (photo) {
    return (
      <FormBody
        button={
          <Button
            variant="tinted"
            title={t('plantForm:scan.cancel')}
            onPress={cancel}
          />
        }
      >
        <StepTitle>{t('plantForm:scan.looking')}</StepTitle>
        <Viewfinder>
          <Photo
            uri={jpegUri(photo)}
            label={t('plantForm:scan.photo')}
            style={{ width: PICTURE, height: PICTURE, borderRadius: 16 }}
          />
        </Viewfinder>
        <ActivityIndicator
          size="large"
          color={colors.primary}
          aria-label={t('plantForm:scan.looking')}
        />
      </FormBody>
    )
  }

  return (
    <FormBody
      error={picker.error}
      button={
        <View className="flex-row flex-wrap gap-2">
          <PhotoButtons onPick={picker.pick} />
        </View>
      }
    >
      <StepTitle>{t('plantForm:scan.title')}</StepTitle>
      <Viewfinder>
        <MiniScene speciesId="peace-lily" stage="mature" size={PICTURE} />
      </Viewfinder>
      <Text color="muted" className="text-center">
        {t('plantForm:scan.hint')}
      </Text>
      <Notice
        icon="cloud-upload"
        hue="water"
        title={t('plantForm:scan.privacyTitle')}
        body={t('plantForm:scan.privacy')}
      />
    </FormBody>
  )
}
