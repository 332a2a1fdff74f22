import { FALLBACK_COMPANY_NAME, normalizeDomain } from '@tackline/domain';
import { findCandidates } from './held.js';
import { createFinders, identifyRows, marksOf, newIdFor } from './identity.js';

// The records that rows point to: a contact's or a deal's company, and a deal's contact. Those that
// the team lacks are `added`. Those that it has are only linked, never changed.

/** Stands among the old ids of a company that was made to hold the rows without one. */
const CATCH_ALL = 'tackline/no-company';

const companyNamedIn = values => ({
    id: values.companyId,
    externalIds: [values.companyExternalId ?? values.companyId].filter(Boolean),
    name: values.companyName,
    domain: values.companyDomain,
    // A person's "Website" need not be their employer's, unless their email is there too.
    domainInDoubt: Boolean(
        values.companyDomain &&
        values.email &&
        normalizeDomain(values.email.split('@')[1]) !== values.companyDomain,
    ),
});

const fullness = ({ marks }) =>
    [marks.name, marks.name, marks.domain, marks.externalIds[0]].filter(Boolean).length;

/**
 * `companies` holds each row's company as `{ id, name }`, or null where the row gives none that can
 * be found or made. `fallbackId` is the company for those rows, and `catchAllIds` are those that
 * earlier imports made for theirs.
 */
export const linkCompanies = async (context, rows, { fallbackCompany = FALLBACK_COMPANY_NAME }) => {
    const mentions = new Map();
    const mentionIn = values => {
        const named = companyNamedIn(values);
        const key = JSON.stringify(named);
        if (!mentions.has(key)) {
            const marks = { ...marksOf(named), domainInDoubt: named.domainInDoubt };
            mentions.set(key, { values, marks });
        }
        return mentions.get(key);
    };
    const ofRows = rows.map(({ values }) => mentionIn(values));
    const ofFallback = mentionIn({ companyName: fallbackCompany });

    // The fullest mention makes the company, so that barer ones find it.
    const ordered = [...mentions.values()].sort((a, b) => fullness(b) - fullness(a));
    const held = await findCandidates(context, 'companies', [
        ...ordered.map(({ marks }) => marks),
        { externalIds: [CATCH_ALL] },
    ]);
    const names = new Map(held.map(({ id, name }) => [id, name]));
    const finders = createFinders('companies', held.map(marksOf));
    const added = [];
    for (const mention of ordered) {
        const { marks, values } = mention;
        let id = finders.reduce((found, { find }) => found ?? find(marks), null)?.id;
        if (!id && (marks.name || marks.domain)) {
            const { industry, employees, region, owner } = values;
            const name = values.companyName ?? marks.domain;
            id = newIdFor('companies', marks, each => names.has(each));
            const made = { ...marks, id };
            finders.forEach(({ add }) => add(made));
            names.set(id, name);
            added.push({
                id,
                externalIds: mention === ofFallback ? [CATCH_ALL] : marks.externalIds,
                values: { name, domain: marks.domain, industry, employees, region, owner },
            });
        }
        mention.company = id ? { id, name: names.get(id) } : null;
    }
    return {
        companies: ofRows.map(({ company }) => company),
        fallbackId: ofFallback.company.id,
        catchAllIds: held
            .filter(({ externalIds }) => externalIds.includes(CATCH_ALL))
            .map(({ id }) => id),
        added,
    };
};

/** `contactIds` holds the id of the person that each deal's row names, if it names one. */
export const linkContacts = async (context, rows, marksWithin) => {
    const people = rows.flatMap(({ values, companyId, companyName }, position) => {
        const { contactName: name, contactEmail: email, owner } = values;
        return name || email
            ? [{ position, companyId, companyName, values: { name, email, owner } }]
            : [];
    });
    const marks = people.map(({ companyId, values: { name, email } }) =>
        marksWithin({ companyId, name: name ?? email, email }),
    );
    const held = await findCandidates(context, 'contacts', marks);
    const contactIds = new Array(rows.length);
    const added = [];
    identifyRows('contacts', marks, held.map(marksWithin)).forEach(({ id, isNew }, index) => {
        const { position, ...person } = people[index];
        contactIds[position] = id;
        if (isNew) {
            added.push({ ...person, id, externalIds: [] });
        }
    });
    return { contactIds, added };
};
