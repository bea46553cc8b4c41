import {
  done,
  manyPlants,
  stageReached,
  storyOf,
  watering,
} from 'test/builders'
import { launch, phoneOn, storedGarden } from 'test/launch'

function phoneWithTwoPlants() {
  const events = [
    watering('2027-12-31'),
    stageReached('2027-12-31', 'established'),
    done('2028-01-01', 'inspect'),
  ]
  return phoneOn(
    '2028-01-01',
    manyPlants(2).map((plant) => storyOf(plant, events)),
  )
}

const allStoredText = ({ store }) => [...store.values].join()

it('leaves no trace of a deleted plant', async () => {
  const phone = phoneWithTwoPlants()

  await launch(phone).deletePlant('plant-1')

  expect(allStoredText(phone)).not.toContain('plant-1')
})

it('leaves the other plant’s story whole', async () => {
  const phone = phoneWithTwoPlants()
  const [, other] = (await storedGarden(phone)).stories

  await launch(phone).deletePlant('plant-1')

  expect((await storedGarden(phone)).stories).toEqual([other])
})

it('finishes at the next launch what a stopped delete left', async () => {
  const phone = phoneWithTwoPlants()
  phone.store.writesLeft = 2
  await launch(phone).deletePlant('plant-1')
  phone.store.writesLeft = Number.POSITIVE_INFINITY

  await storedGarden(phone)

  expect(allStoredText(phone)).not.toContain('plant-1')
})

it('leaves alone a key that is not the app’s', async () => {
  const phone = phoneWithTwoPlants()
  phone.store.values.set('library:cache:entry', 'kept')

  await launch(phone).deletePlant('plant-1')

  expect(phone.store.values.get('library:cache:entry')).toBe('kept')
})
