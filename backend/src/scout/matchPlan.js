import { chunk, COMPANY_FACTS, MATCH_THRESHOLD, MAX_IN_VALUES, recordOf } from '@tackline/domain';
import { pagesOf } from '../records/pages.js';
import { candidateSpecs, topSpecs } from './candidates.js';
import { entryIdOf, findHeldCompanies } from './companies.js';

// Finds the companies that a `run`, `{ context, targets, cap }`, has to copy or rescore. Nothing here
// writes. The generators yield after each page that they read, so that the job can renew its lease.

const FIRST_SCREEN = MAX_IN_VALUES;
const FIRST_SCREEN_CANDIDATES = 200;

// Without people and signals, of which thousands of candidates would fill the memory.
const ENTRY_FIELDS = [...COMPANY_FACTS, 'domain', 'stamp'];
const HELD_FIELDS = [
    ...COMPANY_FACTS,
    'domain',
    'matchScore',
    'matchedIcpId',
    'directoryStamp',
    'ownerId',
];

/** The best `count` of the entries that match. Of equals, those that the team has come first. */
const bestOf = (entries, count, held) =>
    [...new Map(entries.map(entry => [entry.id, entry])).values()]
        .sort(
            (a, b) =>
                b.score - a.score || held.has(b.id) - held.has(a.id) || (a.id < b.id ? -1 : 1),
        )
        .slice(0, count);

const matchesIn = ({ targets }, snapshots) =>
    snapshots
        .map(recordOf)
        .map(entry => ({ ...entry, score: targets.match(entry).matchScore }))
        .filter(entry => entry.score >= MATCH_THRESHOLD);

const isCurrent = ({ targets }, company, entry) => {
    const { matchScore, matchedIcpId } = targets.match(company);
    return (
        company.matchScore === matchScore &&
        company.matchedIcpId === matchedIcpId &&
        (!entry || entry.stamp === company.directoryStamp)
    );
};

/** The changes for a screenful of top matches, so that Scout is of use before the rest has been read. */
export const planFirstScreen = async run => {
    const { context, targets, cap } = run;
    const answers = await Promise.all(
        targets.icps.flatMap(topSpecs).map(spec =>
            context
                .query(spec)
                .select(...ENTRY_FIELDS)
                .limit(FIRST_SCREEN_CANDIDATES)
                .get(),
        ),
    );
    const found = answers.flatMap(({ docs }) => matchesIn(run, docs));
    const entries = bestOf(found, Math.min(cap, FIRST_SCREEN), new Set());
    const held = await findHeldCompanies(context, entries);
    return entries
        .map((entry, index) => ({ id: held[index]?.id ?? entry.id, entry }))
        .filter(({ entry }, index) => !held[index] || !isCurrent(run, held[index], entry));
};

/** By entry id, the team's companies whose score shows somewhere: matches, owned and hidden ones. */
async function* readHeld(run) {
    const companies = run.context.collection('companies').select(...HELD_FIELDS);
    const held = new Map();
    for (const query of [
        companies.where('matchScore', '>=', MATCH_THRESHOLD),
        companies.where('ownerId', '>', ''),
        companies.where('status', '==', 'hidden'),
    ]) {
        for await (const page of pagesOf(query)) {
            for (const company of page.map(recordOf)) {
                held.set(company.id, {
                    id: company.id,
                    entryId: entryIdOf(company),
                    stamp: company.directoryStamp,
                    scored: isCurrent(run, company),
                    rank: Math.max(company.matchScore, run.targets.match(company).matchScore),
                });
            }
            yield null;
        }
    }
    return new Map(
        [...held.values()].map(each => [held.has(each.entryId) ? each.id : each.entryId, each]),
    );
}

async function* readCandidates(run, held) {
    const { context, targets, cap } = run;
    const found = new Set();
    let best = [];
    for (const spec of targets.icps.flatMap(candidateSpecs)) {
        for await (const page of pagesOf(context.query(spec).select(...ENTRY_FIELDS))) {
            const matches = matchesIn(run, page);
            matches.forEach(entry => found.add(entry.id));
            best = bestOf([...best, ...matches], cap, held);
            yield null;
        }
    }
    return { best, found: found.size };
}

const readEntries = async ({ db, ref }, ids) =>
    (await db.getAll(...ids.map(id => ref('directory', id)), { fieldMask: ENTRY_FIELDS })).map(
        recordOf,
    );

/** The `changes`, with those that show highest in Scout first, and how many matches were `found`. */
export async function* planChanges(run, directoryIsNewer) {
    const held = yield* readHeld(run);
    const { best, found } = yield* readCandidates(run, held);
    const changes = new Map();
    const consider = (id, entry) => {
        const company = held.get(id);
        const isNewer = entry && entry.stamp !== company?.stamp;
        if (!company?.scored || isNewer) {
            const rank = Math.max(company?.rank ?? 0, entry?.score ?? 0);
            changes.set(id, { id: company?.id ?? id, entry: isNewer ? entry : null, rank });
        }
    };
    best.forEach(entry => consider(entry.id, entry));
    const considered = new Set(best.map(({ id }) => id));
    const others = [...held.keys()].filter(id => !considered.has(id));
    for (const ids of chunk(others, 500)) {
        const entries = directoryIsNewer ? await readEntries(run.context, ids) : [];
        ids.forEach((id, index) => consider(id, entries[index]));
        yield null;
    }
    return { changes: [...changes.values()].sort((a, b) => b.rank - a.rank), found };
}
