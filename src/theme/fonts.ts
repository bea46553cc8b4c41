import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular'
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium'
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold'

export const fontFamily = {
  regular: 'SpaceGrotesk-Regular',
  medium: 'SpaceGrotesk-Medium',
  bold: 'SpaceGrotesk-Bold',
}

export const fontFiles = {
  [fontFamily.regular]: SpaceGrotesk_400Regular,
  [fontFamily.medium]: SpaceGrotesk_500Medium,
  [fontFamily.bold]: SpaceGrotesk_700Bold,
  ...MaterialIcons.font,
}
