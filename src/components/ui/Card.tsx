import { View, type ViewProps } from 'react-native'
import { shadows } from '@/theme/tokens'

export function Card({ className = '', ...props }: Omit<ViewProps, 'style'>) {
  return (
    <View
      className={`rounded-card bg-card ${className}`}
      style={shadows.card}
      {...props}
    />
  )
}
