import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useMemo } from 'react'
import { useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { Toaster } from 'sonner-native'
import { GardenProvider } from '@/contexts/GardenContext'
import { useColors } from '@/theme/useColors'
import { Launch } from './Launch'
import { PILL_HEIGHT, usePillBottom } from './tab-space'

export function RootLayout() {
  const { page } = useColors()
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme
  // The navigator's own background shows during transitions.
  const theme = useMemo(
    () => ({ ...base, colors: { ...base.colors, background: page } }),
    [base, page],
  )
  // Clear of the tabs and buttons below, and of the growing plant above.
  const toastOffset = usePillBottom() + PILL_HEIGHT + 16

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: page }}>
      <KeyboardProvider>
        <ThemeProvider value={theme}>
          <StatusBar style="auto" />
          <GardenProvider>
            <Launch />
          </GardenProvider>
          <Toaster
            position="bottom-center"
            offset={toastOffset}
            visibleToasts={1}
            // That overlay would hold VoiceOver until the toast has gone.
            fullWindowOverlay={false}
          />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  )
}
