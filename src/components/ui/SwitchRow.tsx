import type { ComponentProps } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { Icon } from './Icon'
import { Row } from './Row'
import { Tap } from './Tap'

const TRAVEL = 20
const SLIDE_MS = 150

function Toggle({ isOn, disabled }: { isOn: boolean; disabled?: boolean }) {
  const slide = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? TRAVEL : 0, { duration: SLIDE_MS }) },
    ],
  }))
  return (
    <View
      className={`w-[52px] rounded-full p-1 ${isOn ? 'bg-primary' : 'bg-outline'}`}
      style={{ opacity: disabled ? 0.3 : 1 }}
    >
      <Animated.View style={[{ width: 24 }, slide]}>
        <View className="h-6 w-6 items-center justify-center rounded-full bg-card">
          {isOn && <Icon name="check" color="primary" size={16} />}
        </View>
      </Animated.View>
    </View>
  )
}

interface Props extends Omit<ComponentProps<typeof Row>, 'children'> {
  value: boolean
  onChange(value: boolean): void
  disabled?: boolean
}

/** The whole row is the switch, since a switch alone is under 44 points tall. */
export function SwitchRow({ value, onChange, disabled, ...row }: Props) {
  return (
    <Tap
      role="switch"
      label={row.title}
      hint={row.line}
      checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="justify-center"
    >
      <Row {...row}>
        <Toggle isOn={value} disabled={disabled} />
      </Row>
    </Tap>
  )
}
