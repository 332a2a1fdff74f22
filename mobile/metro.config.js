const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');
const buildSettings = require('./buildSettings');

const config = mergeConfig(getDefaultConfig(__dirname), {
    watchFolders: [path.resolve(__dirname, '..')],
    // Metro's cache does not know that the build settings are written into the code.
    cacheVersion: JSON.stringify(buildSettings.map(name => process.env[name])),
});

module.exports = withSentryConfig(config, { includeWebReplay: false, includeWebFeedback: false });
