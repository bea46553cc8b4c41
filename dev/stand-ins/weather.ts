import type { WeatherCondition } from '@/care/vocabulary'
import type { Coordinates, WeatherSource } from '@/services/types'
import { neverAnswer } from './never-answer'

interface StandInWeather extends WeatherSource {
  outcome: WeatherCondition | 'slow' | 'offline' | 'outOfCoverage'
  isDaylight: boolean | null
  requests: Coordinates[]
}

export function standInWeather() {
  const weather: StandInWeather = {
    // Not `clear`, which looks the same as having no weather at all.
    outcome: 'rain',
    isDaylight: null,
    requests: [],
    async current(place, signal) {
      weather.requests.push(place)
      const { outcome, isDaylight } = weather
      if (outcome === 'slow') return neverAnswer(signal)
      if (outcome === 'offline') throw new Error('There is no connection')
      if (outcome === 'outOfCoverage') return outcome
      return { condition: outcome, isDaylight }
    },
  }
  return weather
}
