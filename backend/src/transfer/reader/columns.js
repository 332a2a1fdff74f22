import { IMPORT_FIELDS, isClosedStage, normalizeDomain } from '@tackline/domain';
import { cellAt, isHonorific, isPlaceholder, readEmail, readFlag, readHeadcount } from './cells.js';
import { looksLikeDate } from './dates.js';
import { fieldsOfHeading, LOOSE } from './headings.js';
import { isDirectoryColumn, looksLikeSite } from './sites.js';
import { guessStage } from './stages.js';

const SAMPLE_ROWS = 300;
const MAX_FALLBACKS = 8;

/** Fields that take the first filled cell of several columns, such as work, then home email. */
const WITH_FALLBACKS = ['email', 'phone', 'domain', 'region', 'contactEmail', 'closedOn'];

const mostly = (texts, test) => texts.filter(test).length > texts.length / 2;

const isReadBy = read => text => !read(text).problem;

const isWords = text =>
    /\p{L}/u.test(text) &&
    text.length < 80 &&
    !/@|^https?:|^www\./i.test(text) &&
    !isCode(text) &&
    !/^\d{4}-\d\d-\d\d/.test(text);

const isCode = text => /^\S*\d\S*\d\S*\d\S*$/.test(text);

const isOwnSites = texts => texts.some(normalizeDomain) && !isDirectoryColumn(texts);

