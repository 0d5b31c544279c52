const { globalSetup, globalTeardown, ...config } = require('./jest.config');

// .ci/failover provides the databases.
module.exports = { ...config, testRegex: 'test/failover/failover\\.test\\.ts$' };
