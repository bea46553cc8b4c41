import type { SpeciesId } from '@/care/vocabulary'
import type { SpeciesArt } from '../plant/parts'
import { aloeVera } from './aloe-vera'
import { heartleafPhilodendron } from './heartleaf-philodendron'
import { monstera } from './monstera'
import { peaceLily } from './peace-lily'
import { pothos } from './pothos'
import { snakePlant } from './snake-plant'
import { spiderPlant } from './spider-plant'
import { zzPlant } from './zz-plant'

export const SPECIES_ART: Record<SpeciesId, SpeciesArt> = {
  pothos,
  monstera,
  'heartleaf-philodendron': heartleafPhilodendron,
  'spider-plant': spiderPlant,
  'snake-plant': snakePlant,
  'peace-lily': peaceLily,
  'aloe-vera': aloeVera,
  'zz-plant': zzPlant,
}
