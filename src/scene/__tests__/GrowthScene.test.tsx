import { render, screen } from '@testing-library/react-native'
import type { ComponentProps } from 'react'
import { getAnimatedStyle } from 'react-native-reanimated'
import { GrowthScene } from '../GrowthScene'

const scene = (props: Partial<ComponentProps<typeof GrowthScene>> = {}) => (
  <GrowthScene
    speciesId="pothos"
    stage="sprouting"
    stageProgress={0}
    sky={{ condition: 'rain', isDaylight: true }}
    wateredToday={false}
    needsAttention={false}
    label="Leafy, sprouting"
    moving
    width={390}
    height={420}
    insets={{ top: 100, bottom: 40 }}
    {...props}
  />
)

const layers = () =>
  screen
    .getAllByTestId(/^(layer|coming)-/)
    .map(({ props }) => props.testID)
    .sort()

function comingOpacityAfter(ms: number) {
  jest.advanceTimersByTime(ms)
  return getAnimatedStyle(screen.getByTestId('coming-leaves')).opacity
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('is one picture with one label', async () => {
  await render(scene())

  expect(screen.getByRole('img')).toHaveAccessibleName('Leafy, sprouting')
})

it('shows the layers so far and the one to come', async () => {
  await render(scene({ stage: 'sprouting' }))

  expect(layers()).toEqual(['coming-leaves', 'layer-roots', 'layer-stems'])
})

it('has nothing to come once the plant is mature', async () => {
  await render(scene({ stage: 'mature' }))

  expect(screen.queryByTestId(/^coming-/)).toBeNull()
})

it('fades the next layer in with progress', async () => {
  await render(scene({ stageProgress: 40 }))

  expect(comingOpacityAfter(0)).toBeCloseTo(0.34)
})

it('holds new growth back while the scene is out of sight', async () => {
  await render(scene({ stageProgress: 0 }))

  await screen.rerender(scene({ stageProgress: 20, moving: false }))

  expect(comingOpacityAfter(3000)).toBe(0)
})

it('plays held growth when the scene is seen again', async () => {
  await render(scene({ stageProgress: 0 }))
  await screen.rerender(scene({ stageProgress: 20, moving: false }))

  await screen.rerender(scene({ stageProgress: 20, moving: true }))

  expect(comingOpacityAfter(3000)).toBeCloseTo(0.17)
})
