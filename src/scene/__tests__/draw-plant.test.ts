import { SPECIES_IDS, STAGES } from '@/care/vocabulary'
import { drawPlant, type PlantLook } from '../plant/draw-plant'
import { yellowed } from '../plant/tones'

const EVERY_PLANT = SPECIES_IDS.flatMap((speciesId) =>
  STAGES.map((stage) => ({ speciesId, stage })),
)

const paths = (look: PlantLook) => drawPlant(look).map(({ path }) => path)

it.each(EVERY_PLANT)('adds a layer to $speciesId at $stage', (look) => {
  expect(drawPlant(look).map(({ from }) => from)).toContain(look.stage)
})

it.each(EVERY_PLANT)(
  'yellows one leaf of an ailing $stage $speciesId',
  (look) => {
    const pieces = drawPlant({ ...look, needsAttention: true })

    expect(pieces.filter(({ color }) => color === yellowed.light)).toHaveLength(
      1,
    )
  },
)

it.each(SPECIES_IDS)('moves nothing as %s matures', (speciesId) => {
  const before = paths({ speciesId, stage: 'established' })

  expect(paths({ speciesId, stage: 'mature' })).toEqual(
    expect.arrayContaining(before),
  )
})

// A browser skips a malformed path, but Android throws.
it.each(SPECIES_IDS)(
  'draws %s with plain commands and numbers',
  (speciesId) => {
    const drawing = paths({ speciesId, stage: 'mature', wateredToday: true })

    expect(drawing.join('')).not.toMatch(/[^MLQCZ\d. -]/)
  },
)
