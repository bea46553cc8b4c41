import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import { View } from 'react-native'
import type { ColorName, Hue } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

export type IconName = keyof typeof MaterialIcons.glyphMap

/** An icon and the hue that always goes with it. */
export interface Emblem {
  icon: IconName
  hue: Hue
}

interface Props {
  name: IconName
  color?: ColorName
  size?: number
}

export function Icon({ name, color = 'ink', size = 20 }: Props) {
  const colors = useColors()
  return (
    <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />
  )
}

export function IconDisc({ icon, hue, size = 40 }: Emblem & { size?: number }) {
  const colors = useColors()
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{
        width: size,
        height: size,
        backgroundColor: colors[`${hue}-tint`],
      }}
    >
      <Icon name={icon} color={hue} size={size / 2} />
    </View>
  )
}
