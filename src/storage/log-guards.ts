import { isDay } from '@/care/day'
import type { CheckIn, TaskMark } from '@/care/story'
import {
  CARE_ACTIONS,
  LEAF_CONDITIONS,
  SOILS,
  TASK_TYPES,
} from '@/care/vocabulary'

// These two run over every record at launch, so they are written by hand:
// without a JIT, a schema takes longer than the parse and the replay together.

const oneOf = (values: readonly unknown[]) => (value: unknown) =>
  values.includes(value)

const isSoil = oneOf(SOILS)
const isAction = oneOf(CARE_ACTIONS)
const isLeaf = oneOf([null, ...LEAF_CONDITIONS])
const isTaskType = oneOf(TASK_TYPES)

type Unchecked<Entry> = Partial<Record<keyof Entry, unknown>> | null

const isStamped = (entry: Unchecked<CheckIn | TaskMark>) =>
  typeof entry?.id === 'number' &&
  typeof entry.at === 'string' &&
  isDay(entry.localDay)

const isCheckIn = (entry: Unchecked<CheckIn>) =>
  entry?.kind === 'checkIn' &&
  isStamped(entry) &&
  typeof entry.plantId === 'string' &&
  isSoil(entry.soil) &&
  Array.isArray(entry.actions) &&
  entry.actions.every(isAction) &&
  isLeaf(entry.leaf) &&
  typeof entry.newGrowth === 'boolean' &&
  (entry.note === null || typeof entry.note === 'string')

const isMark = (entry: Unchecked<TaskMark>) =>
  entry?.kind === 'mark' &&
  isStamped(entry) &&
  isTaskType(entry.type) &&
  (entry.status === 'done' || entry.status === 'skipped')

export const areCheckIns = (value: unknown): value is CheckIn[] =>
  Array.isArray(value) && value.every(isCheckIn)

export const areMarks = (value: unknown): value is TaskMark[] =>
  Array.isArray(value) && value.every(isMark)
