import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import App from '../../mobile/App';
import { Sheet } from '../../mobile/components';
import { createFakeConnectivity, createFakeStorage } from '../fakes/device';
import { fakeServer } from '../fakes/firebaseSdk';
import { phoneFaults } from './phoneFaults';
import { sellerRecords, UID } from './sellerRecords';

// The signed-in app on React Native's own components, where the end-to-end tests use the web's.

jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('firebase/auth', () => require('../fakes/firebaseSdk').auth);
jest.mock('firebase/functions', () => require('../fakes/firebaseSdk').functions);
jest.mock('firebase/firestore', () => ({
    ...jest.requireActual('firebase/firestore'),
    ...require('../fakes/firebaseSdk').firestore,
}));
jest.useFakeTimers();

const NEEDS_A_NATIVE_VIEW = /animatedRef is not initialized/;
const PHONE = { width: 360, height: 740, scale: 3, fontScale: 1.5 };
const TABLET = { width: 1180, height: 820, scale: 2, fontScale: 1 };

/** A route, its params, a text that it must show, and what to press first. */
const VISITS = [
    ['Tabs', { screen: 'Coach' }, '2 open deals'],
    ['Tabs', { screen: 'Scout' }, 'Bare Co'],
    ['Tabs', { screen: 'Scout' }, 'New funding', 'Opportunities'],
    ['Tabs', { screen: 'Scout' }, 'Ines Berg', 'People'],
    ['Tabs', { screen: 'Pipeline' }, 'Bare deal'],
    ['Tabs', { screen: 'Engage' }, 'Step 1 of 2'],
    ['Tabs', { screen: 'Engage' }, 'Harbours', 'Cadences'],
    ['Tabs', { screen: 'Engage' }, 'No subject', 'Drafts'],
    ['Tabs', { screen: 'Copilot' }, 'Brief me'],
    ['Company', { id: 'full' }, 'Tidewater raises $9M'],
    ['Company', { id: 'bare' }, 'Not a match'],
    ['CompanyForm', { id: 'bare' }, 'Save'],
    ['Contact', { id: 'full' }, 'Harbours'],
    ['Contact', { id: 'bare' }, 'Olu Ade'],
    ['Opportunity', { id: 'full' }, 'They liked the demo.'],
    ['Opportunity', { id: 'bare' }, 'Set the next step'],
    ['Opportunity', { id: 'suggested' }, 'Why now'],
    ['OpportunityForm', { id: 'bare' }, 'Bare Co'],
    ['Debrief', { id: 'full' }, 'Dictate'],
    ['Cadence', { id: 'full' }, 'Ines Berg'],
    ['CadenceForm', { id: 'full' }, 'Step 2'],
    ['Enrol', { id: 'full' }, 'No email'],
    ['Step', { id: 'due' }, 'Snooze'],
    ['Draft', { id: 'full' }, 'This mail has no text.'],
    ['Draft', { id: 'bare' }, 'Saved as you type.'],
    ['Chat', { id: 'full' }, 'Nested'],
    ['Folder', { id: 'full' }, 'Brief me'],
    ['Signal', { id: 'full' }, 'Published'],
    ['Search', undefined, 'Find anything'],
    ['Target', undefined, 'Carriers'],
    ['Studio', undefined, 'Late ships'],
    ['Document', { id: 'full' }, 'Ships are late.'],
    ['Generate', {}, 'Choose sources'],
    ['Transfer', undefined, 'Recent imports'],
    ['Settings', undefined, 'Sign out'],
    ['Profile', undefined, 'Save'],
    ['CompanySettings', undefined, 'Keelworks'],
    ['Team', undefined, /Ada Keel/],
    ['DoNotEmail', undefined, 'Do not email'],
];

const settle = async change => {
    await act(async () => change?.());
    for (let turn = 0; turn < 3; turn += 1) {
        await act(() => jest.advanceTimersByTimeAsync(400));
    }
};

