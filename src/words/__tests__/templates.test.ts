import { careOn, leaves, plantOf, pothos } from 'test/builders'
import { moodOf } from '@/care/mood'
import { lengthOf } from '@/care/text'
import { SPECIES_IDS, STAGES } from '@/care/vocabulary'
import { templateBrief, templateVoice } from '../templates'

function inEveryMood(plant) {
  const content = careOn('2027-04-01', plant)
  return [
    content,
    careOn('2027-04-23', plant),
    careOn('2027-04-01', plant, [leaves('2027-04-01', 'drooping')]),
    { ...content, state: { ...content.state, stageProgress: 90 } },
    { ...content, today: '2027-12-01' },
  ]
}

const everyPlant = SPECIES_IDS.flatMap((speciesId) =>
  STAGES.map((stage) => plantOf(speciesId, { stage })),
)
const everyCare = everyPlant.flatMap(inEveryMood)

describe.each([
  ['brief', 400, templateBrief],
  ['voice line', 140, templateVoice],
])('a template %s', (_, limit, write) => {
  it(`has at most ${limit} characters for any species, stage and mood`, () => {
    const texts = everyCare.map(write)

    expect(texts.filter((text) => lengthOf(text) > limit)).toEqual([])
  })

  it('is never blank, a raw key or an unfilled slot', () => {
    const texts = everyCare.map(write)

    expect(texts.filter((text) => /^$|\w[.:]\w|\{\{/.test(text))).toEqual([])
  })

  it('is different for each of the 40 species and stages', () => {
    const texts = everyPlant.map((plant) => write(careOn('2027-04-01', plant)))

    expect(new Set(texts).size).toBe(40)
  })
})

const pothosThatIs = (mood) =>
  inEveryMood(pothos()).find((care) => moodOf(care) === mood)

it.each([
  ['thirsty', 'Water is due'],
  ['recovering', 'It is recovering'],
  ['aboutToGrow', 'close to its next stage'],
  ['winter', 'In winter'],
])('says in the brief that a plant’s mood is %s', (mood, words) => {
  expect(templateBrief(pothosThatIs(mood))).toContain(words)
})

it('lets a thirsty plant say so', () => {
  expect(templateVoice(pothosThatIs('thirsty'))).toBe(
    'Long trip, dry throat. Feel my soil?',
  )
})
