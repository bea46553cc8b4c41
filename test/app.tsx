import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'
import { BackHandler, Platform } from 'react-native'
import { toast } from 'sonner-native'
import { ServicesContext } from '@/contexts/ServicesContext'

const listenForBack = jest.spyOn(BackHandler, 'addEventListener')

/** Lets time pass. By default it is enough for the next tap to be a new one. */
export async function wait(ms = 600) {
  // In two parts, so that what the first sets off has rendered before the second.
  await act(() => jest.advanceTimersByTimeAsync(20))
  await act(() => jest.advanceTimersByTimeAsync(ms))
}

/** Launches the real routes on a phone of stand-ins. */
export async function openApp(phone, initialUrl = '/') {
  toast.dismiss()
  const app = await renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <ServicesContext value={phone}>{children}</ServicesContext>
    ),
  })
  await wait()
  await wait()
  return app
}

export async function restartApp(phone) {
  await screen.unmount()
  return openApp(phone)
}

export const control = (name) =>
  screen.getByRole(/^(button|radio|checkbox|switch|tab)$/, { name })

/** A tap with no pause after it, at this height on the screen. */
export const touch = (name, pageY = 0) =>
  fireEvent.press(control(name), { nativeEvent: { pageX: 0, pageY } })

export async function tap(...names) {
  for (const name of names) {
    await touch(name)
    await wait()
  }
}

export const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text)

/** From an empty Today to the new plant's page, by hand and at leafing. */
export async function addFirstPothos(nickname) {
  await tap('Add your first plant', 'Manual')
  await tap('Pothos', 'Next', 'Leafing', 'Next')
  await type('Nickname', nickname)
  await tap('Save plant')
}

export async function setClock(phone, day, time) {
  await act(() => phone.clock.set(day, time))
  await wait()
}

/** Android offers the press to the latest listener first. */
export async function pressAndroidBack() {
  await act(() => listenForBack.mock.lastCall[1]())
  await wait()
}

/** Answers the system's date or time picker, which must be open. */
export async function pick(date) {
  if (Platform.OS === 'android') {
    const [dialog] = DateTimePickerAndroid.open.mock.lastCall
    await act(() => dialog.onValueChange({}, date))
    return wait()
  }
  const [wheel] = screen.container.queryAll(
    ({ type }) => type === 'DateTimePicker',
  )
  await fireEvent(wheel, 'valueChange', {}, date)
  await tap('Done')
}