let complaints;
beforeEach(() => {
    complaints = [];
    for (const level of ['warn', 'error']) {
        jest.spyOn(console, level).mockImplementation((...parts) =>
            complaints.push(parts.join(' ')),
        );
    }
});

const launch = async ({ window = PHONE, storage = createFakeStorage(), online = true } = {}) => {
    Object.assign(fakeServer, { uid: UID, records: sellerRecords, reachable: online });
    Dimensions.set({ window, screen: window });
    const services = {
        config: {},
        firebase: { auth: { currentUser: { uid: UID }, authStateReady: async () => {} } },
        storage,
        connectivity: createFakeConnectivity(online),
        crashes: { identify() {}, report: error => complaints.push(error.stack) },
        DatePicker: () => null,
    };
    render(<App services={services} />);
    await settle();
};

const go = (name, params) => {
    const [{ props }] = screen.UNSAFE_root.findAll(
        node => node.props.route?.name === 'Tabs' && node.props.navigation,
    );
    return settle(() => {
        props.navigation.popTo('Tabs', name === 'Tabs' ? params : undefined);
        return name === 'Tabs' || props.navigation.navigate(name, params);
    });
};

const press = (name, role = 'button') =>
    settle(() => fireEvent.press(screen.getByRole(role, { name })));

const visitAll = async () => {
    const faults = [];
    for (const [name, params, text, segment] of VISITS) {
        await go(name, params);
        if (segment) {
            await press(segment, 'tab');
        }
        const found = [
            ...complaints.splice(0).filter(complaint => !NEEDS_A_NATIVE_VIEW.test(complaint)),
            ...phoneFaults(screen.toJSON()),
            ...(screen.queryAllByText(text).length ? [] : [`"${text}" is missing`]),
        ];
        faults.push(...new Set(found.map(fault => `${params?.screen ?? name}: ${fault}`)));
    }
    expect(faults).toEqual([]);
};

test('the main screens draw on a tablet, then offline on a phone from what was stored', async () => {
    const storage = createFakeStorage();
    await launch({ window: TABLET, storage });
    await visitAll();
    screen.unmount();

    await launch({ storage, online: false });
    await visitAll();
});

describe('on Android', () => {
    let handlers;
    const pressBack = () => settle(() => [...handlers].reverse().some(handler => handler()));

    beforeEach(async () => {
        handlers = new Set();
        jest.spyOn(BackHandler, 'addEventListener').mockImplementation((type, handler) => {
            handlers.add(handler);
            return { remove: () => handlers.delete(handler) };
        });
        jest.replaceProperty(Platform, 'OS', 'android');
        await launch();
        await go('Tabs', { screen: 'Copilot' });
        await press('New folder');
    });
    afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

    test('a sheet’s content ends above the keyboard', async () => {
        await settle(() =>
            DeviceEventEmitter.emit('keyboardDidShow', {
                endCoordinates: { height: 300, screenY: 440 },
            }),
        );
        let scroller = screen.getByLabelText('Name');
        while (scroller.type !== 'RCTScrollView') {
            scroller = scroller.parent;
        }
        expect(scroller).toHaveStyle({ marginBottom: 300 });
    });

    test('the back button asks before it closes a sheet with typed text', async () => {
        await settle(() => fireEvent.changeText(screen.getByLabelText('Name'), 'Ports'));
        await pressBack();
        await press('Keep editing');
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ports');

        await pressBack();
        await press('Discard');
        expect(screen.UNSAFE_queryByType(Sheet)).toBeNull();
        expect(screen.getByText('Conversations')).toBeOnTheScreen();
    });
});

test('Coach’s greeting leads to Today, whichever part of Engage was open', async () => {
    await launch();
    await go('Tabs', { screen: 'Engage' });
    await press('Sent', 'tab');
    await go('Tabs', { screen: 'Coach' });
    await press(/1 reply waiting/);
    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});
