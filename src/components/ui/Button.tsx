import { shadows } from '@/theme/tokens'
import { Icon, type IconName } from './Icon'
import { Tap, type TapProps } from './Tap'
import { Text } from './Text'

const VARIANTS = {
  primary: { fill: 'bg-primary', color: 'on-primary' },
  tinted: { fill: 'bg-primary-tint', color: 'primary' },
  raised: { fill: 'bg-card', color: 'ink' },
  quiet: { fill: '', color: 'muted' },
  danger: { fill: 'bg-danger-tint', color: 'danger' },
} as const

const DISABLED = { fill: 'bg-line', color: 'muted' } as const

interface Shared
  extends Pick<TapProps, 'onPress' | 'disabled' | 'expanded' | 'repeats'> {
  variant?: keyof typeof VARIANTS
}

interface Props extends Shared {
  title: string
  /** What a screen reader says, when the title alone is not enough. */
  label?: string
  icon?: IconName
  small?: boolean
  className?: string
}

export function Button({
  title,
  label = title,
  icon,
  small,
  variant = 'primary',
  className = '',
  ...props
}: Props) {
  const { fill, color } = props.disabled ? DISABLED : VARIANTS[variant]
  return (
    <Tap
      role="button"
      label={label}
      className={`flex-row items-center justify-center gap-2 rounded-full py-2 ${small ? 'px-3.5' : 'px-6'} ${fill} ${className}`}
      style={small ? undefined : { minHeight: 56 }}
      {...props}
    >
      {icon && <Icon name={icon} color={color} size={small ? 18 : 20} />}
      <Text
        variant={small ? 'smallStrong' : 'strong'}
        color={color}
        className="shrink text-center"
      >
        {title}
      </Text>
    </Tap>
  )
}

export function IconButton({
  icon,
  variant = 'raised',
  ...props
}: Shared & { icon: IconName; label: string }) {
  const { fill, color } = props.disabled ? DISABLED : VARIANTS[variant]
  return (
    <Tap
      role="button"
      className={`items-center justify-center rounded-full ${fill}`}
      style={variant === 'raised' ? shadows.card : undefined}
      {...props}
    >
      <Icon name={icon} color={color} size={variant === 'quiet' ? 20 : 24} />
    </Tap>
  )
}
