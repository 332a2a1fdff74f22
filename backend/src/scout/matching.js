import {
    bestMatch,
    CARRIES_COMPANY,
    directoryByIndustryQuery,
    directoryBySizeAndRegionQuery,
    icpsQuery,
    MATCH_THRESHOLD,
    recordOf,
    regionKey,
    textKey,
} from '@tackline/domain';
import { chunk } from '../core/chunk.js';
import { createContext } from '../core/context.js';
import { startJob } from '../jobs/runner.js';
import { copyFromDirectory } from './companies.js';

const COMPANIES_PER_WRITE = 25;
const COMPANIES_PER_SLICE = 500;

// A score of 50 needs the industry, or else both size and region.
const candidateSpecs = icp => [
    ...(icp.industries.length
        ? [directoryByIndustryQuery({ keys: icp.industries.map(textKey) })]
        : []),
    ...(icp.regions.some(regionKey) && (icp.employeeMin ?? icp.employeeMax) !== null
        ? [
              directoryBySizeAndRegionQuery({
                  keys: icp.regions.map(regionKey).filter(Boolean),
                  min: icp.employeeMin ?? 0,
                  max: icp.employeeMax ?? Number.MAX_SAFE_INTEGER,
              }),
          ]
        : []),
];

const hasMatch = (record, match) =>
    record.matchScore === match.matchScore && record.matchedIcpId === match.matchedIcpId;

// Each write reads the ICPs in its own transaction, so an older job never undoes a newer one.
const withIcps = (context, write) =>
    context.db.runTransaction(async transaction =>
        write(transaction, await context.list(icpsQuery(), null, transaction)),
    );

const rescore = (context, id) =>
    withIcps(context, async (transaction, icps) => {
        const company = await context.find('companies', id, transaction);
        const carriers = await Promise.all(
            CARRIES_COMPANY.map(name =>
                transaction.get(context.collection(name).where('companyId', '==', id)),
            ),
        );
        if (company) {
            const match = bestMatch(company, icps);
            transaction.update(
                context.ref('companies', id),
                context.serverPatch('companies', company, match),
            );
            for (const carrier of carriers.flatMap(({ docs }) => docs)) {
                transaction.update(
                    carrier.ref,
                    context.serverPatch(carrier.ref.parent.id, recordOf(carrier), match),
                );
            }
        }
    });

const addMatches = (context, entries) =>
    withIcps(context, async (transaction, icps) => {
        const held = await context.findAll(
            'companies',
            entries.map(({ id }) => id),
            transaction,
        );
        entries
            .filter((entry, index) => !held[index])
            .forEach(entry => copyFromDirectory(context, transaction, entry, icps));
    });

/** Copies the directory's matches into the team, best first, and rescores what the team has. */
export const matchCompanies = async context => {
    const icps = await context.list(icpsQuery());
    const found = await Promise.all(icps.flatMap(candidateSpecs).map(spec => context.list(spec)));
    const held = (await context.collection('companies').get()).docs.map(recordOf);

    const candidates = new Map(found.flat().map(entry => [entry.id, entry]));
    held.forEach(company => candidates.delete(company.id));
    const matches = [...candidates.values()]
        .map(entry => ({ entry, score: bestMatch(entry, icps).matchScore }))
        .filter(({ score }) => score >= MATCH_THRESHOLD)
        .sort((a, b) => b.score - a.score)
        .map(({ entry }) => entry);

    for (const group of chunk(matches.slice(0, COMPANIES_PER_SLICE), COMPANIES_PER_WRITE)) {
        await addMatches(context, group);
    }
    for (const company of held.filter(each => !hasMatch(each, bestMatch(each, icps)))) {
        await rescore(context, company.id);
    }
    return { done: matches.length <= COMPANIES_PER_SLICE };
};

export const matchOnIcpChange = {
    on: 'written',
    document: 'teams/{teamId}/icps/{icpId}',
    run: (services, { params, data }) => {
        const uid = (data.after.data() ?? data.before.data()).ownerId;
        return startJob(createContext(services, { teamId: params.teamId, uid }), 'match');
    },
};
