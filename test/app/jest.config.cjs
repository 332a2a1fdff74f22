const path = require('node:path');

// Babel writes the build's settings into the code, here as in a phone build.
Object.assign(process.env, {
    TACKLINE_FIREBASE_API_KEY: 'unused',
    TACKLINE_FIREBASE_PROJECT_ID: 'demo-unused',
    TACKLINE_WEB_DOMAIN: 'app.example',
});

module.exports = {
    preset: '@react-native/jest-preset',
    rootDir: '../..',
    roots: ['<rootDir>/test/app'],
    resolver: '<rootDir>/test/app/resolver.cjs',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    transform: {
        '\\.(m?js|jsx|tsx?)$': [
            'babel-jest',
            { configFile: path.resolve(__dirname, '../../mobile/babel.config.js') },
        ],
    },
    transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|@gorhom|@shopify|@sentry|@?firebase|marked|github-slugger))',
    ],
    testTimeout: 120_000,
    maxWorkers: 2,
};
