export const SPECIES_IDS = [
  'pothos',
  'monstera',
  'heartleaf-philodendron',
  'spider-plant',
  'snake-plant',
  'peace-lily',
  'aloe-vera',
  'zz-plant',
] as const
export type SpeciesId = (typeof SPECIES_IDS)[number]

/** In the order a plant grows through them. */
export const STAGES = [
  'rooting',
  'sprouting',
  'leafing',
  'established',
  'mature',
] as const
export type Stage = (typeof STAGES)[number]

export const SOILS = ['dry', 'damp', 'wet'] as const
export type Soil = (typeof SOILS)[number]

export const CARE_ACTIONS = [
  'watered',
  'misted',
  'rotated',
  'fed',
  'pruned',
  'repotted',
  'wiped',
] as const
export type CareAction = (typeof CARE_ACTIONS)[number]

export const LEAF_CONDITIONS = [
  'good',
  'yellowing',
  'drooping',
  'brownTips',
  'pests',
] as const
export type LeafCondition = (typeof LEAF_CONDITIONS)[number]
export type LeafTrouble = Exclude<LeafCondition, 'good'>

/** In the order they are offered. */
export const CHORES = ['inspect', 'feed', 'mist', 'rotate', 'wipe'] as const
export type Chore = (typeof CHORES)[number]

export const TASK_TYPES = ['check', 'water', ...CHORES] as const
export type TaskType = (typeof TASK_TYPES)[number]

export const SEASONS = ['north', 'south', 'none'] as const
export type Seasons = (typeof SEASONS)[number]

export const WEATHER_CONDITIONS = [
  'clear',
  'clouds',
  'rain',
  'wind',
  'snow',
  'storm',
] as const
export type WeatherCondition = (typeof WEATHER_CONDITIONS)[number]

/** What the window behind a plant shows. */
export interface Sky {
  condition: WeatherCondition
  isDaylight: boolean
}
