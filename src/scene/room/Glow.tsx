import { useId } from 'react'
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg'

interface Props {
  x: number
  y: number
  radius: number
}

const LAMPLIGHT = '#FFD891'

/** A pool of lamplight, which keeps dark leaves apart from a dark sky. */
export function Glow({ x, y, radius }: Props) {
  const id = useId()
  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor={LAMPLIGHT} stopOpacity={0.62} />
          <Stop offset={0.45} stopColor={LAMPLIGHT} stopOpacity={0.36} />
          <Stop offset={0.8} stopColor={LAMPLIGHT} stopOpacity={0.08} />
          <Stop offset={1} stopColor={LAMPLIGHT} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={x} cy={y} r={radius} fill={`url(#${id})`} />
    </>
  )
}
