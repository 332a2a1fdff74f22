/** The environment variables that Babel writes into the bundle. src/config.js reads them. */
module.exports = [
    'TACKLINE_FIREBASE_API_KEY',
    'TACKLINE_FIREBASE_PROJECT_ID',
    'TACKLINE_AUTH_ADDRESS',
    'TACKLINE_FIRESTORE_ADDRESS',
    'TACKLINE_FUNCTIONS_ADDRESS',
    'TACKLINE_SENTRY_DSN',
    'TACKLINE_WEB_DOMAIN',
];
