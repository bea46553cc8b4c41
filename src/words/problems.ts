import { LIMITS, type Problem, Refusal } from '@/care/problems'
import { t } from '@/i18n'

const inWords = (problem: Problem) => t(`problems:${problem}`, LIMITS)

export const problemText = (problem: Problem | null) =>
  problem && inWords(problem)

/** Why a change was not saved. */
export const failureText = (error: unknown) =>
  error instanceof Refusal ? inWords(error.problem) : t('problems:saveFailed')
