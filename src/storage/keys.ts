/** Raise it, and migrate on open, whenever a stored shape changes. */
export const FORMAT_VERSION = 1

const PREFIX = 'slowleaf'

export const KEYS = {
  format: `${PREFIX}:format`,
  plants: `${PREFIX}:plants`,
  milestones: `${PREFIX}:milestones`,
  settings: `${PREFIX}:settings`,
  reminders: `${PREFIX}:reminders`,
  weather: `${PREFIX}:weather`,
  aiLines: `${PREFIX}:aiLines`,
}

/**
 * The collections that grow without end. Android cannot read back a value
 * over 2 MB, so each has a key per plant and year.
 */
export const LOGS = ['checkIns', 'marks'] as const
export type Log = (typeof LOGS)[number]

export const logKey = (log: Log, plantId: string, year: string) =>
  `${PREFIX}:${log}:${plantId}:${year}`

/** The plant that a log's key belongs to; undefined for any other key. */
export const plantIdIn = (key: string) => key.split(':')[2]

export const isOurKey = (key: string) => key.startsWith(`${PREFIX}:`)
