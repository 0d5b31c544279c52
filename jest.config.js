const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@notifee',
  '@formatjs',
  'lucide-react-native',
  'nativewind',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['<rootDir>/test-utils/setup.js'],
  testRegex: '\\.test\\.tsx?$',
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dev/dist/'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  fakeTimers: { enableGlobally: true },
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
