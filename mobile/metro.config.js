const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const buildSettings = require('./buildSettings');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
    watchFolders: [path.resolve(__dirname, '..')],
    // Metro's cache does not know that the build settings are written into the code.
    cacheVersion: JSON.stringify(buildSettings.map(name => process.env[name])),
});
