import {
    COMPANY_FACTS,
    companyCopies,
    DEAL_DEFAULTS,
    isClosedStage,
    MAX_DEAL_CONTACTS,
    personaIdFor,
    sameValue,
    startOfDay,
    textKey,
} from '@tackline/domain';
import { newCompany, newContact } from '../../scout/companies.js';
import { tidyLine } from '../reader/cells.js';
import { SHAPES } from '../reader/shapes.js';

// What a row makes of a record. `create` gives a new record's data. `wanted` gives the fields that
// the row asks of a stored one, and `following` the server's fields that go with a change.

const COMPANY_FIELDS = [...COMPANY_FACTS, 'domain', 'named'];
const CONTACT_FIELDS = ['name', 'title', 'email', 'phone'];
const DEAL_FIELDS = [
    'name',
    'amount',
    'currency',
    'stage',
    'closeDate',
    'nextStep',
    'nextStepDate',
];

const pick = (values, fields) =>
    Object.fromEntries(
        fields.filter(field => values[field] !== undefined).map(field => [field, values[field]]),
    );

const withDirectoryFacts = (values, entry) => ({ ...entry, ...pick(values, COMPANY_FIELDS) });

/** A deal that closed long ago must not count as won in the month of its import. 0 is "unknown". */
const closing = ({ stage, closedOn, closeDate, lostReason = '' }, { context }) => {
    const day = closedOn ?? closeDate;
    const start = day ? startOfDay(day, context.user.timeZone) : 0;
    return {
        closedAt: isClosedStage(stage) ? Math.max(0, Math.min(start, context.now())) : null,
        lostReason: stage === 'closed_lost' ? lostReason : '',
    };
};

/** A row with a blank city must not turn "Provo, UT, US" into "UT, US". */
const isPartOf = (place, fuller) => {
    const parts = fuller.split(',').map(textKey);
    return place.split(',').every(part => parts.includes(textKey(part)));
};

export const CHANGES = {
    companies: {
        create: ({ values, entry, line, own }, setting) =>
            newCompany(
                setting.context,
                {
                    ...pick(
                        SHAPES.companies.complete(withDirectoryFacts(values, entry)),
                        COMPANY_FIELDS,
                    ),
                    ...(line && setting.named && { named: true }),
                    ...own,
                },
                setting.icps,
            ),
        wanted: ({ values }, stored, setting) => {
            const named = setting.named || (values.named ?? stored.named);
            return {
                ...pick(values, COMPANY_FIELDS),
                domain: stored.domain ?? values.domain,
                named,
                ...(values.region &&
                    isPartOf(values.region, stored.region) && { region: stored.region }),
                ...(named && stored.status === 'hidden' && { status: 'saved' }),
            };
        },
        following: (company, changes, { match }) => match(company),
    },
    contacts: {
        create: ({ values, company, own }, setting) => {
            const contact = pick(SHAPES.contacts.complete(values), CONTACT_FIELDS);
            const personaId = personaIdFor(contact, setting.personas);
            return newContact(setting.context, company, { ...contact, personaId, ...own });
        },
        wanted: ({ values }) => pick(values, CONTACT_FIELDS),
        following: (contact, changes, setting) =>
            changes.title && { personaId: personaIdFor(contact, setting.personas) },
    },
    opportunities: {
        create: ({ values, company, contactId, own }, setting) => {
            const deal = SHAPES.opportunities.complete(values, setting);
            return setting.context.newRecord('opportunities', {
                ...DEAL_DEFAULTS,
                ...pick(deal, DEAL_FIELDS),
                ...closing(deal, setting),
                contactIds: contactId ? [contactId] : [],
                ...companyCopies(company),
                ...own,
            });
        },
        wanted: ({ values, contactId }, stored, setting) => {
            const deal = { ...stored, ...values };
            const { closedAt, lostReason } = closing(deal, setting);
            const contactIds = new Set([...stored.contactIds, contactId].filter(Boolean));
            return {
                ...pick(values, DEAL_FIELDS),
                ...(deal.stage !== stored.stage && { closedAt }),
                lostReason,
                contactIds: [...contactIds].slice(0, MAX_DEAL_CONTACTS),
            };
        },
        following: () => null,
    },
};

/** The wanted fields that differ from the stored ones by more than their spacing. */
export const differences = (stored, wanted) =>
    Object.fromEntries(
        Object.entries(wanted).filter(([field, value]) =>
            typeof value === 'string' && typeof stored[field] === 'string'
                ? tidyLine(value) !== tidyLine(stored[field])
                : !sameValue(value, stored[field]),
        ),
    );
