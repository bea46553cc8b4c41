import { growthChange, healthChange } from '../changes'

const leafingAt = (stageProgress) => ({ stage: 'leafing', stageProgress })

it('shows health before and after', () => {
  expect(healthChange({ health: 90 }, { health: 74 })).toBe('Health 90 → 74')
})

it('says when health stays as it is', () => {
  expect(healthChange({ health: 70 }, { health: 70 })).toBe(
    'Health stays at 70',
  )
})

it('shows growth before and after', () => {
  expect(growthChange(leafingAt(20), leafingAt(29))).toBe('Growth 20% → 29%')
})

it('says nothing of growth that stood still', () => {
  expect(growthChange(leafingAt(20), leafingAt(20))).toBeNull()
})

it('does not show a new stage as growth lost', () => {
  const established = { stage: 'established', stageProgress: 0 }

  expect(growthChange(leafingAt(95), established)).toBeNull()
})
