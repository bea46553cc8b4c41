import { screen } from '@testing-library/react-native'
import { openApp, setClock, tap } from 'test/app'
import {
  checkIn,
  leaves,
  monstera,
  pothos,
  storyOf,
  watering,
} from 'test/builders'
import { fakeAiWriter } from 'test/fake-ai-writer'
import { phoneOn } from 'test/launch'

const openLeafy = (phone) => openApp(phone, '/plant/leafy')

it('gives the scene one spoken label', async () => {
  await openLeafy(phoneOn('2027-04-01', [storyOf(pothos())]))

  expect(screen.getByRole('img', { name: /^Leafy/ })).toHaveAccessibleName(
    'Leafy: Pothos, Leafing. Clear sky, daytime. Freshly watered.',
  )
})

it('turns the scene to night at 20:00 while it is open', async () => {
  const phone = phoneOn('2027-04-01', [storyOf(pothos())])
  await openLeafy(phone)

  await setClock(phone, '2027-04-01', '20:00')

  expect(
    screen.getByRole('img', { name: /Clear sky, night/ }),
  ).toBeOnTheScreen()
})

it('names the leaf trouble last seen', async () => {
  const story = storyOf(pothos(), [leaves('2027-04-02', 'pests')])

  await openLeafy(phoneOn('2027-04-02', [story]))

  expect(screen.getByText('Pests')).toBeOnTheScreen()
})

it('dates the coming soil check', async () => {
  await openLeafy(phoneOn('2027-04-01', [storyOf(pothos())]))

  expect(screen.getByText('7 Apr')).toBeOnTheScreen()
})

it('says why a feed is on hold', async () => {
  const repotting = checkIn({
    localDay: '2027-04-20',
    actions: ['watered', 'repotted'],
  })

  await openLeafy(
    phoneOn('2027-04-29', [
      storyOf(monstera({ stage: 'mature' }), [repotting]),
    ]),
  )

  expect(screen.getByText(/30 days after repotting/)).toBeOnTheScreen()
})

it('takes up the offered rhythm in one tap', async () => {
  const early = [watering('2027-04-05'), watering('2027-04-09')]
  await openLeafy(phoneOn('2027-04-09', [storyOf(pothos(), early)]))

  await tap('Use 4 days')

  expect(screen.getByText('Water every 4 days')).toBeOnTheScreen()
})

describe('with AI briefs on', () => {
  async function openWithModel(reply) {
    const phone = {
      ...phoneOn('2027-04-08', [storyOf(pothos())]),
      aiWriter: fakeAiWriter(reply),
    }
    await openApp(phone)
    await tap('Settings', 'AI briefs', 'Garden', /^Leafy,/)
  }

  it('shows the model’s brief and voice line', async () => {
    await openWithModel(({ kind }) => `A ${kind} by the model.`)

    expect(screen.getByText('A brief by the model.')).toBeOnTheScreen()
    expect(screen.getByText('A voice by the model.')).toBeOnTheScreen()
  })

  it('shows the template while the model is still writing', async () => {
    await openWithModel(() => new Promise(() => {}))

    expect(screen.getByText(/^Young leaves are unrolling/)).toBeOnTheScreen()
  })

  it('drops a line about thirst once the plant is watered', async () => {
    await openWithModel(() => 'So thirsty!')

    await tap('Check in', 'Dry', 'Watered', 'Save check-in')

    expect(screen.queryAllByText('So thirsty!')).toEqual([])
  })
})
