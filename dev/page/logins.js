import { element, request } from './dom.js';

const logins = Object.entries(await request('logins.json'));

document
    .getElementById('logins')
    .append(
        ...logins.map(([who, { email, password }]) =>
            element(
                'article',
                element('strong', who),
                element('p', element('code', email), ' · ', element('code', password)),
            ),
        ),
    );
