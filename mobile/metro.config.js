const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The hoisted node_modules and @trajin/domain are outside this workspace.
  watchFolders: [path.join(__dirname, '..')],
});
