const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');
const buildSettings = require('./buildSettings');

// These are reached by both `import` and `require`, which would bundle two builds of each.
const DUAL_PACKAGES = /^(valibot|react-hook-form|@firebase\/(app|component|logger))$/;

const defaults = getDefaultConfig(__dirname);
const { minifierConfig } = defaults.transformer;

const config = mergeConfig(defaults, {
    watchFolders: [path.resolve(__dirname, '..')],
    // Metro's cache does not know that the build settings are written into the code.
    cacheVersion: JSON.stringify(buildSettings.map(name => process.env[name])),
    resolver: {
        resolveRequest: (context, name, platform) =>
            context.resolveRequest(
                DUAL_PACKAGES.test(name) ? { ...context, isESMImport: true } : context,
                name,
                platform,
            ),
    },
    transformer: {
        minifierConfig: {
            ...minifierConfig,
            output: { ...minifierConfig.output, comments: false },
        },
    },
});

module.exports = withSentryConfig(config, { includeWebReplay: false, includeWebFeedback: false });
