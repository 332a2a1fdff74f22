import { TABLET } from '../../support/e2e.js';
import { csvOf } from '../../support/transfer.js';
import { newLogin } from '../../support/world.js';

// A step is the name of a control to tap, or a function of the app. The names are the seed's.

// The followed feed has other items each day.
const ANY_SIGNAL = / (News|Hiring|Funding|Tech) · /;

const type = values => app => app.fill(values);
const resize = size => app => app.page.setViewportSize(size);
const airplaneMode = on => app => app.setAirplaneMode(on);

const chooseFile = async app => {
    const buffer = csvOf(
        'Deal Name,Company,Amount,Deal Stage,Close Date,Deal owner',
        'Hull refit,Acme,1250,Parked,01/03/2031,Jonas Okafor',
        'Mast survey,,Call for quote,Qualify,04/05/2031,Maya Lindqvist',
    );
    await app.pickFile('Choose a file', 'deals.csv', buffer);
    await app.sees('First rows');
};

const followBrokenLink = async app => {
    await app.page.goto('/companies/not%2Fan%20id');
    await app.sees('Not found');
};

/** Steps that return to what was just seen, which needs no second look. */
export const WAYS_BACK = ['Back', 'Close', 'Cancel', 'Discard', 'Back to sign in'];

/** Each starts on Coach as the team's owner. */
export const OWNER_WALKS = [
    [
        ['Meeting prep', 'Close', 'Back'],
        ['Pipeline', 'Filters', 'Close', /^Open.*Forecast/, 'Close'],
        ['New opportunity', 'Save', 'Back'],
        [/^Shipment Radar rollout/, 'Move', 'Close', 'Won', 'Cancel'],
        [/^Next step/, 'Back', 'Add note', 'Back', 'Debrief', 'Back'],
        [/^Company /, 'Edit company', 'Back', 'Following', 'Back', ANY_SIGNAL, 'Back'],
        [/Saved$/, 'Edit contact', 'Back', 'Back', 'Back', 'Back'],
        ['Copilot', 'Meetings', /^Meeting prep/, 'Back', 'Back'],
    ],
    [
        ['Engage', /Step 1 of 3/, 'Back', 'Drafts', /^Next steps for/, 'Back'],
        ['Sent', /^Late deliveries at/, 'Back'],
        ['Cadences', /^Late deliveries/, 'Steps', 'Edit cadence', 'Back'],
        ['Enrol contacts', 'Back', 'Back'],
        ['Menu', 'Settings', 'Profile', type({ Signature: 'M.' }), app => app.tap('Back')],
        ['Discard', 'Mailbox', 'Connect your mailbox', 'Back', 'Back', 'Do not email', 'Back'],
        ['Company', 'Edit', 'Back', 'Back', 'Team', 'Invite a seller', 'Close', 'Back'],
        ['Request data deletion', 'Back', 'Back'],
        ['Search', type({ 'Search everything': 'shipment' })],
        [followBrokenLink],
    ],
    [
        ['Scout', 'Opportunities', /Suggested/, 'Back', 'People'],
        ['Add company manually', 'Back'],
        ['Menu', 'Target', /^Mid-market logistics/, 'Back'],
        ['Solutions', 'Personas', 'Add persona', 'Back', 'Named accounts', 'Back'],
        ['Menu', 'Studio', /^Norrvik Foods case study/, 'Edit', 'Back', 'Back'],
        [/^Late deliveries by month/, 'Back', /Podcast.* · /, 'Back', /White paper · /, 'Back'],
        ['Generate', 'Choose sources', 'Close', 'Back', 'Brand voice', 'Back', 'Back'],
        ['Menu', 'Import and export', 'Export deals', 'Close', /\.csv/, 'Back', chooseFile],
    ],
].map(walk => walk.flat());

/** The layouts that only a tablet has, and what only shows without a connection. */
export const TABLET_WALK = [
    [resize(TABLET), 'Pipeline', 'Copilot', /^Meeting prep/],
    [airplaneMode(true), 'Menu', 'Studio', 'Back', airplaneMode(false)],
].flat();

export const SIGNED_OUT_WALK = [
    ['Sign in', 'Create an account', 'I have an invite', 'I already have an account'],
    ['Forgot password?', 'Back to sign in'],
    ['Use a one-time code', app => app.fill({ Email: newLogin().email })],
    [app => app.tap('Send code').then(() => app.sees('Check your mail'))],
    ['Use another address', 'Back to sign in'],
].flat();
