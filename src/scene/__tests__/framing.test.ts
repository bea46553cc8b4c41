import { type Camera, frameScene } from '../framing'

const PHONE = { width: 390, height: 420, top: 100, bottom: 40 }
const PLANT = { left: -60, top: -100, right: 60, bottom: 62 }

const screenY = ({ box, scale }: Camera, y: number) => (y - box.top) * scale

it('lets a tall plant reach the top inset and no further', () => {
  const { plant } = frameScene({ ...PLANT, top: -200 }, PHONE)

  expect(screenY(plant, -200)).toBeCloseTo(100)
})

it('keeps a trailing vine above the bottom inset', () => {
  const { plant } = frameScene({ ...PLANT, bottom: 110 }, PHONE)

  expect(screenY(plant, 110)).toBeCloseTo(374)
})

it('fits a wide plant on a narrow phone', () => {
  const { plant } = frameScene(
    { ...PLANT, right: 150 },
    { ...PHONE, width: 320 },
  )

  expect(plant.box.right).toBeGreaterThan(150)
})
