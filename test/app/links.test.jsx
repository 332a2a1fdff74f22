import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createElement, useState } from 'react';
import { Linking, Text } from 'react-native';
import App from '../../mobile/App';
import { SessionContext } from '../../mobile/src/context/SessionContext';
import { createFakeConnectivity, createFakeStorage } from '../fakes/device';

// The real App and navigator on the native Linking API, with a session that the test moves and
// screens that only name their route.

const rendered = new Set();
let firstPhase;
let setPhase;
let deliver;

const mockScreen = ({ navigation, route }) => {
    rendered.add(route.name);
    return (
        <Text role="heading" onPress={navigation.goBack}>
            {[route.name, ...Object.values(route.params ?? {})].join(' ')}
        </Text>
    );
};

// Like the real one, it mounts its children afresh at sign-in, and not at all while it starts.
const Session = ({ children }) => {
    const [phase, set] = useState(firstPhase);
    setPhase = set;
    return (
        phase && (
            <SessionContext key={phase === 'signedOut'} value={{ phase }}>
                {children}
            </SessionContext>
        )
    );
};
const mockSession = props => createElement(Session, props);

jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../../mobile/src/context/SessionProvider', () => props => mockSession(props));
jest.mock('../../mobile/navigation/routes', () => {
    const routes = names =>
        Object.fromEntries(
            names.split(' ').map(name => [
                name,
                function Screen(props) {
                    return mockScreen(props);
                },
            ]),
        );
    return {
        routesByPhase: {
            signedOut: routes('SignIn'),
            lapsed: routes('SubscriptionRequired'),
            onboarding: routes('Onboarding'),
            ready: routes('Tabs Company Opportunity Contact Chat Document Settings BrokenLink'),
        },
    };
});

const launch = async (phase, url = null) => {
    firstPhase = phase;
    rendered.clear();
    Linking.getInitialURL.mockResolvedValue(url);
    Linking.addEventListener.mockImplementation((type, listener) => {
        deliver = listener;
        return { remove() {} };
    });
    const services = {
        storage: createFakeStorage(),
        connectivity: createFakeConnectivity(),
        crashes: { report: jest.fn() },
    };
    render(<App services={services} />);
    await settle();
};

const settle = async change => {
    await act(async () => change?.());
    await act(() => jest.advanceTimersByTimeAsync(2000));
};
const enter = phase => settle(() => setPhase(phase));
const follow = url => settle(() => deliver({ url }));
const goBack = () => settle(() => fireEvent.press(screen.getByRole('heading')));
const expectScreen = text => expect(screen.getByRole('heading')).toHaveTextContent(text);

const LINKS = [
    ['companies/acme.co.uk', 'Company acme.co.uk'],
    ['opportunities/o1', 'Opportunity o1'],
    ['contacts/p1', 'Contact p1'],
    ['copilot/c1', 'Chat c1'],
    ['studio/d1', 'Document d1'],
].flatMap(([path, opened]) => [
    [`tackline://${path}`, opened],
    [`https://app.tackline.example/${path}`, opened],
]);

jest.useFakeTimers();

test.each(LINKS)(
    '%s opens from a cold start and while running, with a way back',
    async (url, opened) => {
        await launch('ready', url);
        expectScreen(opened);
        await goBack();
        expectScreen('Tabs');

        await follow(url);
        await follow(url);
        expectScreen(opened);
        await goBack();
        expectScreen('Tabs');
    },
);

test('a link waits through sign-in, the plan check and onboarding, and opens once', async () => {
    await launch('signedOut', 'tackline://opportunities/o1');
    expectScreen('SignIn');
    await enter(null);
    await enter('lapsed');
    expectScreen('SubscriptionRequired');
    await enter('onboarding');
    expectScreen('Onboarding');
    await enter('ready');
    expectScreen('Opportunity o1');

    await enter('signedOut');
    await enter('ready');
    expectScreen('Tabs');
});

test('the latest link wins, also when it comes while no navigator is mounted', async () => {
    await launch(null, 'tackline://contacts/p1');
    await follow('tackline://contacts/p2');
    await follow('tackline://');
    await enter('ready');
    expectScreen('Contact p2');
});

test.each([
    ['https://app.tackline.example/companies/acme.com/?utm_source=mail#top', 'Company acme.com'],
    ['tackline:///companies/m%C3%BCller.de', 'Company müller.de'],
    ['tackline://copilot/c1?action=poc&id=c2', 'Chat c1'],
    ['tackline://copilot?action=poc', 'Tabs'],
    ['tackline://Settings', 'Tabs'],
    ['other://companies/acme.com', 'Tabs'],
    ['tackline://companies/a%2Fb', 'BrokenLink'],
    ['tackline://companies/..', 'BrokenLink'],
    ['tackline://studio/%E0%A4%A', 'BrokenLink'],
])('%s leads to %s', async (url, opened) => {
    await launch('ready', url);
    expectScreen(opened);
});

test('a launch renders only its first screen', async () => {
    await launch('ready');
    expect([...rendered]).toEqual(['Tabs']);
});
