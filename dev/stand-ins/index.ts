import type { AiWriter, Clock, Services } from '@/services/types'
import { standInLocator } from './locator'
import { memoryStore } from './memory-store'
import { standInNotifier } from './notifier'
import { memoryPhotoFolder } from './photo-folder'
import { standInPhotoPicker } from './photo-picker'
import { standInVision } from './vision'
import { standInWeather } from './weather'

interface StandInPhone {
  offline: boolean
  region: string | null
  systemSettingsOpened: number
}

const noModel: AiWriter = {
  isAvailable: () => false,
  write: () => Promise.reject(new Error('This phone has no model')),
}

// Random, not counted, so that ids stay unique in a store that outlives a run.
const newId = () =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  )

export function standInServices<C extends Clock>(clock: C) {
  const phone: StandInPhone = {
    offline: false,
    region: 'FR',
    systemSettingsOpened: 0,
  }
  return {
    phone,
    store: memoryStore(),
    clock,
    newId,
    regionCode: () => phone.region,
    isOffline: async () => phone.offline,
    async openSystemSettings() {
      phone.systemSettingsOpened += 1
    },
    notifier: standInNotifier(clock),
    photoPicker: standInPhotoPicker(),
    photos: memoryPhotoFolder(),
    locator: standInLocator(),
    aiWriter: noModel,
    vision: standInVision(),
    weather: standInWeather(),
  } satisfies Services & { phone: StandInPhone }
}
