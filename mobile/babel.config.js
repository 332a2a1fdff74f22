module.exports = {
    // Hermes V1 runs classes as they are written, which this profile leaves alone.
    presets: [
        ['module:@react-native/babel-preset', { unstable_transformProfile: 'hermes-stable' }],
    ],
    plugins: [
        ['transform-inline-environment-variables', { include: require('./buildSettings') }],
        '@babel/plugin-transform-export-namespace-from',
        'react-native-worklets/plugin',
    ],
    env: { production: { plugins: ['react-native-paper/babel'] } },
};
