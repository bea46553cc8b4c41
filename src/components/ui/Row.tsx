import type { ReactNode } from 'react'
import { Switch, View } from 'react-native'
import { palettes } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'
import { type Emblem, IconDisc } from './Icon'
import { Tap } from './Tap'
import { Text } from './Text'
import { TextBeside } from './TextBeside'

interface Props extends Emblem {
  title: string
  line?: string
}

/** A disc, a title, a line of explanation, then a control or a value. */
export function Row({
  icon,
  hue,
  title,
  line,
  children,
}: Props & { children?: ReactNode }) {
  return (
    <View className="flex-row items-center gap-3">
      <IconDisc icon={icon} hue={hue} />
      <TextBeside control={children}>
        <Text variant="strong">{title}</Text>
        {line && (
          <Text variant="small" color="muted">
            {line}
          </Text>
        )}
      </TextBeside>
    </View>
  )
}

interface SwitchProps extends Props {
  value: boolean
  onChange(value: boolean): void
  disabled?: boolean
}

/** The whole row is the control; the switch only shows its state. */
export function SwitchRow({ value, onChange, disabled, ...row }: SwitchProps) {
  const colors = useColors()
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
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch
            value={value}
            disabled={disabled}
            thumbColor={palettes.light.card}
            trackColor={{
              true: colors.primary,
              false: disabled ? colors.line : colors.outline,
            }}
          />
        </View>
      </Row>
    </Tap>
  )
}
