import { type Sky, WEATHER_CONDITIONS } from '@/care/vocabulary'

export const SKIES: Sky[] = WEATHER_CONDITIONS.flatMap((condition) => [
  { condition, isDaylight: true },
  { condition, isDaylight: false },
])

export const skyName = ({ condition, isDaylight }: Sky) =>
  `${condition}-${isDaylight ? 'day' : 'night'}`
