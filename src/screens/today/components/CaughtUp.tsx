import { compareDays } from '@/care/day'
import { nextSoilDay } from '@/care/outlook'
import { EmptyScene } from '@/components/EmptyScene'
import { useGardenCare } from '@/hooks/useGarden'
import { useSky } from '@/hooks/useSky'
import { t } from '@/i18n'
import { dayInWords } from '@/words/dates'

/** Shows the plant whose soil is due next. */
export function CaughtUp() {
  const { isDaylight } = useSky()
  const [next] = [...useGardenCare()].sort((a, b) =>
    compareDays(nextSoilDay(a), nextSoilDay(b)),
  )
  if (!next) return null

  const { nickname, speciesId, stage } = next.plant
  const day = dayInWords(nextSoilDay(next), next.today)
  return (
    <EmptyScene
      speciesId={speciesId}
      stage={stage}
      isDaylight={isDaylight}
      size={210}
      title={t('today:caughtUp.title')}
      body={t('today:caughtUp.body', { nickname, day })}
    />
  )
}
