import { button, element, request } from './dom.js';

const WHO = {
    owner: 'Runs the sample team',
    seller: 'Sells on that team',
    outsider: 'Owns another, empty team',
    newcomer: 'On trial, not yet onboarded',
    lapsed: 'Their plan has expired',
};

/** Types a login into the app's own sign-in form and presses Enter. */
const signIn = ({ email, password }) => {
    const app = document.querySelector('iframe').contentWindow;
    const inputs = ['email', 'current-password'].map(kind =>
        app.document.querySelector(`input[autocomplete="${kind}"]`),
    );
    if (!inputs[1]?.checkVisibility({ visibilityProperty: true })) {
        throw new Error('Open the sign-in screen first');
    }
    // React does not notice a plain assignment to `value`.
    const { set } = Object.getOwnPropertyDescriptor(app.HTMLInputElement.prototype, 'value');
    [email, password].forEach((text, index) => {
        set.call(inputs[index], text);
        inputs[index].dispatchEvent(new Event('input', { bubbles: true }));
    });
    inputs[1].dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
};

const drawLogin = ([who, login]) =>
    element(
        'article',
        button('Sign in', () => signIn(login)),
        element('p', element('strong', who), ` · ${WHO[who]}`),
        element('p', element('code', login.email), element('br'), element('code', login.password)),
    );

document
    .getElementById('logins')
    .append(...Object.entries(await request('logins.json')).map(drawLogin));
