import '@shopify/flash-list/jestSetup'
import 'react-native-gesture-handler/jestSetup'

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
)
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}))

// A warning on the console fails the test that caused it.
let warnings = []
beforeEach(() => {
  warnings = []
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...parts) => {
      warnings.push(parts.join(' '))
    })
  }
})
afterEach(() => {
  if (warnings.length > 0) throw new Error(warnings.join('\n\n'))
})
