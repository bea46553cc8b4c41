import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Button } from './Button'
import { IconDisc, type IconName } from './Icon'
import { Overlay } from './Overlay'
import { Text } from './Text'

interface Props {
  onCancel(): void
  children: ReactNode
}

/** Open for as long as it is rendered. */
export function Dialog({ onCancel, children }: Props) {
  return (
    <Overlay onBack={onCancel}>
      <ScrollView
        className="bg-scrim"
        contentContainerClassName="grow justify-center px-4 py-16"
      >
        <View className="gap-2 rounded-panel bg-card p-6 pb-4">{children}</View>
      </ScrollView>
    </Overlay>
  )
}

interface ConfirmProps {
  icon: IconName
  title: string
  body: string
  confirm: string
  cancel: string
  onConfirm(): void
  onCancel(): void
}

/** Asks before something is lost. */
export function ConfirmDialog({ icon, title, body, ...props }: ConfirmProps) {
  return (
    <Dialog onCancel={props.onCancel}>
      <View className="items-center gap-2 pb-4">
        <IconDisc icon={icon} hue="danger" size={56} />
        <Text role="heading" variant="heading" className="pt-2 text-center">
          {title}
        </Text>
        <Text color="muted" className="text-center">
          {body}
        </Text>
      </View>
      <Button
        variant="danger"
        title={props.confirm}
        onPress={props.onConfirm}
      />
      <Button variant="quiet" title={props.cancel} onPress={props.onCancel} />
    </Dialog>
  )
}
