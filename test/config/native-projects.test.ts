import { introspect } from './introspect'

const { ios, android } = introspect()._internal.modResults

describe('the iOS project', () => {
  it('can ask for the camera, photos and location in use, and no more', () => {
    const reasons = Object.keys(ios.infoPlist).filter((key) =>
      key.includes('UsageDescription'),
    )

    expect(reasons.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ])
  })

  it('keeps none of the libraries’ stock permission texts', () => {
    expect(JSON.stringify(ios.infoPlist)).not.toContain('Allow $(PRODUCT_NAME)')
  })

  it('asks for approximate location', () => {
    expect(ios.infoPlist.NSLocationDefaultAccuracyReduced).toBe(true)
  })

  it('has no entitlement, so no push', () => {
    expect(ios.entitlements).toEqual({})
  })

  it('does nothing in the background', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined()
  })

  it('includes the garden in the phone’s backup', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false)
  })
})

describe('the Android project', () => {
  const { manifest } = android.manifest

  const permissionsWith = (mergeRule) =>
    manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort()

  it('declares coarse location, and no background location or motion', () => {
    expect(permissionsWith(undefined)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ])
  })

  it('stops libraries adding fine location, microphone, overlays or push', () => {
    expect(permissionsWith('remove')).toEqual([
      'ACCESS_FINE_LOCATION',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ])
  })

  it('gives the store 256 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    })
  })

  it('includes the garden in the phone’s backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('true')
  })
})
