// `npm test`: the core and dev tools in Node, the app on React Native's preset,
// and the acceptance checks in Chromium.
module.exports = {
  projects: [
    '<rootDir>/jest.node.config.js',
    '<rootDir>/{packages/mobile,dev/e2e}/jest.config.*',
  ],
  // Tests drive their own clocks; this limit only catches a hang.
  testTimeout: 300_000,
  maxWorkers: 2,
};
