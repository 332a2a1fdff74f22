import * as v from 'valibot';
import { HOUR_MS, placeKindOf, tagsField } from '@tackline/domain';
import { spendAllowance } from '../core/rateLimit.js';
import { countCandidates } from './candidates.js';
import { createTally, readDirectorySummary } from './directorySummary.js';

const OWN_SAMPLE = 200;
const MAX_CHOICES = 500;

// World regions always outnumber their countries, so each kind gets its own share of the list.
const SPACING = { country: 1, region: 2, state: 6 };

const mixRegions = names =>
    Object.entries(SPACING)
        .flatMap(([kind, spacing]) =>
            names
                .filter(name => placeKindOf(name) === kind)
                .map((name, index) => [(index + 1) * spacing, name]),
        )
        .sort(([a], [b]) => a - b)
        .map(([, name]) => name);

/** The industries and regions in the directory and the team's own lists, commonest first. */
export const getIcpChoices = {
    run: async context => {
        const own = context.collection('companies').where('source', '==', 'manual');
        const [summary, { docs }] = await Promise.all([
            readDirectorySummary(context),
            own.select('industry', 'region').limit(OWN_SAMPLE).get(),
        ]);
        const tally = createTally();
        docs.forEach(company => tally.count(company.data(), 1));
        const { industries, regions } = tally.addedTo(summary);
        const namesOf = counts => counts.slice(0, MAX_CHOICES).map(({ name }) => name);
        return {
            industries: namesOf(industries),
            regions: mixRegions(namesOf(regions)),
            directorySize: summary.companies,
        };
    },
};

const sizeField = v.nullable(v.pipe(v.number(), v.safeInteger(), v.minValue(0)));

export const estimateMatches = {
    input: v.object({
        industries: tagsField,
        employeeMin: sizeField,
        employeeMax: sizeField,
        regions: tagsField,
        keywords: tagsField,
    }),
    run: async (context, icp) => {
        await spendAllowance(context, `estimate:${context.uid}`, {
            limit: 1000,
            windowMs: HOUR_MS,
            message: 'Too many estimates. Try again in an hour.',
        });
        return { count: await countCandidates(context, icp) };
    },
};
