import { SHAPES } from '../reader/shapes.js';
import { findCandidates } from './held.js';
import { identifyRows, marksOf } from './identity.js';
import { linkCompanies, linkContacts } from './links.js';

const NOUNS = { companies: 'company', contacts: 'person', opportunities: 'deal' };

const repeatProblem = (kind, row, first) => ({
    line: row.line,
    message: row.values.domain
        ? `It has the same website as line ${first.line}, so it is the same company.`
        : `It is the same ${NOUNS[kind]} as line ${first.line}.`,
    refused: true,
});

/** One company per domain: a row may not give its company a domain that another one has. */
const keepDomainsApart = (rows, held, problems) => {
    const holders = new Map(held.map(company => [company.domain, company]));
    for (const { id, line, values } of rows.filter(row => row.values.domain)) {
        const holder = holders.get(values.domain);
        if (holder && holder.id !== id) {
            const message = `The website ${values.domain} was left out, since ${holder.name} has it.`;
            problems.push({ line, message, refused: false });
            delete values.domain;
        }
    }
};

const unknownCompanyProblems = (rows, companies) =>
    rows
        .filter(({ values }, index) => values.companyExternalId && !companies[index])
        .map(({ line, values }) => ({
            line,
            message: `No company was imported with the ID ${values.companyExternalId}. Import the companies, then this file again.`,
            refused: false,
        }));

/**
 * Decides which record each row is, and writes nothing. Gives the `stages` to write in order, each
 * `{ collection, rows }`: first the records that the rows point to, then the rows themselves.
 */
export const planImport = async (context, { kind, rows }, choices) => {
    const links = kind === 'companies' ? null : await linkCompanies(context, rows, choices);
    const fallbackId = links?.fallbackId ?? null;
    const catchAlls = new Set([fallbackId, ...(links?.catchAllIds ?? [])]);
    const problems = links ? unknownCompanyProblems(rows, links.companies) : [];
    // Being without a company is no sign that two records are one.
    const marksWithin = record =>
        marksOf(catchAlls.has(record.companyId) ? { ...record, companyId: null } : record);

    // An id from another team's export is an old CRM's id like any other.
    const marks = rows.map(({ values }, index) =>
        marksWithin({
            ...SHAPES[kind].complete(values),
            unnamed: !values.name,
            externalIds: [values.externalId ?? values.id].filter(Boolean),
            companyId: links?.companies[index]?.id,
        }),
    );
    const held = await findCandidates(context, kind, marks);
    const identities = identifyRows(kind, marks, held.map(marksWithin));
    const planned = rows.map(({ line, values }, index) => ({
        line,
        values,
        id: identities[index].id,
        companyId: links?.companies[index]?.id,
        companyName: links?.companies[index]?.name,
        externalIds: marks[index].externalIds.filter(id => id !== identities[index].id),
    }));

    const kept = planned.filter((row, index) => {
        const first = planned[identities[index].repeats];
        if (first) {
            // A repeated company's deals must still find it, and an opt-out must still count.
            first.externalIds.push(...row.externalIds);
            first.values.optedOut ||= row.values.optedOut;
            problems.push(repeatProblem(kind, row, first));
        }
        return !first;
    });
    keepDomainsApart(kept, held, problems);

    // A deal from the team's own export has its people already.
    const withPeople = kept.filter(
        ({ id, values }) => kind === 'opportunities' && values.id !== id,
    );
    const people = await linkContacts(context, withPeople, marksWithin);
    withPeople.forEach((row, index) => {
        row.contactId = people.contactIds[index];
    });

    const needed = new Set([
        ...kept.map(row => row.companyId),
        ...[...planned.filter((row, index) => identities[index].isNew), ...people.added].map(
            row => row.companyId ?? fallbackId,
        ),
    ]);
    return {
        fallbackId,
        problems,
        stages: [
            {
                collection: 'companies',
                rows: links?.added.filter(({ id }) => needed.has(id)) ?? [],
            },
            { collection: 'contacts', rows: people.added },
            { collection: kind, rows: kept },
        ],
    };
};
