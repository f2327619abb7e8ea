// Tests that need only Node: the core and the dev tools.
const ES_MODULES = [
  'franc-min',
  'trigram-utils',
  'n-gram',
  'collapse-white-space',
  'eld',
];

module.exports = {
  displayName: 'node',
  rootDir: __dirname,
  roots: ['<rootDir>/packages/shared', '<rootDir>/dev'],
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/dev/e2e/'],
  // eld exports itself only to `import`, and Jest loads everything by `require`.
  moduleNameMapper: {
    '^eld/extrasmall$':
      '<rootDir>/node_modules/eld/src/entries/static.extrasmall.js',
  },
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES.join('|')})/)`],
  // Jest's sandbox makes every look-up of a global slow, which pixel loops feel.
  sandboxInjectedGlobals: ['Math', 'Number'],
};
