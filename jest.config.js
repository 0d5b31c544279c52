const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@bam.tech',
  '@bugsnag',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@notifee',
  '@formatjs',
  'lucide-react-native',
  'nativewind',
];

const projectDefaults = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['<rootDir>/test-utils/setup.js'],
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dev/dist/'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  fakeTimers: { enableGlobally: true },
};

module.exports = {
  projects: [
    { ...projectDefaults, displayName: 'ios', testRegex: '\\.test\\.tsx?$' },
    {
      ...projectDefaults,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['<rootDir>/index.test.tsx'],
    },
    {
      ...projectDefaults,
      displayName: 'intl-polyfills',
      setupFiles: ['<rootDir>/test-utils/hermesIntl.js', '<rootDir>/device/intlPolyfills.ts'],
      testMatch: [
        '<rootDir>/domain/{businessDay,calendar,wallClock}.test.ts',
        '<rootDir>/device/timeZones.test.ts',
      ],
    },
  ],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
