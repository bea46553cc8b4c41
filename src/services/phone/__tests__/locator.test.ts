import * as Location from 'expo-location'
import { phoneLocator } from '../locator'

jest.mock('expo-location')

const paris = { coords: { latitude: 48.8566, longitude: 2.3522 } }
const lyon = { coords: { latitude: 45.764, longitude: 4.8357 } }

beforeEach(() => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null)
  Location.getCurrentPositionAsync.mockResolvedValue(lyon)
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false })
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: true,
  })
})

it('reads the permission without asking for it', async () => {
  expect(await phoneLocator.isAllowed()).toBe(false)
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled()
})

it('gives the answer that the owner gave when asked', async () => {
  expect(await phoneLocator.ask()).toBe(true)
})

it('uses a recent position when the phone has one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(paris)

  expect(await phoneLocator.position()).toEqual({ lat: 48.8566, lon: 2.3522 })
})

it('finds the position when the phone has no recent one', async () => {
  expect(await phoneLocator.position()).toEqual({ lat: 45.764, lon: 4.8357 })
})

it('looks at low accuracy, with no system dialog', async () => {
  await phoneLocator.position()

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Low,
    mayShowUserSettingsDialog: false,
  })
})
