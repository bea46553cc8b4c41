import type { Settings } from '@/care/garden'
import type { PlantStory } from '@/care/story'
import type { KeyValueStore } from '@/services/types'
import {
  FORMAT_VERSION,
  isOurKey,
  KEYS,
  type Log,
  logKey,
  plantIdIn,
} from './keys'
import { areCheckIns, areMarks } from './log-guards'
import {
  areStagesReached,
  type Guard,
  hasNickname,
  isByPlant,
  isPlantRecord,
  isSettings,
  parse,
} from './schemas'
import {
  CannotOpen,
  type DamagedPlant,
  type StoredGarden,
} from './stored-garden'

type Values = Map<string, string>

async function readValues(store: KeyValueStore): Promise<Values> {
  const wanted = [KEYS.format, KEYS.plants, KEYS.milestones, KEYS.settings]
  const keys = (await store.getAllKeys())
    .filter((key) => isOurKey(key) && (wanted.includes(key) || plantIdIn(key)))
    .sort()
  // A key that is listed but has no value is damaged, not absent.
  const read = async (key: string) =>
    [key, (await store.getItem(key)) ?? ''] as const
  return new Map(await Promise.all(keys.map(read)))
}

function checkFormat(values: Values) {
  const version = Number(values.get(KEYS.format) ?? FORMAT_VERSION)
  if (version > FORMAT_VERSION) throw new CannotOpen('newerFormat')
  if (version !== FORMAT_VERSION) throw new CannotOpen('damaged')
}

function readRecords(values: Values) {
  const hasLogs = [...values.keys()].some(plantIdIn)
  // Logs with no list of plants mean that the list was lost.
  const text = values.get(KEYS.plants) ?? (hasLogs ? '' : '{}')
  const records = parse(text, isByPlant)
  if (!records) throw new CannotOpen('damaged')
  return records
}

/** All years of one log, or undefined if any of them is damaged. */
function readLog<Entry>(
  values: Values,
  log: Log,
  plantId: string,
  isValid: Guard<readonly Entry[]>,
) {
  const prefix = logKey(log, plantId, '')
  let entries: Entry[] = []
  for (const [key, text] of values) {
    if (!key.startsWith(prefix)) continue
    const year = parse(text, isValid)
    if (!year) return undefined
    entries = entries.concat(year)
  }
  return entries
}

/** Rejects when the store fails, so a failed read never looks like no plants. */
export async function readGarden(
  store: KeyValueStore,
  defaults: Settings,
): Promise<StoredGarden> {
  const values = await readValues(store)
  checkFormat(values)

  const damagedKeys: string[] = []
  function readShared<Value>(key: string, isValid: Guard<Value>) {
    const text = values.get(key)
    if (text === undefined) return undefined
    const value = parse(text, isValid)
    if (!value) damagedKeys.push(key)
    return value
  }
  const settings = readShared(KEYS.settings, isSettings) ?? defaults
  const milestones = readShared(KEYS.milestones, isByPlant) ?? {}

  const stories: PlantStory[] = []
  const plants: DamagedPlant[] = []
  for (const [id, record] of Object.entries(readRecords(values))) {
    const stagesReached = milestones[id] ?? []
    const checkIns = readLog(values, 'checkIns', id, areCheckIns)
    const marks = readLog(values, 'marks', id, areMarks)
    const isWhole = isPlantRecord(record) && record.id === id
    if (isWhole && checkIns && marks && areStagesReached(stagesReached)) {
      stories.push({ record, checkIns, marks, stagesReached })
    } else {
      const nickname = hasNickname(record) ? record.nickname : null
      plants.push({ id, nickname, record, stagesReached })
    }
  }
  return { stories, settings, damage: { plants, keys: damagedKeys } }
}
