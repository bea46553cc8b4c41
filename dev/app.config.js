const path = require('node:path')
const { getConfig } = require('expo/config')

const { exp: release } = getConfig(path.join(__dirname, '..'))

/** The release's identity, plus the browser preview for screenshots. */
module.exports = {
  name: release.name,
  slug: release.slug,
  scheme: release.scheme,
  version: release.version,
  orientation: release.orientation,
  userInterfaceStyle: release.userInterfaceStyle,
  platforms: [...release.platforms, 'web'],
}
