import * as v from 'valibot';
import { dayOf, EXPORT_KIND_LABELS, HOUR_MS, recordOf } from '@tackline/domain';
import { spendAllowance } from '../../core/rateLimit.js';
import { Refusal } from '../../core/Refusal.js';
import { afterId } from '../../records/pages.js';
import { BYTE_ORDER_MARK, CSV_TYPE, csvLines } from '../csv.js';
import { folderOf, startJobWithFolder } from '../folders.js';
import { cellsOf, headingsOf, relationsOf } from './columns.js';

const PAGE_SIZE = 1000;
const ALLOWANCE = {
    limit: 60,
    windowMs: HOUR_MS,
    message: 'That is a lot of exports. Try again in an hour.',
};

export const startExport = {
    input: v.object({
        kind: v.picklist(Object.keys(EXPORT_KIND_LABELS)),
        scope: v.optional(v.picklist(['mine', 'team']), 'mine'),
        separator: v.optional(v.picklist([',', ';']), ','),
    }),
    run: async (context, input) => {
        if (input.scope === 'team' && context.user.role !== 'owner') {
            throw new Refusal(
                'permission-denied',
                'Only the team’s owner can export everyone’s records.',
            );
        }
        await spendAllowance(context, `export:${context.uid}`, ALLOWANCE);
        return startJobWithFolder(context, 'export', input);
    },
};

const pageKey = (context, job, page) => `${folderOf(context, job.id)}pages/${page}.csv`;

/** Reads each record that some records point to once, and gives `find(collection, id)`. */
const fetchRelated = async (context, records) => {
    const paths = new Map(records.flatMap(relationsOf).map(pair => [pair.join('/'), pair]));
    const refs = [...paths.values()].map(pair => context.ref(...pair));
    const found = refs.length ? await context.db.getAll(...refs) : [];
    const related = new Map([...paths.keys()].map((path, index) => [path, recordOf(found[index])]));
    return (collection, id) => related.get(`${collection}/${id}`);
};

const writePage = async (context, job) => {
    const { kind, scope, separator } = job.input;
    const { after, pages = 0, count = 0 } = job.cursor ?? {};
    const all = context.collection(kind);
    const wanted = scope === 'team' ? all : all.where('ownerId', '==', context.uid);
    const { done, total } = job.progress ?? {
        done: 0,
        total: (await wanted.count().get()).data().count,
    };
    const { docs } = await afterId(wanted, after).limit(PAGE_SIZE).get();

    // Matches and suggestions that nobody has saved are not the team's own records.
    const records = docs.map(recordOf).filter(record => record.ownerId);
    const find = await fetchRelated(context, records);
    const rows = cellsOf(kind, records, { find, separator, timeZone: context.user.timeZone });
    await context.files.write(pageKey(context, job, pages), await csvLines(rows, separator));
    return {
        cursor: {
            after: docs.length === PAGE_SIZE ? docs.at(-1).id : null,
            pages: pages + 1,
            count: count + records.length,
        },
        progress: { done: done + docs.length, total },
    };
};

const joinPages = async (context, job) => {
    const { kind, separator } = job.input;
    const fileKey = `${folderOf(context, job.id)}export.csv`;
    // A run that was cut off after this write may have removed some of the pages.
    if ((await context.files.sizeOf(fileKey)) === null) {
        const parts = [
            Buffer.from(BYTE_ORDER_MARK + (await csvLines([headingsOf(kind)], separator))),
        ];
        for (let page = 0; page < job.cursor.pages; page += 1) {
            parts.push(await context.files.read(pageKey(context, job, page)));
        }
        await context.files.write(fileKey, Buffer.concat(parts), CSV_TYPE);
    }
    await context.files.removeAll(`${folderOf(context, job.id)}pages/`);
    const day = dayOf(job.createdAt, context.user.timeZone);
    const fileName = `tackline-${EXPORT_KIND_LABELS[kind].toLowerCase()}-${day}.csv`;
    return { done: true, result: { count: job.cursor.count, fileKey, fileName } };
};

/** Each slice stores one page of records as CSV, and the last joins the pages into the file. */
export const exportRecords = (context, job) =>
    (job.cursor && !job.cursor.after ? joinPages : writePage)(context, job);
