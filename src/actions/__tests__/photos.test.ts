import { launch, newPlant, phoneOn, storedCare } from 'test/launch'

async function plantWithPhoto() {
  const phone = phoneOn('2027-04-01')
  const app = launch(phone)
  const id = await app.addPlant(newPlant({ photo: 'first photo' }))
  return { phone, app, id }
}

const filesOn = ({ photos }) => [...photos.files.values()]

async function photoShown(phone) {
  const [{ plant }] = await storedCare(phone)
  return plant.photoPath && phone.photos.files.get(plant.photoPath)
}

it('shows a kept photo after a restart', async () => {
  const { phone } = await plantWithPhoto()

  expect(await photoShown(phone)).toBe('first photo')
})

it('keeps the photo through an edit that does not name it', async () => {
  const { phone, app, id } = await plantWithPhoto()

  await app.editPlant(id, { nickname: 'Ivy' })

  expect(await photoShown(phone)).toBe('first photo')
})

describe.each([
  ['replaced', 'second photo', ['second photo']],
  ['removed', null, []],
])('a %s photo', (_, photo, files) => {
  it('is no longer the one shown', async () => {
    const { phone, app, id } = await plantWithPhoto()

    await app.editPlant(id, { photo })

    expect(await photoShown(phone)).toBe(photo)
  })

  it('leaves no file behind', async () => {
    const { phone, app, id } = await plantWithPhoto()

    await app.editPlant(id, { photo })

    expect(filesOn(phone)).toEqual(files)
  })
})

it('deletes a plant’s photo with it, and no other', async () => {
  const { phone, app, id } = await plantWithPhoto()
  await app.addPlant(newPlant({ nickname: 'Ivy', photo: 'photo of Ivy' }))

  await app.deletePlant(id)

  expect(filesOn(phone)).toEqual(['photo of Ivy'])
})

it('leaves no file from a refused save', async () => {
  const phone = phoneOn('2027-04-01')
  const nameless = newPlant({ nickname: '', photo: 'photo' })

  await expect(launch(phone).addPlant(nameless)).rejects.toThrow('nickname')

  expect(filesOn(phone)).toEqual([])
})

it('leaves no file from a failed save', async () => {
  const phone = phoneOn('2027-04-01')
  phone.store.isFull = true

  await expect(
    launch(phone).addPlant(newPlant({ photo: 'photo' })),
  ).rejects.toThrow('full')

  expect(filesOn(phone)).toEqual([])
})

it('keeps only the old photo when replacing it fails', async () => {
  const { phone, app, id } = await plantWithPhoto()
  phone.store.isFull = true

  await expect(app.editPlant(id, { photo: 'second' })).rejects.toThrow('full')

  expect(filesOn(phone)).toEqual(['first photo'])
})

it('adds no plant when its photo cannot be written', async () => {
  const phone = phoneOn('2027-04-01')
  phone.photos.save = () => Promise.reject(new Error('The disk is full'))

  await expect(
    launch(phone).addPlant(newPlant({ photo: 'photo' })),
  ).rejects.toThrow('full')

  expect(await storedCare(phone)).toEqual([])
})
