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

const nodeProject = {
  modulePathIgnorePatterns: ['<rootDir>/(server|dev/dist|output)/'],
  transform: { '\\.(m?js|tsx?)$': '<rootDir>/test-utils/transformer.js' },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  fakeTimers: { enableGlobally: true },
  // A global lookup is slow in Jest's sandbox, so these become module-scoped variables.
  sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
};

const reactNativeProject = {
  ...nodeProject,
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['<rootDir>/test-utils/setup.js'],
};

module.exports = {
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['**/*.test.ts', '!**/device/**'],
    },
    {
      ...nodeProject,
      displayName: 'intl-polyfills',
      setupFiles: ['<rootDir>/test-utils/hermesIntl.js', '<rootDir>/device/intlPolyfills.ts'],
      testMatch: [
        '<rootDir>/domain/{businessDay,calendar,wallClock}.test.ts',
        '<rootDir>/device/timeZones.test.ts',
      ],
    },
    {
      ...reactNativeProject,
      displayName: 'ios',
      testMatch: ['**/*.test.tsx', '<rootDir>/device/*.test.ts'],
    },
    {
      ...reactNativeProject,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['<rootDir>/index.test.tsx'],
    },
  ],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
