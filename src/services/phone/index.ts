import AsyncStorage from '@react-native-async-storage/async-storage'
import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { getLocales } from 'expo-localization'
import { getNetworkStateAsync } from 'expo-network'
import { Linking } from 'react-native'
import { httpVision } from '../http/vision'
import { httpWeather } from '../http/weather'
import type { Services } from '../types'
import { phoneAiWriter } from './ai-writer'
import { phoneClock } from './clock'
import { phoneLocator } from './locator'
import { phoneNotifier } from './notifier'
import { phonePhotoFolder } from './photo-folder'
import { phonePhotoPicker } from './photo-picker'

export function phoneServices(): Services {
  const { visionUrl, weatherUrl } = Constants.expoConfig?.extra ?? {}
  return {
    store: AsyncStorage,
    clock: phoneClock(),
    newId: randomUUID,
    regionCode: () => getLocales()[0].regionCode,
    isOffline: async () => (await getNetworkStateAsync()).isConnected === false,
    openSystemSettings: () => Linking.openSettings(),
    notifier: phoneNotifier(),
    photoPicker: phonePhotoPicker,
    photos: phonePhotoFolder,
    locator: phoneLocator,
    aiWriter: phoneAiWriter,
    vision: visionUrl ? httpVision(visionUrl) : null,
    weather: weatherUrl ? httpWeather(weatherUrl) : null,
  }
}
