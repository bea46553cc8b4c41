import '@/theme/global.css'
import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'

export function start() {
  const routes = require.context('../app')
  registerRootComponent(() => <ExpoRoot context={routes} />)
}
