import { fireEvent, screen } from '@testing-library/react-native'
import { control, openApp, setClock, tap, touch, wait } from 'test/app'
import { done, leaves, pothos, reading, storyOf } from 'test/builders'
import { phoneOn } from 'test/launch'

const leafyOn = (day, events) => phoneOn(day, [storyOf(pothos(), events)])
const fern = () => storyOf(pothos({ id: 'fern', nickname: 'Fern' }))

it('says how late a task is', async () => {
  await openApp(leafyOn('2027-04-10', [done('2027-04-01', 'inspect')]))

  expect(screen.getByText('3 days late')).toBeOnTheScreen()
})

it('asks how the soil felt when a soil task is marked Done', async () => {
  await openApp(leafyOn('2027-04-08'))

  await tap('Done: Check and water Leafy')

  // One is the hero card's.
  expect(screen.getAllByRole('button', { name: 'Wet: Leafy' })).toHaveLength(2)
})

it('waters without asking when the soil was found dry today', async () => {
  await openApp(leafyOn('2027-04-07', [reading('2027-04-07', 'dry')]))

  await tap('Done: Water Leafy')

  expect(screen.getByText('Watered Leafy')).toBeOnTheScreen()
})

it('brings back both check and water when their Skip is undone', async () => {
  await openApp(leafyOn('2027-04-08'))

  await tap('Skip: Check and water Leafy', 'Undo: Water Leafy')

  expect(screen.getByText('Check and water Leafy')).toBeOnTheScreen()
})

it('counts what is done out of the day’s tasks', async () => {
  await openApp(leafyOn('2027-04-08'))

  await tap('Done: Inspect Leafy')

  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen()
})

it('shows the number of open tasks on the tab', async () => {
  await openApp(leafyOn('2027-04-08'))

  expect(control('Today, 2 open tasks')).toBeSelected()
})

it('opens the plant when its task row is tapped', async () => {
  const app = await openApp(leafyOn('2027-04-01'))

  await fireEvent.press(screen.getByText('Inspect Leafy'))
  await wait()

  expect(app.getPathname()).toBe('/plant/leafy')
})

it('goes on to the check-in after inspecting a plant with pests', async () => {
  const app = await openApp(
    leafyOn('2027-04-05', [leaves('2027-04-02', 'pests')]),
  )

  await tap('Done: Inspect Leafy')

  expect(app.getPathname()).toBe('/plant/leafy/check-in')
})

it('ignores a double tap that lands on the row that moved up', async () => {
  await openApp(phoneOn('2027-04-01', [storyOf(pothos()), fern()]))

  await touch('Done: Inspect Fern')
  await wait(150)
  await tap('Done: Inspect Leafy')

  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen()
})

it('lands quick taps on different plants', async () => {
  await openApp(phoneOn('2027-04-01', [storyOf(pothos()), fern()]))

  await touch('Done: Inspect Fern', 300)
  await touch('Done: Inspect Leafy', 500)
  await wait()

  expect(screen.getByText('2 of 2 done')).toBeOnTheScreen()
})

it('renders no other plant’s card again after Done on one', async () => {
  await openApp(phoneOn('2027-04-07', [storyOf(pothos()), fern()]))
  // Text makes a new style on each render, so an old one means no render.
  const styleOf = (text) => screen.getByText(text).props.style
  const before = { leafy: styleOf('Check Leafy'), fern: styleOf('Check Fern') }

  await tap('Done: Inspect Leafy')

  expect(styleOf('Check Leafy')).not.toBe(before.leafy)
  expect(styleOf('Check Fern')).toBe(before.fern)
})

it('says so, and keeps the task, when Done cannot be stored', async () => {
  const phone = leafyOn('2027-04-01')
  await openApp(phone)
  phone.store.isFull = true

  await tap('Done: Inspect Leafy')

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen()
  expect(control('Done: Inspect Leafy')).toBeOnTheScreen()
})

it('lists a coming day’s care when that day is tapped', async () => {
  await openApp(leafyOn('2027-04-03'))

  await tap('Wednesday 7 April, 1 task')

  expect(control('Open Leafy')).toHaveTextContent(/Soil check/)
})

describe('left open', () => {
  it('shows the new day’s tasks at midnight', async () => {
    const phone = leafyOn('2027-04-06')
    await openApp(phone)

    await setClock(phone, '2027-04-07', '00:00')

    expect(screen.getByText('Wednesday 7 April')).toBeOnTheScreen()
    expect(screen.getByText('Check Leafy')).toBeOnTheScreen()
  })

  it('turns to night at 20:00', async () => {
    const phone = leafyOn('2027-04-06')
    await openApp(phone)

    await setClock(phone, '2027-04-06', '20:00')

    expect(screen.getByRole('img', { name: 'Night' })).toBeOnTheScreen()
  })
})
