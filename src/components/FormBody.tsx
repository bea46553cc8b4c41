import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ErrorLine } from './ui/Field'

interface Props {
  /** The main button. It stays above the keyboard. */
  button?: ReactNode
  /** Why the last press of that button did not go through. */
  error?: string | null
  children: ReactNode
}

/** A scrolling form that keeps the focused field clear of the keyboard. */
export function FormBody({ button, error, children }: Props) {
  const { bottom } = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + 16}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      >
        <View className="gap-6 px-5 pt-3 pb-6">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View
          className="gap-3 bg-page px-5 pt-3"
          style={{ paddingBottom: bottom + 12 }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {error && <ErrorLine message={error} />}
          {button}
        </View>
      </KeyboardStickyView>
    </>
  )
}
