import { type ReactNode, useEffect } from 'react'
import { Keyboard, Modal, Platform } from 'react-native'
import { FullWindowOverlay } from 'react-native-screens'
import { FadeIn } from './FadeIn'

interface Props {
  /** Called for Android's back button. */
  onBack(): void
  children: ReactNode
}

/** On iOS, a `Modal` that opens or closes as a screen leaves can freeze the app. */
function WindowOverlay({ children }: Props) {
  useEffect(() => Keyboard.dismiss(), [])
  return (
    <FullWindowOverlay>
      <FadeIn style={{ flex: 1 }}>{children}</FadeIn>
    </FullWindowOverlay>
  )
}

function ModalOverlay({ onBack, children }: Props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onBack}
    >
      {children}
    </Modal>
  )
}

/** Covers the whole app, sheets and tabs included. */
export const Overlay = Platform.OS === 'ios' ? WindowOverlay : ModalOverlay
