const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

// npm installs the packages at the repository's root, beside the other workspaces.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '..')],
});
