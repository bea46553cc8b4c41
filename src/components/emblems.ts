import { HEALTH_TO_GROW } from '@/care/growth'
import { needsAttention } from '@/care/health'
import { isWatering } from '@/care/soil'
import type { CheckIn } from '@/care/story'
import type { Soil, TaskType } from '@/care/vocabulary'
import type { Hue } from '@/theme/tokens'
import type { Emblem } from './ui/Icon'

export const TASK_EMBLEMS: Record<TaskType, Emblem> = {
  check: { icon: 'touch-app', hue: 'primary' },
  water: { icon: 'water-drop', hue: 'water' },
  inspect: { icon: 'search', hue: 'violet' },
  feed: { icon: 'compost', hue: 'danger' },
  mist: { icon: 'shower', hue: 'mist' },
  rotate: { icon: 'rotate-right', hue: 'warning' },
  wipe: { icon: 'auto-awesome', hue: 'rose' },
}

export const SOIL_EMBLEMS: Record<Soil, Emblem> = {
  dry: { icon: 'grain', hue: 'warning' },
  damp: { icon: 'opacity', hue: 'mist' },
  wet: { icon: 'waves', hue: 'water' },
}

export const checkInEmblem = (checkIn: CheckIn) =>
  TASK_EMBLEMS[isWatering(checkIn) ? 'water' : 'check']

export function healthHue(health: number): Hue {
  if (needsAttention(health)) return 'danger'
  return health < HEALTH_TO_GROW ? 'warning' : 'primary'
}
