const NATIVE_LIBRARIES = [
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@react-native-voice/*',
    '@sentry/*',
    'react-native-modal-datetime-picker',
    'react-native-permissions',
    'react-native-share',
    'react-native-tts',
];

const noNative = { group: NATIVE_LIBRARIES, message: 'Take it from useServices().' };
const noFirebase = { group: ['firebase', 'firebase/*'], message: 'Go through src/api.' };

// Imports run one way: navigation → screens → components and src → domain.
const zones = [
    { target: ['./mobile', './backend', './domain'], from: ['./dev', './test', './bench'] },
    { target: './domain', from: ['./mobile', './backend'] },
    { target: './backend', from: './mobile' },
    { target: './mobile', from: './backend' },
    { target: './mobile/{screens,components,src}/**', from: './mobile/navigation' },
    { target: './mobile/{components,src}/**', from: './mobile/screens' },
    {
        target: [
            './mobile/App.jsx',
            './mobile/{navigation,screens,components}/**',
            './mobile/src/{api,context,hooks,offline,theme,utils}/**',
        ],
        from: './mobile/src/services',
    },
];

module.exports = {
    root: true,
    extends: ['eslint:recommended', '@react-native'],
    plugins: ['import'],
    env: { es2022: true },
    ignorePatterns: ['backend/dist/', 'dev/.data/', 'test/.output/', '!.eslintrc.cjs', '!.ci'],
    settings: { 'import/resolver': { node: { extensions: ['.js', '.jsx'] } } },
    rules: {
        'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
        'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
    overrides: [
        { files: ['test/app/**'], env: { jest: true } },
        {
            files: ['*.js', '*.jsx', '*.cjs'],
            parser: 'espree',
            parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
        },
        {
            files: ['mobile/**'],
            excludedFiles: ['mobile/src/services/**'],
            rules: { 'no-restricted-imports': ['error', { patterns: [noNative] }] },
        },
        {
            files: ['mobile/{navigation,screens,components}/**'],
            rules: {
                'no-restricted-imports': ['error', { patterns: [noNative, noFirebase] }],
                'react-native/no-color-literals': 'error',
            },
        },
        { files: ['{.ci,backend,dev,test,bench}/**', '*.cjs', '*.config.js'], env: { node: true } },
        {
            files: ['dev/{browser,page}/**', 'test/{e2e,support}/**', 'bench/**'],
            env: { browser: true },
        },
    ],
};
