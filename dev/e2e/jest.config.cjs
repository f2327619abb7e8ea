// Tests of the whole app in Chromium, the acceptance checks among them.
const {
  transform,
  transformIgnorePatterns,
} = require('../../jest.node.config');

module.exports = {
  displayName: 'chromium',
  testMatch: ['**/*.test.ts'],
  transform,
  transformIgnorePatterns,
  globalSetup: '<rootDir>/globalSetup.ts',
  globalTeardown: '<rootDir>/globalTeardown.ts',
};
