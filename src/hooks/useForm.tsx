import { usePreventRemove } from 'expo-router'
import { useEffect, useRef, useState } from 'react'
import { ConfirmDialog } from '@/components/ui/Dialog'
import { t } from '@/i18n'
import { formFailureText } from '@/words/problems'

interface Exit {
  leave(): void
}

/**
 * What every form shares: it saves once, stays filled when that fails, and
 * asks before it is left with something in it.
 */
export function useForm<Draft extends object>(initial: Draft) {
  const [untouched] = useState(initial)
  const [draft, setDraft] = useState(initial)
  const [error, setError] = useState<string | null>(null)
  const [askedExit, setAskedExit] = useState<Exit | null>(null)
  const [exit, setExit] = useState<Exit | null>(null)
  const isSaving = useRef(false)

  const fields = Object.keys(draft) as (keyof Draft)[]
  const isFilled = fields.some((field) => draft[field] !== untouched[field])
  usePreventRemove(isFilled && !exit, ({ repeat }) =>
    setAskedExit({ leave: repeat }),
  )
  // Leaves only after the render that lifts the guard and closes the dialog.
  useEffect(() => {
    exit?.leave()
  }, [exit])

  function change(changes: Partial<Draft>) {
    setDraft((current) => ({ ...current, ...changes }))
    setError(null)
  }

  async function submit<Result>(
    save: () => Promise<Result>,
    leave: (result: Result) => void,
  ) {
    if (isSaving.current) return
    isSaving.current = true
    setError(null)
    try {
      const result = await save()
      setExit({ leave: () => leave(result) })
    } catch (failure) {
      setError(formFailureText(failure))
      isSaving.current = false
    }
  }

  const leaveDialog = askedExit && !exit && (
    <ConfirmDialog
      icon="edit-off"
      {...t('common:discard', { returnObjects: true })}
      onConfirm={() => setExit(askedExit)}
      onCancel={() => setAskedExit(null)}
    />
  )
  const reset = () => setDraft(untouched)
  return { draft, change, reset, submit, error, setError, leaveDialog }
}
