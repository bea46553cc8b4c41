import { LIMITS, type Problem, Refusal } from '@/care/problems'
import { t } from '@/i18n'

const inWords = (problem: Problem) => t(`problems:${problem}`, LIMITS)

export const problemText = (problem: Problem | null) =>
  problem && inWords(problem)

const SHOWN_AT_A_FIELD: Problem[] = [
  'nicknameEmpty',
  'nicknameTooLong',
  'nicknameTaken',
  'locationTooLong',
  'noteTooLong',
  'futureDate',
  'tooFarBack',
]

/** Why a change was not saved. */
export const failureText = (error: unknown) =>
  error instanceof Refusal ? inWords(error.problem) : t('problems:saveFailed')

/** The same for a form, whose fields already name their own problems. */
export const formFailureText = (error: unknown) =>
  error instanceof Refusal && SHOWN_AT_A_FIELD.includes(error.problem)
    ? t('problems:seeField')
    : failureText(error)
