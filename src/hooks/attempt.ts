import { showNote } from '@/components/Toast'
import { failureText } from '@/words/problems'

/** Runs a change that has no form to show its failure in. */
export async function attempt(change: () => Promise<unknown>) {
  try {
    await change()
  } catch (error) {
    showNote('error', failureText(error))
  }
}
