import { SPECIES_IDS, STAGES } from '@/care/vocabulary'
import { catalog } from '../catalog'

const idsWhere = (isWanted) => SPECIES_IDS.filter((id) => isWanted(catalog[id]))

/** A stage's chores as an initial and a cadence each, such as "I7 M4". */
const inShort = (chores) =>
  ['inspect', 'mist', 'rotate', 'feed', 'wipe']
    .filter((chore) => chore in chores)
    .map((chore) => chore[0].toUpperCase() + chores[chore])
    .join(' ')

it('holds the eight species', () => {
  expect(SPECIES_IDS.map((id) => catalog[id].name)).toEqual([
    'Pothos',
    'Monstera Deliciosa',
    'Heartleaf Philodendron',
    'Spider Plant',
    'Snake Plant',
    'Peace Lily',
    'Aloe Vera',
    'ZZ Plant',
  ])
})

it('files each species under its own id', () => {
  expect(SPECIES_IDS.filter((id) => catalog[id].id !== id)).toEqual([])
})

it.each([
  ['pothos', [4, 5, 7, 8, 9]],
  ['monstera', [4, 6, 7, 9, 10]],
  ['heartleaf-philodendron', [4, 5, 7, 8, 9]],
  ['spider-plant', [4, 5, 7, 7, 7]],
  ['snake-plant', [14, 14, 14, 14, 14]],
  ['peace-lily', [4, 5, 5, 6, 7]],
  ['aloe-vera', [14, 14, 14, 18, 21]],
  ['zz-plant', [14, 14, 14, 18, 21]],
])('waters %s every %j days, by stage', (id, days) => {
  const { waterIntervalDays } = catalog[id]

  expect(STAGES.map((stage) => waterIntervalDays[stage])).toEqual(days)
})

it.each([
  ['pothos', [21, 21, 60, 270]],
  ['monstera', [28, 42, 120, 365]],
  ['heartleaf-philodendron', [21, 28, 75, 270]],
  ['spider-plant', [14, 21, 60, 270]],
  ['snake-plant', [56, 120, 190, 365]],
  ['peace-lily', [21, 28, 90, 240]],
  ['aloe-vera', [42, 30, 180, 365]],
  ['zz-plant', [60, 120, 210, 365]],
])('keeps %s in its stages for at least %j days', (id, days) => {
  expect(catalog[id].stageDays).toEqual(days)
})

it.each([
  [
    'pothos',
    'I7 M4 / I14 R14 / I14 R14 F56 / I21 R14 F42 W28 / I21 R28 F56 W28',
  ],
  [
    'monstera',
    'I7 M4 / I14 R14 / I14 R14 F42 W28 / I21 R14 F28 W21 / I21 F28 W21',
  ],
  [
    'heartleaf-philodendron',
    'I7 M4 / I14 R14 / I14 R14 F42 / I21 R14 F28 W28 / I21 R28 F28 W28',
  ],
  ['spider-plant', 'I7 / I14 R14 / I14 R14 / I21 R14 F56 / I21 R14 F56'],
  [
    'snake-plant',
    'I14 / I14 / I28 R28 W56 / I28 R28 F84 W56 / I28 R28 F84 W56',
  ],
  [
    'peace-lily',
    'I7 M4 / I14 R14 / I14 R14 F56 W28 / I21 R14 F42 W21 / I21 R14 F42 W21',
  ],
  ['aloe-vera', 'I14 / I14 R14 / I28 R14 / I28 R14 F120 / I28 R14 F120'],
  ['zz-plant', 'I14 / I14 / I28 R28 W56 / I28 R28 F120 W56 / I28 R28 F120 W56'],
])('gives %s the chores %s', (id, chores) => {
  const byStage = STAGES.map((stage) => catalog[id].taskTemplates[stage])

  expect(byStage.map(inShort).join(' / ')).toBe(chores)
})

it.each([
  ['low', ['peace-lily']],
  ['med', ['pothos', 'monstera', 'heartleaf-philodendron', 'spider-plant']],
  ['high', ['snake-plant', 'aloe-vera', 'zz-plant']],
])('gives a %s dry tolerance to %j', (tolerance, ids) => {
  expect(idsWhere((species) => species.dryTolerance === tolerance)).toEqual(ids)
})

it('calls only the spider plant safe for pets', () => {
  expect(idsWhere((species) => species.petSafe)).toEqual(['spider-plant'])
})

it('has a brief for each of the five stages', () => {
  expect(idsWhere((species) => species.briefTemplates.length !== 5)).toEqual([])
})
