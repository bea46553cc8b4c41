import { selectionAsync } from 'expo-haptics'
import { type ReactNode, useState } from 'react'
import {
  type GestureResponderEvent,
  Pressable,
  type ViewStyle,
} from 'react-native'
import { motion } from '@/theme/tokens'
import { isSecondTap } from './double-tap'

const TARGET = { minWidth: 44, minHeight: 44 }
const PRESSED = { opacity: 0.8, transform: [{ scale: motion.pressedScale }] }

export interface TapProps {
  role: 'button' | 'radio' | 'checkbox' | 'switch' | 'tab'
  label: string
  onPress(): void
  hint?: string
  checked?: boolean
  selected?: boolean
  expanded?: boolean
  disabled?: boolean
  /** For a button that is meant to be tapped several times in a row. */
  repeats?: boolean
  className?: string
  style?: ViewStyle
  children: ReactNode
}

/** The base of every control: a role, a label and room for a thumb. */
export function Tap({
  role,
  label,
  onPress,
  hint,
  checked,
  selected,
  expanded,
  repeats,
  style,
  ...props
}: TapProps) {
  const [isPressed, setPressed] = useState(false)

  function press(event: GestureResponderEvent) {
    if (role !== 'button' || repeats) selectionAsync()
    else if (isSecondTap(event)) return
    onPress()
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      aria-selected={selected}
      aria-expanded={expanded}
      accessibilityHint={hint}
      onPress={press}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={{ ...TARGET, ...style, ...(isPressed && PRESSED) }}
      {...props}
    />
  )
}
