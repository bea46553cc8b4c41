import { execFileSync } from 'node:child_process'
import path from 'node:path'

/** The release config with every plugin applied, as a native build gets it. */
export function introspect(variables = {}) {
  const json = execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'config',
      '--type',
      'introspect',
      '--json',
    ],
    {
      cwd: path.join(__dirname, '../..'),
      encoding: 'utf8',
      stdio: 'pipe',
      env: {
        ...process.env,
        // A developer's own addresses must not reach the tests.
        EXPO_NO_DOTENV: '1',
        SLOWLEAF_VISION_URL: undefined,
        SLOWLEAF_WEATHER_URL: undefined,
        ...variables,
      },
    },
  )
  return JSON.parse(json)
}
