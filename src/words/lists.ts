import { t } from '@/i18n'

type Part = string | null | undefined | false

/** "Pothos · Kitchen", leaving out what is absent. */
export const dotted = (...parts: Part[]) => parts.filter(Boolean).join(' · ')

export const sentences = (...parts: Part[]) => parts.filter(Boolean).join(' ')

/** "A, B and C". Hermes has no `Intl.ListFormat`. */
export function listed(items: string[]) {
  const others = items.slice(0, -1).join(', ')
  const last = items.at(-1) ?? ''
  return others ? t('common:and', { others, last }) : last
}
