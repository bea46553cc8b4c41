import { useEffect, useEffectEvent, useState } from 'react'
import { type Match, type ScanMiss, scan } from '@/actions/scan'
import { useServices } from '@/contexts/ServicesContext'
import type { StepProps } from './useAddPlant'

/** Sends a photo, then moves on to its match or to the species list. */
export function useScan({ change, goTo }: StepProps['flow']) {
  const { vision } = useServices()
  const [photo, setPhoto] = useState<string | null>(null)

  const moveOn = useEffectEvent((result: Match | ScanMiss) => {
    if (typeof result === 'string') {
      change({ photo, speciesId: null, stage: null })
      goTo({ name: 'species', after: result })
    } else {
      change({ photo, speciesId: result.speciesId, stage: result.stage })
      goTo({ name: 'match', match: result })
    }
  })

  useEffect(() => {
    if (!vision || !photo) return
    let isWanted = true
    const request = new AbortController()
    scan(vision, photo, request).then((result) => isWanted && moveOn(result))
    return () => {
      isWanted = false
      request.abort()
    }
  }, [vision, photo])

  return { photo, send: setPhoto, cancel: () => setPhoto(null) }
}
