import { spawnSync } from 'node:child_process'

/** One with clock changes, then UTC+14 and UTC−11. */
const ZONES = ['Europe/Paris', 'Pacific/Kiritimati', 'Pacific/Pago_Pago']

/** The tests of code that turns an instant into a day, or the reverse. */
const DATE_TESTS = [
  'src/care/__tests__/day.test.ts',
  'src/actions/__tests__/dates.test.ts',
  'src/actions/__tests__/reminder-times.test.ts',
  'src/storage/__tests__/format-1.test.ts',
  'src/words/__tests__/dates.test.ts',
]

const jestCommand = [
  require.resolve('jest/bin/jest'),
  '--selectProjects=iOS',
  '--runInBand',
  '--runTestsByPath',
  ...DATE_TESTS,
]

// A test cannot change its own zone, so each zone gets a process.
for (const zone of ZONES) {
  console.log(`\nDate tests in ${zone}`)
  const { status } = spawnSync(process.execPath, jestCommand, {
    env: { ...process.env, TZ: zone },
    stdio: 'inherit',
  })
  if (status !== 0) process.exitCode = 1
}
