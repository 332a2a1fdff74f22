import { startCrashReports } from '../../mobile/src/services/crashes';

const mockEnvelopes = [];

// The real SDK, with a transport that keeps what would have been sent.
jest.mock('@sentry/react-native', () => {
    // It starts a clean-up timer on import, which would keep Jest running.
    jest.useFakeTimers();
    const Sentry = jest.requireActual('@sentry/react-native');
    jest.useRealTimers();
    const transport = () => ({
        send: async envelope => mockEnvelopes.push(envelope) && {},
        flush: async () => true,
    });
    return {
        ...Sentry,
        init: options => Sentry.init({ ...options, transport, enableNative: false }),
    };
});

test('a report holds the uid, the error’s code and its stack, and nothing that a person typed', async () => {
    global.__DEV__ = false;
    const Sentry = jest.requireMock('@sentry/react-native');
    const crashes = startCrashReports({ sentryDsn: 'https://key@127.0.0.1/1' });
    const content = ['Fleet rollout', 'ines@tidewater.example', 'eyJhbGciOi.secret'];
    const text = content.join(' ');

    crashes.identify('uid-1');
    Sentry.addBreadcrumb({ category: 'xhr', message: text, data: { url: text } });
    Sentry.setContext('record', { text });
    Sentry.setExtra('record', text);
    Sentry.setTag('record', text);
    crashes.report(
        Object.assign(new TypeError(text, { cause: new Error(text) }), {
            code: 'auth/internal-error',
            customData: text,
        }),
    );
    crashes.report({ name: text, code: text });
    crashes.report(Object.assign(new Error(), { code: content[0] }));
    crashes.report(new Error(`Bad note:\n    at ${content[0]} (${content[1]}:1:2)\n${content[1]}`));
    crashes.identify(null);
    crashes.report(text);
    await Sentry.flush();
    await Sentry.close();

    const events = mockEnvelopes
        .flatMap(([, items]) => items)
        .filter(([{ type }]) => type === 'event')
        .map(([, event]) => event);
    expect(events).toHaveLength(5);
    const sent = JSON.stringify(mockEnvelopes);
    expect([...content, 'tidewater'].filter(part => sent.includes(part))).toEqual([]);
    expect(events.filter(event => event.user?.id).map(event => event.user)).toEqual(
        Array(4).fill({ id: 'uid-1' }),
    );
    const typed = events
        .flatMap(event => event.exception.values)
        .find(({ type }) => type === 'TypeError');
    expect(typed.value).toBe('auth/internal-error');
    expect(typed.stacktrace.frames.length).toBeGreaterThan(0);
});
