import type { NewCheckIn } from '@/care/record-care'
import {
  SPECIES_IDS,
  type SpeciesId,
  STAGES,
  type Stage,
} from '@/care/vocabulary'

/** A plant and how it was cared for. Days are counted back from today. */
export interface SamplePlant {
  nickname: string
  speciesId: SpeciesId
  stage: Stage
  locationLabel: string
  added: number
  lastWatered: number
  hasPhoto?: boolean
  /** Check-ins that stand in for the routine one on their day. */
  special?: Record<number, Partial<NewCheckIn>>
}

const STILL_WET = { soil: 'wet', actions: [] } as const

const home: SamplePlant[] = [
  {
    nickname: 'Monty',
    speciesId: 'monstera',
    stage: 'mature',
    locationLabel: 'Living room',
    added: 75,
    lastWatered: 10,
    special: {
      66: { newGrowth: true },
      44: { soil: 'wet', leaf: 'yellowing' },
      40: { ...STILL_WET, leaf: 'pests', note: 'Tiny flies around the pot.' },
      30: { leaf: 'good' },
      10: {
        leaf: 'good',
        actions: ['watered', 'wiped'],
        newGrowth: true,
        note: 'A new leaf, with five splits!',
      },
    },
  },
  {
    nickname: 'Leafy',
    speciesId: 'pothos',
    stage: 'leafing',
    locationLabel: 'Kitchen',
    added: 72,
    lastWatered: 6,
    special: {
      30: { soil: 'wet', leaf: 'drooping' },
      6: { leaf: 'good', newGrowth: true, note: 'Moved it nearer the window.' },
    },
  },
  {
    nickname: 'Pip',
    speciesId: 'heartleaf-philodendron',
    stage: 'rooting',
    locationLabel: 'Kitchen',
    added: 12,
    lastWatered: 1,
  },
  {
    nickname: 'Diva',
    speciesId: 'peace-lily',
    stage: 'established',
    locationLabel: 'Bathroom',
    added: 12,
    lastWatered: 3,
    special: {
      12: { soil: 'wet', leaf: 'yellowing' },
      7: { leaf: 'drooping' },
      3: { leaf: 'pests' },
    },
  },
  {
    nickname: 'Ziggy',
    speciesId: 'zz-plant',
    stage: 'mature',
    locationLabel: 'Living room',
    added: 60,
    lastWatered: 20,
  },
  {
    nickname: 'Sprig',
    speciesId: 'spider-plant',
    stage: 'mature',
    locationLabel: 'Bedroom',
    added: 22,
    lastWatered: 2,
    special: { 16: STILL_WET, 14: STILL_WET, 6: STILL_WET, 4: STILL_WET },
  },
  {
    nickname: 'Spike',
    speciesId: 'aloe-vera',
    stage: 'established',
    locationLabel: 'Kitchen',
    added: 68,
    lastWatered: 0,
  },
  {
    nickname: 'Sentry',
    speciesId: 'snake-plant',
    stage: 'mature',
    locationLabel: 'Bedroom',
    added: 47,
    lastWatered: 8,
  },
  {
    nickname: 'Junior',
    speciesId: 'monstera',
    stage: 'leafing',
    locationLabel: 'Bedroom',
    added: 19,
    lastWatered: 1,
    hasPhoto: true,
  },
]

/** As many plants as fit, the first with the longest names allowed. */
const crowded = Array.from(
  { length: 50 },
  (_, index): SamplePlant => ({
    nickname:
      index === 0 ? 'A Most Magnificent Window Vine' : `Plant ${index + 1}`,
    locationLabel:
      index === 0
        ? 'On the tall shelf by the upstairs window'
        : `Room ${(index % 6) + 1}`,
    speciesId: SPECIES_IDS[(index + 2) % SPECIES_IDS.length] ?? 'pothos',
    stage: STAGES[(index + 3) % STAGES.length] ?? 'mature',
    added: 20,
    lastWatered: index === 0 ? 14 : index % 8,
  }),
)

export const SAMPLES = { empty: [], home, crowded }
export type SampleName = keyof typeof SAMPLES
