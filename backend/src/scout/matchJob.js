import { chunk, COMPANY_FACTS, MATCH_THRESHOLD, personasQuery, recordOf } from '@tackline/domain';
import { inCommits, recordBytes } from '../records/commits.js';
import { pagesOf } from '../records/pages.js';
import { candidateSpecs, topSpecs } from './candidates.js';
import { entryIdOf, findHeldCompanies } from './companies.js';
import { readDirectorySummary } from './directorySummary.js';
import { COMPANIES_PER_WRITE, readTargets, reconcileCompanies } from './reconcile.js';

const DEFAULT_CAP = 5000;
const FIRST_SCREEN = COMPANIES_PER_WRITE;
const FIRST_SCREEN_CANDIDATES = 200;
const SLICE_MS = 1500;

const ENTRY_FIELDS = [...COMPANY_FACTS, 'domain', 'people', 'signals', 'stamp'];
const HELD_FIELDS = [
    ...COMPANY_FACTS,
    'domain',
    'matchScore',
    'matchedIcpId',
    'directoryStamp',
    'ownerId',
];

/** Thrown in a run when a later one has started, which does all that is left. */
class Superseded extends Error {}

const stateRef = context => context.ref('matching', 'state');

/** What copying an entry adds to a commit. */
const entryBytes = ({ people, signals, ...company }) =>
    [
        ['companies', company],
        ['opportunities', company],
        ...people.map(person => ['contacts', person]),
        ...signals.map(signal => ['signals', signal]),
    ].reduce(
        (sum, [collection, record]) =>
            sum + recordBytes(collection, { ...record, companyName: company.name }),
        0,
    );

const groupsOf = changes =>
    inCommits(changes, ({ entry }) => (entry ? entryBytes(entry) : 0), COMPANIES_PER_WRITE);

const write = async ({ context, runId, targets }, changes) => {
    const personas = await context.list(personasQuery());
    await context.db.runTransaction(async transaction => {
        if ((await transaction.get(stateRef(context))).get('runId') !== runId) {
            throw new Superseded();
        }
        await reconcileCompanies(context, transaction, { ...targets, personas }, changes);
    });
};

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

/** Copies a screenful of top matches, so that Scout is of use before the rest has been read. */
const fillFirstScreen = async run => {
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
    const changes = entries
        .map((entry, index) => ({ id: held[index]?.id ?? entry.id, entry }))
        .filter(({ entry }, index) => !held[index] || !isCurrent(run, held[index], entry));
    for (const group of groupsOf(changes)) {
        await write(run, group);
    }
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

/** What has to be written, with the changes that show highest in Scout first. */
async function* planChanges({ context }, held, best, directoryIsNewer) {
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
        const entries = directoryIsNewer ? await context.findAll('directory', ids) : [];
        ids.forEach((id, index) => consider(id, entries[index]));
        yield null;
    }
    return [...changes.values()].sort((a, b) => b.rank - a.rank);
}

/** One run of matching. It yields its progress, or null while it is still reading. */
async function* runMatching(context, runId) {
    // The claim comes before the ICPs are read, so the run that claims last has the newest.
    await stateRef(context).set({ runId }, { merge: true });
    const [targets, state, { revision }] = await Promise.all([
        readTargets(context),
        stateRef(context).get(),
        readDirectorySummary(context),
    ]);
    const cap = Number(context.settings.optional('MATCH_CAP')) || DEFAULT_CAP;
    const run = { context, runId, targets, cap };

    await fillFirstScreen(run);
    const held = yield* readHeld(run);
    const { best, found } = yield* readCandidates(run, held);
    const changes = yield* planChanges(run, held, best, revision !== (state.get('revision') ?? 0));

    let done = 0;
    for (const group of groupsOf(changes)) {
        yield { done, total: changes.length };
        await write(run, group);
        done += group.length;
    }
    await stateRef(context).update({ revision });
    return { found, cap };
}

// A run lives as long as its runner's context. After a crash the next runner starts afresh and,
// since it writes only differences, does what was left.
const runs = new WeakMap();

/** Copies the directory's best matches into the team, and rescores what the team has. */
export const matchCompanies = async (context, job) => {
    if (!runs.has(context)) {
        runs.set(context, runMatching(context, job.leaseId));
    }
    const sliceEnd = context.now() + SLICE_MS;
    try {
        for (;;) {
            const { done, value } = await runs.get(context).next();
            if (done) {
                return { done, result: value };
            }
            if (context.now() >= sliceEnd) {
                return { progress: value };
            }
        }
    } catch (error) {
        runs.delete(context);
        if (error instanceof Superseded) {
            return { done: true };
        }
        throw error;
    }
};
