const path = require('node:path');

module.exports = {
    preset: '@react-native/jest-preset',
    rootDir: '../..',
    roots: ['<rootDir>/test/app'],
    resolver: '<rootDir>/test/app/resolver.cjs',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    transform: {
        '\\.(m?js|jsx|tsx?)$': [
            'babel-jest',
            { configFile: path.resolve(__dirname, '../../mobile/babel.config.js') },
        ],
    },
    transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|@gorhom|@shopify|@?firebase|marked|github-slugger))',
    ],
    testTimeout: 120_000,
    maxWorkers: 2,
};
