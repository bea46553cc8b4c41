import { Text as NativeText, type TextProps } from 'react-native'
import { fontFamily } from '@/theme/fonts'
import type { ColorName } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

const type = (
  fontSize: number,
  lineHeight: number,
  weight: keyof typeof fontFamily,
) => ({
  fontSize,
  lineHeight,
  fontFamily: fontFamily[weight],
})

const VARIANTS = {
  display: { ...type(28, 34, 'bold'), letterSpacing: -0.6 },
  title: { ...type(24, 30, 'bold'), letterSpacing: -0.4 },
  heading: { ...type(20, 26, 'bold'), letterSpacing: -0.2 },
  subheading: type(18, 24, 'bold'),
  strong: type(16, 22, 'bold'),
  body: type(16, 23, 'regular'),
  label: type(14, 19, 'medium'),
  smallStrong: type(14, 19, 'bold'),
  small: type(14, 20, 'regular'),
  caption: type(12, 16, 'medium'),
  caps: {
    ...type(12, 16, 'bold'),
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const

interface Props extends Omit<TextProps, 'style'> {
  variant?: keyof typeof VARIANTS
  color?: ColorName
}

export function Text({ variant = 'body', color = 'ink', ...props }: Props) {
  const colors = useColors()
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[VARIANTS[variant], { color: colors[color] }]}
      {...props}
    />
  )
}
