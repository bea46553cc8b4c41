import type { Day, TimeOfDay } from './day'
import { careOn, type PlantCare } from './plant-care'
import { seasonsIn } from './seasons'
import type { PlantStory } from './story'
import type { Seasons } from './vocabulary'

export interface Settings {
  weatherOn: boolean
  aiOn: boolean
  reminderTime: TimeOfDay
  notificationsAsked: boolean
  seasons: Seasons
}

export interface Garden {
  stories: readonly PlantStory[]
  settings: Settings
}

export const defaultSettings = (regionCode: string | null): Settings => ({
  weatherOn: false,
  aiOn: false,
  reminderTime: '09:00',
  notificationsAsked: false,
  seasons: seasonsIn(regionCode),
})

const workedOut = new WeakMap<PlantStory, PlantCare>()

/**
 * `careOn`, remembered. A story is never changed in place, so a change to one
 * plant replays only that plant, and the others' cards need not render again.
 */
export function careOf(story: PlantStory, phoneDay: Day, seasons: Seasons) {
  const known = workedOut.get(story)
  if (known?.phoneDay === phoneDay && known.seasons === seasons) return known
  const care = careOn(phoneDay, story, seasons)
  workedOut.set(story, care)
  return care
}

export const gardenCare = ({ stories, settings }: Garden, phoneDay: Day) =>
  stories.map((story) => careOf(story, phoneDay, settings.seasons))
