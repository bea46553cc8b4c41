import {
  careOn,
  leaves,
  monstera,
  overwaterings,
  plantOf,
  pothos,
  reading,
  zzPlant,
} from 'test/builders'
import { SPECIES_IDS, STAGES, TASK_TYPES } from '@/care/vocabulary'
import { taskHint } from '../task-hints'

const everyPlant = SPECIES_IDS.flatMap((speciesId) =>
  STAGES.map((stage) => plantOf(speciesId, { stage })),
)

const hint = (type, plant, events) =>
  taskHint(type, careOn('2027-04-02', plant, events))

it('has its own check hint for each of the 40 species and stages', () => {
  const hints = everyPlant.map((plant) => hint('check', plant))

  expect(new Set(hints).size).toBe(40)
})

describe.each(['inspect', 'feed', 'rotate', 'wipe'])('the %s hint', (chore) => {
  it('differs by species', () => {
    const grown = { stage: 'established' }

    expect(hint(chore, monstera(grown))).not.toBe(hint(chore, zzPlant(grown)))
  })

  it('differs by stage', () => {
    const mature = monstera({ stage: 'mature' })

    expect(hint(chore, mature)).not.toBe(
      hint(chore, monstera({ stage: 'leafing' })),
    )
  })
})

it.each(TASK_TYPES)(
  'never shows a raw key or an unfilled slot for %s',
  (type) => {
    const hints = everyPlant.map((plant) => hint(type, plant))

    expect(hints.filter((text) => /^$|\w[.:]\w|\{\{/.test(text))).toEqual([])
  },
)

it('checks a ZZ plant at the bottom of the pot', () => {
  expect(hint('check', zzPlant())).toContain('bottom of the pot')
})

it('mists a pothos cutting because it has no roots yet', () => {
  expect(hint('mist', pothos({ stage: 'rooting' }))).toContain('no roots yet')
})

it('does not ask again about soil that was found dry today', () => {
  const events = [reading('2027-04-02', 'dry')]

  expect(hint('water', pothos(), events)).toContain('You found the soil dry')
})

it.each([
  ['You saw pests', [leaves('2027-04-01', 'pests')]],
  ['The leaves showed trouble', [leaves('2027-04-01', 'yellowing')]],
  ['It needs attention', overwaterings('2027-04-01', 4)],
])('says why an inspection comes early: %s', (words, events) => {
  expect(hint('inspect', pothos(), events)).toContain(words)
})
