export { RootLayout as default } from '@/navigation/RootLayout'
export { CrashScreen as ErrorBoundary } from '@/screens/trouble/CrashScreen'

// A link straight to a plant still has the tabs to go back to.
export const unstable_settings = { anchor: '(tabs)' }
