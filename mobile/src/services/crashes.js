import * as Sentry from '@sentry/react-native';

export const startCrashReports = ({ sentryDsn }) => {
    Sentry.init({
        dsn: sentryDsn,
        enabled: Boolean(sentryDsn),
        sendDefaultPii: false,
        maxBreadcrumbs: 0,
    });
    return {
        identify: uid => Sentry.setUser(uid ? { id: uid } : null),
        report: error => Sentry.captureException(error),
    };
};
