const path = require('node:path');

module.exports = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testRegex: '\\.spec\\.ts$',
  transform: { '\\.ts$': 'ts-jest' },
  moduleNameMapper: {
    '^@domain/(.*)$': '<rootDir>/../domain/$1',
    '^@date-fns/tz$': require.resolve('@date-fns/tz'),
    '^date-fns/(.*)$': `${path.dirname(require.resolve('date-fns'))}/$1.cjs`,
  },
  globalSetup: '<rootDir>/test/global-setup.ts',
  globalTeardown: '<rootDir>/test/global-teardown.ts',
  testTimeout: 60_000,
  // Scheduled jobs process every establishment of the shared database, so test files run serially.
  maxWorkers: 1,
  workerIdleMemoryLimit: '1500MB',
};
