import { addFirstPothos, openApp, setClock, tap } from 'test/app'
import { phoneOn } from 'test/launch'
import { httpVision } from '@/services/http/vision'
import { httpWeather } from '@/services/http/weather'

it('makes no request and asks for no camera or location in daily use', async () => {
  const request = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('No requests'))
  const phone = {
    ...phoneOn('2027-04-01'),
    vision: httpVision('http://localhost/vision'),
    weather: httpWeather('http://localhost/weather'),
  }
  await openApp(phone)

  await addFirstPothos('Leafy')
  await tap('Check in', 'Dry', 'Watered', 'Save check-in')
  await tap('History', 'Back', 'Edit', 'Back', 'Back', 'Garden', 'Settings')
  await setClock(phone, '2027-04-08')

  expect(request).not.toHaveBeenCalled()
  expect(phone.photoPicker.asked).toEqual([])
  expect(phone.locator.asked).toBe(0)
})
