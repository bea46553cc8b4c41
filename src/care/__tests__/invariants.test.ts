import fc from 'fast-check'
import { careOn, gardenOf, openTypes, plantOf } from 'test/builders'
import { isChore } from '../chores'
import { addDays } from '../day'
import { careOf } from '../garden'
import { withCheckIn, withMarks, without } from '../record-care'
import { withChanges } from '../record-plant'
import { stepsOf } from '../replay'
import {
  CARE_ACTIONS,
  LEAF_CONDITIONS,
  SEASONS,
  SOILS,
  SPECIES_IDS,
  STAGES,
  TASK_TYPES,
} from '../vocabulary'

fc.configureGlobal({ seed: 2027, numRuns: 200 })

const AT = '2027-04-01T12:00:00.000Z'

const anySpecies = fc.constantFrom(...SPECIES_IDS)
const anyStage = fc.constantFrom(...STAGES)
const mostly = (usual, rare) => fc.oneof({ arbitrary: usual, weight: 4 }, rare)

// Mostly good care, or no plant would stay well long enough to grow a stage.
const anyCheckIn = fc.record({
  soil: mostly(fc.constant('dry'), fc.constantFrom(...SOILS)),
  actions: fc.subarray([...CARE_ACTIONS]),
  leaf: mostly(
    fc.constantFrom('good', null),
    fc.constantFrom(...LEAF_CONDITIONS),
  ),
  newGrowth: fc.boolean(),
})

const anyEdit = fc.record(
  {
    speciesId: anySpecies,
    stage: anyStage,
    waterEveryDays: fc.option(fc.integer({ min: 2, max: 60 })),
  },
  { requiredKeys: [] },
)

const anyVisit = fc.record({
  daysLater: mostly(fc.nat(4), fc.integer({ min: -2, max: 25 })),
  deed: mostly(
    fc.record({ checkIn: anyCheckIn }),
    mostly(
      fc.record({ skip: fc.subarray([...TASK_TYPES]) }),
      fc.record({ changes: anyEdit }),
    ),
  ),
})

const retold = (care, story) => careOf(story, care.phoneDay, care.seasons)

function storyAfter(care, { checkIn, skip, changes }) {
  if (checkIn) return withCheckIn(care, checkIn, AT)
  if (skip) return withMarks(care, skip, 'skipped', AT)
  return withChanges(gardenOf([]), care, changes, AT)
}

function live([speciesId, stage, seasons, visits]) {
  let care = careOn('2027-04-01', plantOf(speciesId, { stage }), [], seasons)
  for (const { deed, daysLater } of visits) {
    const day = addDays(care.phoneDay, daysLater)
    care = careOf(storyAfter(care, deed), day, seasons)
  }
  return care
}

const anyCare = fc
  .tuple(
    anySpecies,
    anyStage,
    fc.constantFrom(...SEASONS),
    fc.array(anyVisit, { maxLength: 40, size: 'max' }),
  )
  .map(live)

const forAnyCare = (check) => fc.assert(fc.property(anyCare, check))

const totalChange = (steps, field) =>
  steps.reduce(
    (sum, { before, after }) => sum + after[field] - before[field],
    0,
  )

it('keeps health within 0 and 100 at every step', () => {
  forAnyCare(({ story, today }) => {
    const healths = stepsOf(story, today).map(({ after }) => after.health)

    expect(healths.filter((health) => health < 0 || health > 100)).toEqual([])
  })
})

it('adds at most 20 growth a day', () => {
  forAnyCare(({ story, today }) => {
    const gains = stepsOf(story, today).filter(
      ({ before, after }) => after.stageProgress > before.stageProgress,
    )
    const gainOn = (day) =>
      totalChange(
        gains.filter(({ event }) => event.localDay === day),
        'stageProgress',
      )

    const daily = gains.map(({ event }) => gainOn(event.localDay))

    expect(Math.max(0, ...daily)).toBeLessThanOrEqual(20)
  })
})

it('offers at most 3 chores a day, however many are done', () => {
  const nextChore = (care) => openTypes(care).find(isChore)

  forAnyCare((start) => {
    const offered = []
    let care = start
    while (nextChore(care) && offered.length < TASK_TYPES.length) {
      offered.push(nextChore(care))
      care = retold(care, withMarks(care, [nextChore(care)], 'done', AT))
    }

    expect(offered.length).toBeLessThanOrEqual(3)
  })
})

it('restores the earlier state when today’s check-in is deleted', () => {
  fc.assert(
    fc.property(anyCare, anyCheckIn, (before, checkIn) => {
      const saved = retold(before, withCheckIn(before, checkIn, AT))

      const story = without(saved, [saved.story.checkIns.at(-1).id])

      expect(retold(saved, story)).toEqual(before)
    }),
  )
})

it('accounts for every health point with a check-in or missed days', () => {
  forAnyCare(({ story, today, plant }) => {
    const steps = stepsOf(story, today).filter(
      ({ event }) => event.kind === 'checkIn' || event.kind === 'missed',
    )

    expect(70 + totalChange(steps, 'health')).toBe(plant.health)
  })
})
