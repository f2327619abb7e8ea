// The app's tests, on React Native's own preset.
const PHONE_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@iternio',
  '@sayem314',
  'standard-navigation',
].join('|');
const LANGUAGE_PACKAGES =
  'franc-min|trigram-utils|n-gram|collapse-white-space|eld';

module.exports = {
  displayName: 'mobile',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  testMatch: ['**/*.test.{ts,tsx}'],
  // eld exports itself only to `import`, and Jest loads everything by `require`.
  moduleNameMapper: {
    '^eld/extrasmall$':
      '<rootDir>/../../node_modules/eld/src/entries/static.extrasmall.js',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  transform: {
    // Their tables are large, and React Native's full preset is slow over them.
    [`/node_modules/(${LANGUAGE_PACKAGES})/`]: [
      'babel-jest',
      {
        configFile: false,
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${PHONE_PACKAGES}|${LANGUAGE_PACKAGES})/)`,
  ],
};
