import { yearOf } from '@/care/day'
import type { PlantStory, StoryEvent } from '@/care/story'
import { KEYS, LOGS, logKey } from './keys'
import type { StoredGarden } from './stored-garden'

export type Write = [key: string, value: string]

function yearsThatDiffer(a: readonly StoryEvent[], b: readonly StoryEvent[]) {
  if (a === b) return []
  const onlyInOne = new Set(a)
  for (const event of b) {
    if (!onlyInOne.delete(event)) onlyInOne.add(event)
  }
  return [...new Set([...onlyInOne].map((event) => yearOf(event.localDay)))]
}

function logWrites(before: PlantStory | undefined, after: PlantStory) {
  return LOGS.flatMap((log) =>
    yearsThatDiffer(before?.[log] ?? [], after[log]).map((year): Write => {
      const events = after[log].filter(({ localDay }) =>
        localDay.startsWith(year),
      )
      return [logKey(log, after.record.id, year), JSON.stringify(events)]
    }),
  )
}

function byPlant(garden: StoredGarden, part: 'record' | 'stagesReached') {
  return Object.fromEntries([
    ...garden.damage.plants.map((plant) => [plant.id, plant[part]]),
    ...garden.stories.map((story) => [story.record.id, story[part]]),
  ])
}

/**
 * The writes that turn one stored garden into the next. iOS has no atomic
 * batch, so they are ordered to leave a valid garden wherever they stop.
 */
export function writesBetween(before: StoredGarden, after: StoredGarden) {
  const earlier = new Map(
    before.stories.map((story) => [story.record.id, story]),
  )
  const changed = after.stories
    .map((story) => ({ was: earlier.get(story.record.id), now: story }))
    .filter(({ was, now }) => was !== now)
  const isRepair = before.damage !== after.damage

  const writes: Write[] = []
  const write = (key: string, value: unknown) =>
    writes.push([key, JSON.stringify(value)])

  if (
    isRepair ||
    before.stories.length !== after.stories.length ||
    changed.some(({ was, now }) => was?.record !== now.record)
  ) {
    write(KEYS.plants, byPlant(after, 'record'))
  }
  // A stage is stored after the check-in that earned it, and removed before it.
  const stageGains = changed.map(
    ({ was, now }) =>
      now.stagesReached.length - (was?.stagesReached.length ?? 0),
  )
  if (stageGains.some((gain) => gain < 0)) writes.push(milestonesWrite(after))
  writes.push(...changed.flatMap(({ was, now }) => logWrites(was, now)))
  if (isRepair || stageGains.some((gain) => gain > 0)) {
    writes.push(milestonesWrite(after))
  }
  if (isRepair || before.settings !== after.settings) {
    write(KEYS.settings, after.settings)
  }
  return writes
}

export const milestonesWrite = (garden: StoredGarden): Write => [
  KEYS.milestones,
  JSON.stringify(byPlant(garden, 'stagesReached')),
]
