// Expo's server reloads with `Promise.withResolvers`, which Node 20 lacks.
require('@ungap/with-resolvers')

const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

/** The bundler set-up that the release root and `dev/` share. */
module.exports = (projectRoot) =>
  withNativeWind(
    { ...getDefaultConfig(projectRoot), watchFolders: [__dirname] },
    {
      input: path.join(__dirname, 'src/theme/global.css'),
      configPath: path.join(projectRoot, 'tailwind.config.ts'),
      // NativeWind's default of 14 would shrink every size on a phone.
      inlineRem: 16,
      disableTypeScriptGeneration: true,
    },
  )
