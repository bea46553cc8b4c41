import type { Garden } from './garden'
import { compareNames, nameKey } from './text'

export const isSameLocation = (a: string | null, b: string | null) =>
  nameKey(a ?? '') === nameKey(b ?? '')

/** Each location once, as it was first spelled, in alphabetical order. */
export function locationsIn({ stories }: Garden): string[] {
  const byKey = new Map<string, string>()
  for (const { record } of stories) {
    const label = record.locationLabel
    if (label && !byKey.has(nameKey(label))) byKey.set(nameKey(label), label)
  }
  return [...byKey.values()].sort(compareNames)
}
