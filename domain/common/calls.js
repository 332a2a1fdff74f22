/**
 * Callables that are deployed as Functions of their own. All others share the Function `api`,
 * which takes `{ name, input }`, so that a rarely used call finds a warm instance.
 */
export const OWN_FUNCTIONS = [
    'getSubscription',
    'requestCode',
    'verifyCode',
    'copilotReply',
    'previewImport',
];

/** The Function that serves a callable, and the data to send it. */
export const routeCall = (name, input) =>
    OWN_FUNCTIONS.includes(name)
        ? { target: name, data: input }
        : { target: 'api', data: { name, input } };

export const NEEDS_CONNECTION = 'Needs connection';
