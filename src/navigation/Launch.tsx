import { useFonts } from 'expo-font'
import { Stack } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { useEffect } from 'react'
import { useGardenOpening } from '@/hooks/useGarden'
import { useReminderSync, useReminderTaps } from '@/hooks/useReminders'
import { useWeatherRefresh } from '@/hooks/useSky'
import { CannotOpenScreen } from '@/screens/trouble/CannotOpenScreen'
import { fontFiles } from '@/theme/fonts'

/** A component of its own, so that a change does not render the navigator. */
function Upkeep() {
  useReminderSync()
  useReminderTaps()
  useWeatherRefresh()
  return null
}

/** Holds the splash until the fonts and the garden are read. */
export function Launch() {
  const [hasFonts, fontError] = useFonts(fontFiles)
  const { isPending, error, refetch } = useGardenOpening()
  const isReady = (hasFonts || fontError !== null) && !isPending

  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  if (!isReady) return null
  if (error) return <CannotOpenScreen error={error} onRetry={refetch} />
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen
          name="plant/[plantId]/check-in"
          options={{ presentation: 'modal' }}
        />
      </Stack>
      <Upkeep />
    </>
  )
}
