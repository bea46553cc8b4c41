import { isWatering } from '@/care/soil'
import type { CheckIn } from '@/care/story'
import type { LeafTrouble, Soil, SpeciesId } from '@/care/vocabulary'
import { likesItDry, type Species } from '@/catalog/catalog'
import { t } from '@/i18n'

/** Their tips brown from the minerals in tap water. */
const MINERAL_SHY: SpeciesId[] = ['spider-plant', 'peace-lily']

interface Advice {
  cause: string
  step: string
}

/** The likely cause of leaf trouble, and one next step. */
export function leafAdvice(
  species: Species,
  trouble: LeafTrouble,
  soil: Soil,
): Advice {
  if (trouble === 'pests') {
    const pests = t(`species:${species.id}.pests`)
    return t('advice:pests', { pests, returnObjects: true })
  }
  if (trouble === 'brownTips' && MINERAL_SHY.includes(species.id)) {
    return t(`advice:brownTips.mineralShy.${soil}`, { returnObjects: true })
  }
  const group = likesItDry(species) ? 'desert' : 'tropical'
  return t(`advice:${trouble}.${group}.${soil}`, { returnObjects: true })
}

/** A word of caution, when this watering comes too soon for the species. */
export function wateringCaution(
  species: Species,
  checkIn: Pick<CheckIn, 'soil' | 'actions'>,
): Advice | null {
  const { soil } = checkIn
  const isTooSoon = soil === 'wet' || (soil === 'damp' && likesItDry(species))
  if (!isTooSoon || !isWatering(checkIn)) return null
  return t(`advice:${soil}`, { species: species.name, returnObjects: true })
}
