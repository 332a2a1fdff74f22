module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
        ['transform-inline-environment-variables', { include: require('./buildSettings') }],
        '@babel/plugin-transform-export-namespace-from',
        'react-native-worklets/plugin',
    ],
    env: { production: { plugins: ['react-native-paper/babel'] } },
};
