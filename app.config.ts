import type { ExpoConfig } from 'expo/config'

/** A bad address fails the build, or it would look like a bad connection. */
function addressFrom(variable: string) {
  const value = process.env[variable]?.trim()
  if (!value) return undefined
  const url = URL.parse(value)
  const isLocal = url?.hostname === 'localhost' || url?.hostname === '127.0.0.1'
  if (url?.protocol === 'https:' || (url?.protocol === 'http:' && isLocal)) {
    return url.href
  }
  throw new Error(
    `${variable} must be a full https:// address (http:// only for localhost) or blank, but it is "${value}".`,
  )
}

const config: ExpoConfig = {
  name: 'Slowleaf',
  slug: 'slowleaf',
  scheme: 'slowleaf',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.slowleaf',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    // The phone's own backup is how a garden reaches a new phone.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: 'app.slowleaf',
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#DCECCB',
    },
    // Libraries and the project template declare these; the app uses none.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: '#F8FAF8',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#1A1A1A' },
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: '#47702B',
        enableRemoteNotifications: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Slowleaf uses the camera when you photograph a plant, to identify it or to keep as its picture.',
        photosPermission:
          'Slowleaf uses only the photo you choose, to identify a plant or to keep as its picture.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Slowleaf sends your approximate location to its weather service, to show your local sky behind your plants.',
        isIosReducedAccuracyByDefault: true,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['./plugins/with-storage-size', { megabytes: 256 }],
  ],
  extra: {
    visionUrl: addressFrom('SLOWLEAF_VISION_URL'),
    weatherUrl: addressFrom('SLOWLEAF_WEATHER_URL'),
  },
}

export default config
