import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { Icon, type IconName } from './Icon'
import { Tap } from './Tap'
import { Text } from './Text'

interface Props {
  label: string
  checked: boolean
  onPress(): void
  role?: 'radio' | 'checkbox'
  icon?: IconName
}

export function Chip({ role = 'radio', icon, ...props }: Props) {
  const { checked, label } = props
  const mark = checked ? 'check' : icon
  return (
    <Tap
      role={role}
      className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-4 py-2 ${checked ? 'border-primary bg-primary' : 'border-line bg-card'}`}
      {...props}
    >
      {mark && (
        <Icon name={mark} color={checked ? 'on-primary' : 'muted'} size={16} />
      )}
      <Text
        variant="label"
        color={checked ? 'on-primary' : 'ink'}
        className="shrink"
      >
        {label}
      </Text>
    </Tap>
  )
}

/** One line of chips that scrolls out past the page's gutters. */
export function ChipStrip({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {children}
    </ScrollView>
  )
}
