import { router } from 'expo-router'
import type { ComponentProps } from 'react'
import { View } from 'react-native'
import { t } from '@/i18n'
import { routes } from '@/navigation/routes'
import { EmptyScene } from './EmptyScene'
import { Button } from './ui/Button'

export function AddFirstPlant(scene: ComponentProps<typeof EmptyScene>) {
  return (
    <View className="pt-10">
      <EmptyScene size={280} {...scene}>
        <Button
          icon="add"
          title={t('common:addFirstPlant')}
          onPress={() => router.push(routes.addPlant)}
        />
      </EmptyScene>
    </View>
  )
}
