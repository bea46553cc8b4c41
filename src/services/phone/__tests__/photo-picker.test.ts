import { File, Paths } from 'expo-file-system'
import { ImageManipulator } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'
import { phonePhotoPicker as picker } from '../photo-picker'

jest.mock('expo-image-picker')
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}))

/** Both libraries hand over their result as a new file in the cache. */
function cached(name, base64) {
  const file = new File(Paths.cache, name)
  file.writeSync(base64, { encoding: 'base64' })
  return { uri: file.uri }
}

const picked = async () => ({ assets: [cached('original.heic', 'AAAA')] })

beforeEach(() => {
  for (const file of Paths.cache.list()) file.delete()
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true })
  ImagePicker.launchCameraAsync.mockImplementation(picked)
  ImagePicker.launchImageLibraryAsync.mockImplementation(picked)
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: async () => ({
      saveAsync: async () => cached('small.jpg', '/9j/'),
    }),
  })
})

describe.each(['camera', 'library'])('a photo from the %s', (source) => {
  it('is the smaller JPEG, not the original', async () => {
    expect(await picker.pick(source)).toEqual({ jpegBase64: '/9j/' })
  })

  it('leaves no file behind', async () => {
    await picker.pick(source)

    expect(Paths.cache.list()).toEqual([])
  })
})

it('bounds both edges at 1024 px', async () => {
  await picker.pick('library')

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(
    'file:///mock/cache/original.heic',
    { maxWidth: 1024, maxHeight: 1024 },
  )
})

it('leaves no file behind when the photo cannot be decoded', async () => {
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: () => Promise.reject(new Error('Corrupt image')),
  })

  await expect(picker.pick('library')).rejects.toThrow('Corrupt image')

  expect(Paths.cache.list()).toEqual([])
})

it('asks for no permission to open the library', async () => {
  await picker.pick('library')

  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled()
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled()
})

it('says so when the camera is denied', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: false,
  })

  expect(await picker.pick('camera')).toBe('denied')
})

it('says so when the owner cancels', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({
    canceled: true,
    assets: null,
  })

  expect(await picker.pick('camera')).toBe('cancelled')
})