const holdsSingleWords = ({ texts }) => mostly(texts, text => /^[\p{L}'’-]+$/u.test(text));

const isFlags = texts => mostly(texts, isReadBy(readFlag));

/** What the values must look like under a heading that can mean several things. */
const MUST_HOLD = {
    domain: isOwnSites,
    companyDomain: isOwnSites,
    title: texts => !mostly(texts, isHonorific),
    outcome: texts =>
        texts.some(text => /^(open|deleted)$/i.test(text) || isClosedStage(guessStage(text))),
    won: isFlags,
    closed: isFlags,
};

/** What most values must look like under a heading that only hints at the field. */
const LOOKS = {
    name: isWords,
    industry: isWords,
    region: isWords,
    employees: isReadBy(readHeadcount),
    email: isReadBy(readEmail),
    phone: text => /\d{3}/.test(text) && !/^\d{4}-\d\d-\d\d/.test(text),
    amount: text => /^\D{0,4}\d[\d.,' ]*\D{0,4}$/.test(text),
    closeDate: looksLikeDate,
    stage: isWords,
};

/** Fields that values alone give away, in the order in which they are handed a column. */
const TELLTALES = {
    companies: { domain: looksLikeSite, name: isWords },
    contacts: {
        email: LOOKS.email,
        phone: text => /^\+?[\d ().-]{9,20}$/.test(text) && !looksLikeDate(text),
        name: isWords,
    },
    opportunities: { closeDate: text => /\D/.test(text) && looksLikeDate(text), name: isWords },
    signals: {},
};

/** Columns that look like a field's, but are about the record's upkeep or about someone else. */
const ABOUT_OTHERS = /creat|updat|modif|owner|assign|assistant|manager|\bby\b/i;

const NAMING_FIELDS = {
    companies: ['name'],
    contacts: ['name', 'firstName', 'lastName'],
    opportunities: ['name', 'companyName', 'product'],
    signals: ['title'],
};

export const hasNames = (kind, mapping) => NAMING_FIELDS[kind].some(field => mapping[field]);

const letterOf = index =>
    (index >= 26 ? letterOf(Math.floor(index / 26) - 1) : '') +
    String.fromCharCode(65 + (index % 26));

/** Each column's heading, and its filled cells in rows from all over the table. */
export const describeColumns = ({ headings, width, rows }) => {
    const stride = Math.ceil(rows.length / SAMPLE_ROWS);
    const sample = rows.filter((row, index) => index < 20 || index % stride === 0);
    return Array.from({ length: width }, (unused, index) => ({
        index,
        heading: headings?.[index] || `Column ${letterOf(index)}`,
        texts: sample.map(row => cellAt(row, index)).filter(text => text && !isPlaceholder(text)),
    }));
};

const mapByHeadings = (kind, columns) => {
    const free = new Set(
        columns.map(column => ({ ...column, ranks: fieldsOfHeading(kind, column.heading) })),
    );
    const mapping = {};
    const assign = (field, fits) => {
        const found = [...free]
            .filter(({ ranks, texts }) => fits(ranks[field], texts))
            .filter(({ texts }) => !texts.length || (MUST_HOLD[field]?.(texts) ?? true))
            .sort((a, b) => a.ranks[field] - b.ranks[field]);
        // Beside a "Job Title", even an empty one, "Title" is a form of address.
        const filled = found.find(({ texts }) => texts.length || field === 'title');
        const chosen = WITH_FALLBACKS.includes(field)
            ? found.slice(0, MAX_FALLBACKS)
            : [filled ?? found[0]];
        if (found.length && !mapping[field]) {
            mapping[field] = chosen.map(({ index }) => index);
            chosen.forEach(column => free.delete(column));
        }
    };
    const fields = Object.keys(IMPORT_FIELDS[kind]);
    fields.forEach(field => assign(field, rank => rank < LOOSE));
    fields.forEach(field =>
        assign(field, (rank, texts) => rank >= LOOSE && mostly(texts, LOOKS[field] ?? Boolean)),
    );
    return mapping;
};

/**
 * Field → the columns that fill it, best first. `guessed` says that the names were found by their
 * look alone, so that someone should check them.
 */
export const suggestMapping = (kind, columns) => {
    const mapping = mapByHeadings(kind, columns);
    const take = (field, fits) => {
        const used = Object.values(mapping).flat();
        const found = columns.find(column => !used.includes(column.index) && fits(column));
        if (found && !mapping[field]) {
            mapping[field] = [found.index];
        }
    };

    const fullest = Math.max(...columns.map(({ texts }) => texts.length));
    const guessed = !hasNames(kind, mapping);
    const telltales = Object.entries(TELLTALES[kind]).filter(
        ([field]) => guessed || field === 'email',
    );
    for (const [field, test] of telltales) {
        take(
            field,
            ({ heading, texts }) =>
                !ABOUT_OTHERS.test(heading) &&
                mostly(texts, test) &&
                (field !== 'name' || new Set(texts).size > fullest / 2) &&
                (field !== 'email' || new Set(texts).size > texts.length / 2) &&
                (MUST_HOLD[field]?.(texts) ?? true),
        );
    }
    if (guessed && kind === 'contacts' && mapping.name) {
        const [first, last] = columns.slice(mapping.name[0]);
        take('lastName', column => column === last && [first, last].every(holdsSingleWords));
    }
    // A record's page in a directory or on LinkedIn tells namesakes apart, as an id would.
    if (kind === 'companies' || kind === 'contacts') {
        take(
            'externalId',
            ({ heading, texts }) =>
                /url|link|profile|website/i.test(heading) &&
                !/photo|logo|image|avatar/i.test(heading) &&
                (kind === 'companies' ||
                    !/company|organi|account|facebook|twitter/i.test(heading)) &&
                isDirectoryColumn(texts),
        );
    }
    return { mapping, guessed };
};

/** How many of a kind's fields the headings name. */
export const fitOf = (kind, columns) => Object.keys(mapByHeadings(kind, columns)).length;

const listsSignals = columns => {
    const signal = mapByHeadings('signals', columns);
    const details = [signal.url, signal.kind, signal.publishedAt].filter(Boolean);
    return signal.title && (signal.companyName || signal.companyDomain) && details.length > 1;
};

/** What a table most likely lists. */
export const guessKind = columns => {
    const [deal, person] = ['opportunities', 'contacts'].map(kind => mapByHeadings(kind, columns));
    const headingOf = indexes => (indexes ? columns[indexes[0]].heading : '');
    const hasPeople = person.firstName || person.lastName;
    const dealSigns = [
        deal.amount && !/revenue|funding|raised|market/i.test(headingOf(deal.amount)),
        deal.stage && (deal.closeDate || mostly(columns[deal.stage[0]].texts, guessStage)),
        deal.closeDate || deal.lostReason,
    ].filter(Boolean).length;
    if (
        /deal|opp|potential/i.test(headingOf(deal.name ?? (!hasPeople && deal.externalId))) ||
        dealSigns >= (hasPeople ? 3 : 2)
    ) {
        return 'opportunities';
    }
    if (!hasPeople && !person.name && !person.email && listsSignals(columns)) {
        return 'signals';
    }
    // A list of companies may name a person to write to, but it gives firmographics and no job title.
    const hasFirmFacts =
        person.industry || person.employees || (person.companyDomain && !person.companyName);
    const hasJob = person.title && (person.email || person.companyName || !person.industry);
    const reachable = person.email || (person.phone && person.companyName);
    return hasPeople || (person.name && (hasJob || (reachable && !hasFirmFacts)))
        ? 'contacts'
        : 'companies';
};
