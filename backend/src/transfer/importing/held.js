import { chunk, MAX_IN_VALUES, recordOf } from '@tackline/domain';

const IDS_PER_READ = 300;
const PARALLEL_READS = 20;

const IDENTIFYING = {
    companies: ['domain', 'region', 'industry'],
    contacts: ['companyId', 'email', 'phone', 'title'],
    opportunities: ['companyId', 'amount', 'closeDate', 'stage'],
    companyAliases: [],
};

const operatorFor = field => (field === 'externalIds' ? 'array-contains-any' : 'in');

const distinct = values => [...new Set(values)].filter(value => typeof value === 'string');

/**
 * The identifying fields of the team's records that have one of the wanted values, given as
 * field → values, and possibly of others. It reads the whole collection when that is the smaller
 * job, so that its cost follows the file's size and never the team's.
 */
const findHeld = async (context, name, { id = [], ...byField }) => {
    const fieldMask = ['name', 'ownerId', 'createdAt', 'externalIds', ...IDENTIFYING[name]];
    const all = context.collection(name).select(...fieldMask);
    const docsOf = query => async () => (await query.get()).docs;
    const ids = distinct(id);
    const wanted = Object.entries(byField).map(([field, values]) => [field, distinct(values)]);
    const lookups = wanted.reduce((sum, [, values]) => sum + values.length, ids.length);
    if (!lookups) {
        return [];
    }

    const { count } = (
        await all
            .limit(lookups + 1)
            .count()
            .get()
    ).data();
    const reads =
        count <= lookups
            ? [docsOf(all)]
            : [
                  ...chunk(ids, IDS_PER_READ).map(
                      group => () =>
                          context.db.getAll(...group.map(each => context.ref(name, each)), {
                              fieldMask,
                          }),
                  ),
                  ...wanted.flatMap(([field, values]) =>
                      chunk(values, MAX_IN_VALUES).map(group =>
                          docsOf(all.where(field, operatorFor(field), group)),
                      ),
                  ),
              ];
    const held = new Map();
    for (const group of chunk(reads, PARALLEL_READS)) {
        const snapshots = (await Promise.all(group.map(read => read()))).flat();
        snapshots.filter(({ exists }) => exists).forEach(each => held.set(each.id, recordOf(each)));
    }
    // Of several that fit a row equally well, it takes the importer's own, then the newest.
    const isOwn = record => Number(record.ownerId === context.uid);
    return [...held.values()].sort((a, b) => isOwn(b) - isOwn(a) || b.createdAt - a.createdAt);
};

/**
 * The records that some rows could be. An import may not write on a teammate's company, so the old
 * CRM's ids for one are kept beside it, in `companyAliases`.
 */
export const findCandidates = async (context, kind, rows) => {
    const valuesOf = field => rows.flatMap(row => row[field]);
    const externalIds = valuesOf('externalIds');
    const aliases =
        kind === 'companies' ? await findHeld(context, 'companyAliases', { externalIds }) : [];
    const emails = rows.filter(row => row.unnamed && row.email).map(row => row.email);
    const held = await findHeld(context, kind, {
        id: [...valuesOf('id'), ...aliases.map(alias => alias.id)],
        externalIds,
        nameKey: [...valuesOf('nameKey'), ...valuesOf('emailNameKey')],
        domain: valuesOf('domain'),
        email: emails,
    });
    const aliasesOf = new Map(aliases.map(alias => [alias.id, alias.externalIds]));
    return held
        .filter(record => record.stage !== null)
        .map(record => ({
            ...record,
            externalIds: [...(record.externalIds ?? []), ...(aliasesOf.get(record.id) ?? [])],
        }));
};
