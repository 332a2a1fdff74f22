import {
    clipText,
    DEFAULT_CURRENCY,
    formatRegion,
    isClosedStage,
    isEmail,
    MAX_NAME_LENGTH,
    regionKeysOf,
    textKey,
} from '@tackline/domain';
import { readEmail } from './cells.js';

// How the cells of a row add up to a record. `values` holds only what the row says, so that a blank
// cell erases nothing; `complete` adds what a new record gets for the rest.

const joined = (parts, between) => clipText(parts.filter(Boolean).join(between), MAX_NAME_LENGTH);

const personName = ({ name, firstName, middleName, lastName }) => {
    const holds = part => ` ${textKey(name)} `.includes(` ${textKey(part)} `);
    if (!name || (firstName && lastName)) {
        return joined([firstName, middleName, lastName], ' ');
    }
    // "Name" beside "Surname" is a first name, and beside "Vorname" a last one.
    return joined([!holds(firstName) && firstName, name, !holds(lastName) && lastName], ' ');
};

const addressOf = (city, state, country) => {
    const named = city?.split(',').map(textKey) ?? [];
    const wider = [state?.name, country].filter(part => part && !named.includes(textKey(part)));
    // Two or three letters alone would pass for a country.
    return city || country || state?.name.length > 3 ? joined([city, ...wider], ', ') : undefined;
};

/** A country's code is spelled out where it would pass for a US state's, as in "Surat, IN". */
const placeOf = (city, state, country = state?.country) => {
    const address = addressOf(city, state, country);
    const name = country?.length === 2 && country !== 'US' && formatRegion(country);
    return name && !regionKeysOf(address).includes(name) ? addressOf(city, state, name) : address;
};

/** Pipedrive leaves a won deal in its last stage, and Salesforce flags one in a custom stage. */
const stageOf = ({ stage, outcome, won, closed }) => {
    if (isClosedStage(outcome)) {
        return outcome;
    }
    if (won) {
        return 'closed_won';
    }
    return closed && won === false ? 'closed_lost' : stage;
};

/** HubSpot gives a deal's people as "Ada Keel (ada@keel.example);…". */
const contactOf = ({ contactName = '', contactEmail }) => {
    const [first] = contactName.split(';');
    const inside = first.includes('@') ? readEmail(first).value : undefined;
    const name = inside ? first.replace(/[<(].*/, '').trim() : first;
    return {
        contactName: isEmail(name) ? undefined : joined([name]),
        contactEmail: contactEmail ?? inside,
    };
};

export const SHAPES = {
    companies: {
        values: ({ city, state, ...cells }) => ({
            ...cells,
            region: placeOf(city, state, cells.region),
        }),
        fault: ({ name, domain }) => !name && !domain && 'The name is blank.',
        complete: values => ({
            name: values.domain,
            domain: null,
            industry: '',
            employees: null,
            region: '',
            description: '',
            ...values,
        }),
    },
    contacts: {
        values: ({ firstName, middleName, lastName, ...cells }) => ({
            ...cells,
            name: personName({ name: cells.name, firstName, middleName, lastName }),
        }),
        fault: ({ name, email }) => !name && !email && 'It has no name and no email address.',
        complete: values => ({
            name: joined([values.email]),
            title: '',
            email: null,
            phone: '',
            companyName: '',
            ...values,
        }),
    },
    opportunities: {
        values: ({ amount, outcome, won, closed, ...cells }) => ({
            ...cells,
            ...contactOf(cells),
            amount: amount?.cents,
            currency: cells.currency ?? amount?.currency,
            stage: stageOf({ stage: cells.stage, outcome, won, closed }),
            deleted: outcome === 'deleted' || undefined,
        }),
        fault: ({ deleted, name, companyName, product, externalId, stage, amount }) => {
            if (deleted) {
                return 'It was deleted in the old CRM.';
            }
            return (
                !(name || companyName || product || (externalId && (stage || amount))) &&
                'It has no name, company or product.'
            );
        },
        complete: (values, { currency = DEFAULT_CURRENCY } = {}) => ({
            name:
                joined([values.companyName, values.product], ' – ') ||
                joined(['Deal', values.externalId], ' '),
            companyName: '',
            amount: 0,
            currency,
            stage: 'qualify',
            closeDate: values.closedOn ?? null,
            ...values,
        }),
    },
    signals: {
        values: cells => cells,
        fault: ({ title, companyName, companyDomain }) =>
            title
                ? !companyName && !companyDomain && 'It names no company.'
                : 'The title is blank.',
        complete: values => values,
    },
};
