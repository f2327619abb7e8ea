// Metro also reads the workspace's root, and bundles models as assets.
const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  watchFolders: [path.resolve(__dirname, '../..')],
  resolver: { assetExts: [...defaults.resolver.assetExts, 'tflite'] },
});
