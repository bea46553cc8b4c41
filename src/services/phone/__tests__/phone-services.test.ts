import Constants from 'expo-constants'
import { getNetworkStateAsync } from 'expo-network'
import { phoneServices } from '..'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('expo-constants', () => ({ expoConfig: {} }))
jest.mock('expo-network')
jest.mock('expo-notifications', () =>
  require('./fake-notifications').fakeNotifications(),
)

function builtWith(extra) {
  Constants.expoConfig.extra = extra
  return phoneServices()
}

it('has neither hosted service in a build with no address', () => {
  expect(builtWith({})).toMatchObject({ vision: null, weather: null })
})

it('has vision alone in a build with only its address', () => {
  expect(builtWith({ visionUrl: 'https://vision.example' })).toMatchObject({
    vision: { identifyPlant: expect.any(Function) },
    weather: null,
  })
})

it('has weather alone in a build with only its address', () => {
  expect(builtWith({ weatherUrl: 'https://weather.example' })).toMatchObject({
    vision: null,
    weather: { current: expect.any(Function) },
  })
})

it('starts on a phone that lacks Apple’s model, with the writer unavailable', () => {
  expect(phoneServices().aiWriter.isAvailable()).toBe(false)
})

it.each([
  [true, false],
  [false, true],
  [false, undefined],
])('has offline %p when isConnected is %p', async (offline, isConnected) => {
  getNetworkStateAsync.mockResolvedValue({ isConnected })

  expect(await phoneServices().isOffline()).toBe(offline)
})
