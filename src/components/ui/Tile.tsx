import { View } from 'react-native'
import { Icon } from './Icon'
import { Tap, type TapProps } from './Tap'

/** One of a few large choices. The chosen one gets a ring and a tick. */
export function Tile({
  className = '',
  children,
  ...props
}: Omit<TapProps, 'role'>) {
  return (
    <Tap
      role="radio"
      className={`rounded-row border-2 bg-card ${props.checked ? 'border-primary' : 'border-line'} ${className}`}
      {...props}
    >
      {children}
      {props.checked && (
        <View className="absolute top-2 right-2 rounded-full bg-primary p-0.5">
          <Icon name="check" color="on-primary" size={16} />
        </View>
      )}
    </Tap>
  )
}
