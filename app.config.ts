import type { ExpoConfig } from 'expo/config'

const config: ExpoConfig = {
  name: 'Slowleaf',
  slug: 'slowleaf',
  scheme: 'slowleaf',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  plugins: ['expo-router'],
}

export default config
