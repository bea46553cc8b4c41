import { SOILS, SPECIES_IDS } from '@/care/vocabulary'
import { catalog } from '@/catalog/catalog'
import { leafAdvice, wateringCaution } from '../advice'

describe('advice on leaf trouble', () => {
  it.each([
    ['yellowing', 'pothos', 'wet', 'too much water'],
    ['yellowing', 'pothos', 'dry', 'thirst'],
    ['yellowing', 'zz-plant', 'wet', 'early rot'],
    ['drooping', 'peace-lily', 'dry', 'thirst'],
    ['drooping', 'aloe-vera', 'wet', 'rot at the base'],
    ['brownTips', 'monstera', 'damp', 'salts or dry air'],
    ['brownTips', 'spider-plant', 'damp', 'tap water'],
    ['brownTips', 'snake-plant', 'damp', 'scorch or cold'],
    ['pests', 'peace-lily', 'wet', 'fungus gnats'],
  ])('puts %s on a %s in %s soil down to %s', (trouble, id, soil, cause) => {
    expect(leafAdvice(catalog[id], trouble, soil).cause).toContain(cause)
  })

  it.each(['yellowing', 'drooping', 'brownTips', 'pests'])(
    'has a cause and a step for %s on any species and soil',
    (trouble) => {
      const words = expect.stringMatching(/^[A-Z][^{}]+$/)

      const everyAdvice = SPECIES_IDS.flatMap((id) =>
        SOILS.map((soil) => leafAdvice(catalog[id], trouble, soil)),
      )

      expect(everyAdvice).toEqual(Array(24).fill({ cause: words, step: words }))
    },
  )
})

describe('a word of caution', () => {
  const cautionFor = (id, soil, actions = ['watered']) =>
    wateringCaution(catalog[id], { soil, actions })

  it('comes with watering wet soil', () => {
    expect(cautionFor('pothos', 'wet').cause).toBe('The soil is already wet')
  })

  it('comes with watering a damp aloe', () => {
    expect(cautionFor('aloe-vera', 'damp').cause).toBe(
      'Aloe Vera likes to dry right out',
    )
  })

  it('does not come with watering a damp pothos', () => {
    expect(cautionFor('pothos', 'damp')).toBeNull()
  })

  it('does not come with wet soil that is not watered', () => {
    expect(cautionFor('pothos', 'wet', ['misted'])).toBeNull()
  })
})
