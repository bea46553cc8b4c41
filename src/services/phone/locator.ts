import * as Location from 'expo-location'
import type { Locator } from '../types'

/** An older position may be from before a journey. */
const RECENT_MS = 60 * 60_000

export const phoneLocator: Locator = {
  isAllowed: async () =>
    (await Location.getForegroundPermissionsAsync()).granted,
  ask: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  async position() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: RECENT_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Low,
        // Weather refreshes unasked, so it must not raise a system dialog.
        mayShowUserSettingsDialog: false,
      }))
    return { lat: coords.latitude, lon: coords.longitude }
  },
}
