import { parseStories } from '../story-file'

const plant = { addedOn: '2028-06-05', speciesId: 'aloe-vera', stage: 'mature' }

const fileWith = (step) => JSON.stringify([{ plant, steps: [step] }])

it('drops what a step expects, so the player cannot read it', () => {
  const [story] = parseStories(
    fileWith({ day: '2028-06-05', expect: { health: 1 } }),
  )

  expect(story.steps).toEqual([{ day: '2028-06-05' }])
})

it('names the field that is wrong', () => {
  const file = fileWith({ day: '2028-06-05', checkIn: { soil: 'soggy' } })

  expect(() => parseStories(file)).toThrow('soil')
})
