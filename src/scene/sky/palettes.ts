import type { Sky, WeatherCondition } from '@/care/vocabulary'

type Row = [
  zenith: string,
  horizon: string,
  cloud: string,
  farHill: string,
  nearHill: string,
]

// biome-ignore format: a table
const DAY: Record<WeatherCondition, Row> = {
  clear:  ['#8EC9F0', '#E6F4F6', '#FFFFFF', '#C6E2D8', '#B0D4BA'],
  clouds: ['#AFC4D6', '#E8EEF1', '#FFFFFF', '#CBDAD8', '#B5CBBF'],
  rain:   ['#7F97AD', '#C5D2DB', '#D3DDE6', '#ACBFC4', '#9AB2B0'],
  wind:   ['#9CCBD9', '#EAF3EA', '#FFFFFF', '#D2E3CF', '#C4D6AE'],
  snow:   ['#B4C4DA', '#E9EFF6', '#F4F7FC', '#D0DBEA', '#F7FAFD'],
  storm:  ['#4F5B73', '#8D97A8', '#3C465C', '#7E8B9B', '#71828C'],
}

// biome-ignore format: a table
const NIGHT: Record<WeatherCondition, Row> = {
  clear:  ['#16224A', '#3B4A7A', '#5A6896', '#2C3A66', '#212E54'],
  clouds: ['#222B45', '#454F6B', '#66718F', '#353F5A', '#29334B'],
  rain:   ['#1A2438', '#36465C', '#485972', '#29384C', '#1F2C3E'],
  wind:   ['#1B2B45', '#3C5670', '#5E7994', '#2D455D', '#22374D'],
  snow:   ['#2A3555', '#5C6A8E', '#6F7C9F', '#7381A5', '#909DBD'],
  storm:  ['#12152A', '#2F3350', '#434869', '#242842', '#1A1D34'],
}

export function paletteOf({ condition, isDaylight }: Sky) {
  const [zenith, horizon, cloud, farHill, nearHill] = (
    isDaylight ? DAY : NIGHT
  )[condition]
  return { zenith, horizon, cloud, farHill, nearHill }
}
