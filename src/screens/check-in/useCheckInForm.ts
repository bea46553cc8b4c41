import { router } from 'expo-router'
import type { PlantCare } from '@/care/plant-care'
import type { NewCheckIn } from '@/care/record-care'
import { isOverwatering } from '@/care/soil'
import type { Soil } from '@/care/vocabulary'
import { announceCheckIn } from '@/components/announce-check-in'
import { useForm } from '@/hooks/useForm'
import { useActions } from '@/hooks/useGarden'
import { t } from '@/i18n'

interface Draft extends Omit<NewCheckIn, 'soil'> {
  soil: Soil | null
  note: string
}

export interface FieldProps {
  care: PlantCare
  draft: Draft
  change(fields: Partial<Draft>): void
}

// Nothing is preselected: the app never records what the owner didn't say.
const BLANK: Draft = {
  soil: null,
  actions: [],
  leaf: null,
  newGrowth: false,
  note: '',
}

export function useCheckInForm(care: PlantCare) {
  const { saveCheckIn } = useActions()
  const form = useForm(BLANK)
  const { soil } = form.draft
  const checkIn = soil && { ...form.draft, soil }

  function save() {
    if (!checkIn) return form.setError(t('checkIn:soilMissing'))
    form.submit(
      () => saveCheckIn(care.plant.id, checkIn),
      (after) => {
        router.back()
        announceCheckIn(care, after)
      },
    )
  }
  return { ...form, save, isOverwatering: checkIn && isOverwatering(checkIn) }
}
