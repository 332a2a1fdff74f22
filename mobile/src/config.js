const required = (name, value) => {
    if (!value) {
        throw new Error(`This build lacks the setting ${name}. See docs/configuration.md.`);
    }
    return value;
};

/** The build's settings. Without an address, a Firebase service is Google's own. */
export const readConfig = () => ({
    firebase: {
        apiKey: required('TACKLINE_FIREBASE_API_KEY', process.env.TACKLINE_FIREBASE_API_KEY),
        projectId: required(
            'TACKLINE_FIREBASE_PROJECT_ID',
            process.env.TACKLINE_FIREBASE_PROJECT_ID,
        ),
    },
    addresses: {
        auth: process.env.TACKLINE_AUTH_ADDRESS,
        firestore: process.env.TACKLINE_FIRESTORE_ADDRESS,
        functions: process.env.TACKLINE_FUNCTIONS_ADDRESS,
    },
    sentryDsn: process.env.TACKLINE_SENTRY_DSN,
    webDomain: required('TACKLINE_WEB_DOMAIN', process.env.TACKLINE_WEB_DOMAIN),
});
