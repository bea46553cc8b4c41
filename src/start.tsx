import '@/theme/global.css'
import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { type ComponentType, Fragment, type ReactNode } from 'react'
import { ServicesContext } from '@/contexts/ServicesContext'
import type { Services } from '@/services/types'

/** Runs the app on these services, inside `Frame` if the entry point has one. */
export function start(
  services: Services,
  Frame: ComponentType<{ children: ReactNode }> = Fragment,
) {
  const routeFiles = require.context('../app')
  SplashScreen.preventAutoHideAsync()
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <Frame>
        <ExpoRoot context={routeFiles} />
      </Frame>
    </ServicesContext>
  ))
}
