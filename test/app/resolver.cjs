const presetResolver = require('@react-native/jest-preset/jest/resolver.js');
const reanimatedResolver = require('react-native-reanimated/jest/resolver');

module.exports = (request, options) =>
    reanimatedResolver(request, {
        ...options,
        defaultResolver: (name, narrowed) =>
            presetResolver(name, { ...narrowed, defaultResolver: options.defaultResolver }),
    });
