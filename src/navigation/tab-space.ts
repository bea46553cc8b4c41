import { useSafeAreaInsets } from 'react-native-safe-area-context'

export const PILL_HEIGHT = 68

export const usePillBottom = () => Math.max(useSafeAreaInsets().bottom, 12) + 4

/** The padding that keeps a tab's list in the gutters and clear of the pill. */
export function useTabPadding() {
  return {
    paddingTop: 16,
    paddingHorizontal: 20,
    paddingBottom: usePillBottom() + PILL_HEIGHT + 20,
  }
}
