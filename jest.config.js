/** Packages that ship syntax which Jest cannot run as it is. */
const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@shopify/flash-list',
  'effect',
  'fast-check',
  'gifted-charts-core',
  'nativewind',
  'p-limit',
  'pure-rand',
  'sonner-native',
  'standard-navigation',
  'yocto-queue',
]

const project = (platform, testMatch) => ({
  preset: `jest-expo/${platform}`,
  testMatch,
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/empty-stylesheet.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^(dev|test)/(.*)$': '<rootDir>/$1/$2',
  },
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
  cacheDirectory: '<rootDir>/node_modules/.cache/jest',
  clearMocks: true,
})

module.exports = {
  randomize: true,
  testTimeout: 120_000,
  projects: [
    project('ios', ['<rootDir>/**/*.test.ts?(x)']),
    // Only screens and phone adapters can differ between the platforms.
    project('android', [
      '<rootDir>/**/*.test.tsx',
      '<rootDir>/src/services/phone/**/*.test.ts',
    ]),
  ],
}
