import { fireEvent, screen } from '@testing-library/react-native'
import { control, openApp, tap } from 'test/app'
import { overwaterings, pothos, storyOf } from 'test/builders'
import { phoneOn } from 'test/launch'

const plantIn = (nickname, locationLabel) =>
  storyOf(pothos({ id: nickname, nickname, locationLabel }))
const openGarden = (stories) =>
  openApp(phoneOn('2027-04-01', stories), '/garden')

it('shows the date of the next milestone on a card', async () => {
  await openGarden([storyOf(pothos())])

  expect(screen.getByText('Established from 31 May')).toBeOnTheScreen()
})

it('says in words that a plant needs attention', async () => {
  await openGarden([storyOf(pothos(), overwaterings('2027-04-01', 4))])

  expect(screen.getByText('Needs attention · Growth paused')).toBeOnTheScreen()
})

it('offers no filter for one location spelled two ways', async () => {
  await openGarden([plantIn('Ada', 'Kitchen'), plantIn('Bo', 'kitchen')])

  expect(screen.queryByRole('radio')).toBeNull()
})

it('filters the cards by location', async () => {
  await openGarden([plantIn('Ada', 'Kitchen'), plantIn('Bo', 'Hall')])

  await tap('Hall')

  expect(control(/Health/)).toHaveAccessibleName(/^Bo,/)
})

it('shows a kept photo on the card', async () => {
  await openGarden([storyOf(pothos({ photoPath: 'leafy-1.jpg' }))])

  expect(screen.getByLabelText('Photo of Leafy')).toBeOnTheScreen()
})

it('falls back to the drawing when the photo’s file is missing', async () => {
  await openGarden([storyOf(pothos({ photoPath: 'leafy-1.jpg' }))])

  await fireEvent(screen.getByLabelText('Photo of Leafy'), 'error', {
    nativeEvent: { error: 'No such file' },
  })

  expect(screen.queryByLabelText('Photo of Leafy')).toBeNull()
  expect(
    control(/^Leafy/).queryAll(({ type }) => type.startsWith('RNSVGSvgView')),
  ).toHaveLength(1)
})
