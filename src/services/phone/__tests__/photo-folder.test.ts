import { Directory, File, Paths } from 'expo-file-system'
import { phonePhotoFolder as photos } from '../photo-folder'

const documents = jest.spyOn(Paths, 'document', 'get')

beforeEach(() => {
  documents.mockReturnValue(new Directory('file:///app-1/Documents'))
  Paths.document.create({ intermediates: true })
})

afterEach(() => Paths.document.delete())

it('saves a photo as a JPEG’s bytes', async () => {
  await photos.save('leafy.jpg', '/9j/')

  const bytes = await new File(photos.uriOf('leafy.jpg')).bytes()

  expect([...bytes]).toEqual([0xff, 0xd8, 0xff])
})

it('has no names before the first photo', async () => {
  expect(await photos.names()).toEqual([])
})

it('removes only the photo that is named', async () => {
  await photos.save('leafy.jpg', '/9j/')
  await photos.save('spike.jpg', '/9j/')

  await photos.remove('leafy.jpg')

  expect(await photos.names()).toEqual(['spike.jpg'])
})

it('does not mind removing a photo that is already gone', async () => {
  await expect(photos.remove('leafy.jpg')).resolves.toBeUndefined()
})

it('follows the documents folder when an update moves it', async () => {
  await photos.save('leafy.jpg', '/9j/')
  const updatedApp = new Directory('file:///app-2')
  updatedApp.create({ intermediates: true })

  await Paths.document.move(updatedApp)
  documents.mockReturnValue(new Directory(updatedApp, 'Documents'))

  expect(new File(photos.uriOf('leafy.jpg')).info()).toMatchObject({
    uri: 'file:///app-2/Documents/photos/leafy.jpg',
    exists: true,
  })
})
