import { router, useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { BackHandler } from 'react-native'
import type { Match, ScanMiss } from '@/actions/scan'
import type { Day } from '@/care/day'
import type { SpeciesId, Stage } from '@/care/vocabulary'
import { useForm } from '@/hooks/useForm'

type Step =
  | { name: 'method' | 'scan' | 'stage' | 'details' }
  | { name: 'match'; match: Match }
  | { name: 'species'; after?: ScanMiss }

interface Draft {
  speciesId: SpeciesId | null
  stage: Stage | null
  nickname: string
  locationLabel: string
  lastWateredAt: Day | null
  /** The scanned photo as base64. It reaches the disk only if it is kept. */
  photo: string | null
  keepsPhoto: boolean
}

const BLANK: Draft = {
  speciesId: null,
  stage: null,
  nickname: '',
  locationLabel: '',
  lastWateredAt: null,
  photo: null,
  keepsPhoto: false,
}

const FIRST_STEP: Step = { name: 'method' }

/** The new plant so far, and the steps taken to get here. */
export function useAddPlant() {
  const form = useForm(BLANK)
  const [trail, setTrail] = useState<Step[]>([])
  const isPastFirst = trail.length > 0

  const back = useCallback(() => {
    if (isPastFirst) setTrail((steps) => steps.slice(0, -1))
    else router.back()
  }, [isPastFirst])

  useFocusEffect(
    useCallback(() => {
      const button = BackHandler.addEventListener('hardwareBackPress', () => {
        back()
        return true
      })
      return () => button.remove()
    }, [back]),
  )

  return {
    ...form,
    step: trail.at(-1) ?? FIRST_STEP,
    back,
    goTo: (step: Step) => setTrail([...trail, step]),
  }
}

export interface StepProps {
  flow: ReturnType<typeof useAddPlant>
}
