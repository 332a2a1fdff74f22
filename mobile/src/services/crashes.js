import * as Sentry from '@sentry/react-native';

// A report is rebuilt from the fields named here, so nothing else can leave the phone. An error's
// message may quote a record, an address or a token, so its code and its stack stand in for it.
const EVENT_FIELDS = [
    'event_id',
    'timestamp',
    'level',
    'platform',
    'release',
    'dist',
    'environment',
    'sdk',
    'debug_meta',
];
const FRAME_FIELDS = [
    'filename',
    'abs_path',
    'module',
    'function',
    'lineno',
    'colno',
    'in_app',
    'platform',
    'instruction_addr',
];
const CONTEXT_FIELDS = {
    app: ['app_version', 'app_build', 'in_foreground'],
    device: ['family', 'model', 'arch', 'memory_size', 'free_memory', 'free_storage', 'online'],
    os: ['name', 'version'],
    react_native_context: ['js_engine', 'hermes_version', 'react_native_version'],
};
const ERROR_CODE = /^[a-z]+(\/[a-z]+)?([_-][a-z]+){0,6}$/i;

const ERROR_TYPE = /^[\w.$]*(Error|Exception)$/;
// A stack starts with the message, whose lines can be mistaken for frames.
const CODE_FILE = /\.(jsx?|bundle|jsbundle|java|kt)$/;

const pick = (source, fields) =>
    source &&
    Object.fromEntries(Object.entries(source).filter(([field]) => fields.includes(field)));

const withoutContent = (event, { originalException }) => {
    const code = originalException?.code;
    return {
        ...pick(event, EVENT_FIELDS),
        user: pick(event.user, ['id']),
        contexts: Object.fromEntries(
            Object.entries(CONTEXT_FIELDS).map(([name, fields]) => [
                name,
                pick(event.contexts?.[name], fields),
            ]),
        ),
        exception: {
            values: (event.exception?.values ?? []).map(({ type, mechanism, stacktrace }) => ({
                type: ERROR_TYPE.test(type) ? type : 'Error',
                value:
                    typeof code === 'string' && ERROR_CODE.test(code) ? code : 'Message withheld',
                mechanism: pick(mechanism, ['type', 'handled']),
                stacktrace: stacktrace && {
                    frames: stacktrace.frames
                        ?.filter(frame => frame.instruction_addr || CODE_FILE.test(frame.filename))
                        .map(frame => pick(frame, FRAME_FIELDS)),
                },
            })),
        },
    };
};

export const startCrashReports = ({ sentryDsn }) => {
    Sentry.init({
        dsn: sentryDsn,
        enabled: Boolean(sentryDsn),
        sendDefaultPii: false,
        // Native crashes do not pass through beforeSend, but the native SDKs take this limit.
        maxBreadcrumbs: 0,
        beforeSend: withoutContent,
    });
    return {
        identify: uid => Sentry.setUser(uid ? { id: uid } : null),
        report: error => Sentry.captureException(error),
    };
};
