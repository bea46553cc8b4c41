import type { GestureResponderEvent } from 'react-native'

const WITHIN_MS = 350
const WITHIN_POINTS = 24

let last = { atMs: 0, pageX: 0, pageY: 0 }

/**
 * Shared by all buttons, because the second half of a double tap often lands
 * on another one: the row that moved up, or the next step's button.
 */
export function isSecondTap({ nativeEvent }: GestureResponderEvent) {
  const { pageX, pageY } = nativeEvent
  const atMs = Date.now()
  const isSecond =
    Math.abs(atMs - last.atMs) < WITHIN_MS &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < WITHIN_POINTS
  if (!isSecond) last = { atMs, pageX, pageY }
  return isSecond
}
