import type { Day, Moment, TimeOfDay } from '@/care/day'
import type { Sky, SpeciesId, Stage } from '@/care/vocabulary'

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  multiRemove(keys: readonly string[]): Promise<void>
}

export interface Clock {
  now(): Moment
  /** When the phone's wall clock will show this day and time. */
  epochMsAt(day: Day, time: TimeOfDay): number
  /** Calls back on each new minute and on each return to the foreground. */
  onTick(listener: () => void): () => void
}

export interface Permission {
  granted: boolean
  /** False once only the system's settings can grant it. */
  canAskAgain: boolean
}

export interface NotificationRequest {
  id: string
  plantId: string
  title: string
  body: string
  at: Moment
}

export interface Notifier {
  getPermission(): Promise<Permission>
  askPermission(): Promise<Permission>
  pendingIds(): Promise<string[]>
  /** Replaces any pending request that has the same id. */
  schedule(request: NotificationRequest): Promise<void>
  cancel(id: string): Promise<void>
  /** What is showing in the tray. */
  delivered(): Promise<{ id: string; plantId: string }[]>
  dismiss(id: string): Promise<void>
  /** Reports each tap once, the one that launched the app included. */
  onTap(listener: (plantId: string) => void): () => void
}

export type PhotoSource = 'camera' | 'library'

export interface PhotoPicker {
  /** A JPEG of at most 1024 px, held in memory: no file is left behind. */
  pick(
    source: PhotoSource,
  ): Promise<{ jpegBase64: string } | 'cancelled' | 'denied'>
}

/** Kept photos, known by file name because the folder can move. */
export interface PhotoFolder {
  save(name: string, jpegBase64: string): Promise<void>
  uriOf(name: string): string
  names(): Promise<string[]>
  remove(name: string): Promise<void>
}

export interface ScanResult {
  /** Null when the plant is not in the catalog. */
  speciesId: SpeciesId | null
  confidence: number
  stage: Stage
}

export interface Vision {
  /** Rejects on any failure, and when the signal aborts. */
  identifyPlant(jpegBase64: string, signal: AbortSignal): Promise<ScanResult>
}

export interface Coordinates {
  lat: number
  lon: number
}

export interface Locator {
  isAllowed(): Promise<boolean>
  /** Asks for coarse location, and tells whether it was granted. */
  ask(): Promise<boolean>
  /** May never settle, so callers set the deadline. */
  position(): Promise<Coordinates>
}

export interface WeatherSource {
  /** Rejects on any failure, and when the signal aborts. */
  current(
    place: Coordinates,
    signal: AbortSignal,
  ): Promise<WeatherReport | 'outOfCoverage'>
}

export interface WeatherReport {
  condition: Sky['condition']
  /** Null when the source does not say. */
  isDaylight: boolean | null
}

export interface AiPrompt {
  kind: 'brief' | 'voice'
  instructions: string
  facts: string
}

export interface AiWriter {
  isAvailable(): boolean
  /** May never settle, so callers set the deadline. */
  write(prompt: AiPrompt): Promise<string>
}

/** All that the app needs from outside. Each entry point hands in its own. */
export interface Services {
  store: KeyValueStore
  clock: Clock
  newId(): string
  /** The phone's region, such as `FR`. */
  regionCode(): string | null
  isOffline(): Promise<boolean>
  openSystemSettings(): Promise<void>
  notifier: Notifier
  photoPicker: PhotoPicker
  photos: PhotoFolder
  locator: Locator
  aiWriter: AiWriter
  /** Null in a build that was given no address for it. */
  vision: Vision | null
  /** Null in a build that was given no address for it. */
  weather: WeatherSource | null
}
