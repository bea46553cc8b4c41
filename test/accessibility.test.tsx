import { screen } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'
import { openApp, tap } from 'test/app'
import { pothos, storyOf, watering } from 'test/builders'
import { phoneOn } from 'test/launch'

const SCREENS = [
  ['Today', '/', ['Done: Inspect Leafy', 'Done: Check Leafy']],
  ['Garden', '/garden', []],
  ['Settings', '/settings', []],
  ['Add Plant', '/add', ['Manual', 'Pothos', 'Next', 'Mature', 'Next']],
  ['a scan’s result', '/add', ['Scan', /camera/, /^Change Species/]],
  ['Plant Detail', '/plant/leafy', []],
  ['the check-in', '/plant/leafy/check-in', []],
  ['History', '/plant/leafy/history', [/^Delete/]],
  ['Edit Plant', '/plant/leafy/edit', ['Your own rhythm', /^Change Stage/]],
]

function isUsable({ props }) {
  const { minWidth, minHeight } = StyleSheet.flatten(props.style) ?? {}
  return (
    props.role && props.accessibilityLabel && minWidth >= 44 && minHeight >= 44
  )
}

it.each(SCREENS)(
  'gives every control of %s a role, a label and 44 points',
  async (_, link, taps) => {
    await openApp(
      phoneOn('2027-04-07', [storyOf(pothos(), [watering('2027-04-01')])]),
      link,
    )
    await tap(...taps)

    const controls = screen.container.queryAll(
      ({ props }) => props.onClick && props.accessible,
    )

    expect(controls).not.toEqual([])
    expect(controls.filter((each) => !isUsable(each))).toEqual([])
  },
)
