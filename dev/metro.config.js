// NativeWind gives a phone no styles unless the root is the working directory.
process.chdir(__dirname)

module.exports = require('../metro.base')(__dirname)
