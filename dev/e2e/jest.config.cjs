// Tests of the whole app in Chromium, the acceptance checks among them.
module.exports = {
  ...require('../../jest.node.config'),
  displayName: 'chromium',
  roots: [__dirname],
  testPathIgnorePatterns: [],
  globalSetup: require.resolve('./globalSetup.ts'),
  globalTeardown: require.resolve('./globalTeardown.ts'),
};
