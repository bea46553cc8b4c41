import { Platform } from 'react-native'
import { phoneServices } from '@/services/phone'
import type { Services } from '@/services/types'
import { standInServices } from './stand-ins'
import { shiftedClock } from './stand-ins/shifted-clock'

const phone = phoneServices()

export const standIns = standInServices(shiftedClock(phone.clock))

/** A browser has no notifications, files, camera or model. */
export const isPreview = Platform.OS === 'web'

export const services: Services = isPreview
  ? { ...standIns, store: phone.store }
  : {
      ...phone,
      clock: standIns.clock,
      isOffline: standIns.isOffline,
      locator: standIns.locator,
      vision: standIns.vision,
      weather: standIns.weather,
    }
