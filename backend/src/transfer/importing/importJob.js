import { chunk } from '@tackline/domain';
import { Refusal } from '../../core/Refusal.js';
import { inCommits, recordBytes } from '../../records/commits.js';
import { refreshCompanies } from '../../scout/reconcile.js';
import { BYTE_ORDER_MARK, CSV_TYPE, csvLines } from '../csv.js';
import { folderOf } from '../folders.js';
import { SHAPES } from '../reader/shapes.js';
import { planImport } from './plan.js';
import { obstacleIn, readUpload } from './preview.js';
import { writePart } from './writePart.js';

// The first slice reads the file once and stores its rows as steps. Each later slice writes one
// step, whose parts are a transaction each, and the last one writes the report.

const ROWS_PER_PART = 200;
const PARTS_PER_STEP = 5;
const PROBLEMS_SHOWN = 50;
const NO_COUNTS = { created: 0, updated: 0, unchanged: 0, refused: 0, companies: 0, contacts: 0 };

const filesOf = (context, job) => {
    const keyOf = name => folderOf(context, job.id) + name;
    return {
        keyOf,
        save: (name, value) => context.files.write(keyOf(name), JSON.stringify(value)),
        load: async name => JSON.parse(await context.files.read(keyOf(name))),
    };
};

const receiptIdOf = (job, step, part) => `${job.id}-${step}-${part}`;

const stepsOf = ({ collection, rows }) => {
    const bytesOf = ({ values, companyName }) =>
        recordBytes(collection, { ...SHAPES[collection].complete(values), companyName });
    return chunk(inCommits(rows, bytesOf, ROWS_PER_PART), PARTS_PER_STEP).map(parts => ({
        collection,
        parts,
    }));
};

const prepare = async (context, job) => {
    const { key, choices } = job.input;
    const file = await readUpload(context, key, choices);
    const obstacle = obstacleIn(file, choices);
    if (obstacle) {
        throw new Refusal('failed-precondition', obstacle);
    }
    const plan = await planImport(context, file, choices);
    const steps = plan.stages.flatMap(stepsOf);
    const problems = [...file.problems, ...plan.problems];

    const { save } = filesOf(context, job);
    await save('problems.json', problems);
    for (const group of chunk([...steps.entries()], 10)) {
        await Promise.all(group.map(([index, step]) => save(`steps/${index}.json`, step)));
    }
    const counts = { ...NO_COUNTS, refused: problems.filter(({ refused }) => refused).length };
    return {
        cursor: { step: 0, steps: steps.length, fallbackId: plan.fallbackId, counts },
        progress: { done: 0, total: plan.stages.reduce((sum, { rows }) => sum + rows.length, 0) },
    };
};

const writeStep = async (context, job) => {
    const { cursor, progress } = job;
    const { collection, parts } = await filesOf(context, job).load(`steps/${cursor.step}.json`);
    const outcomes = await Promise.allSettled(
        parts.map((rows, part) =>
            writePart(context, job, receiptIdOf(job, cursor.step, part), { collection, rows }),
        ),
    );
    const failure = outcomes.find(({ status }) => status === 'rejected');
    if (failure) {
        throw failure.reason;
    }
    const receipts = outcomes.map(({ value }) => value);
    await refreshCompanies(
        context,
        receipts.flatMap(receipt => receipt.staleCompanyIds),
        new Map(receipts.flatMap(receipt => Object.entries(receipt.entryIds))),
    );

    const counts = { ...cursor.counts };
    for (const [name, count] of receipts.flatMap(receipt => Object.entries(receipt.counts))) {
        counts[name] += count;
    }
    return {
        cursor: { ...cursor, step: cursor.step + 1, counts },
        progress: { ...progress, done: progress.done + parts.flat().length },
    };
};

const finish = async (context, job) => {
    const { keyOf, load } = filesOf(context, job);
    const receiptIds = Array.from({ length: job.cursor.steps * PARTS_PER_STEP }, (unused, index) =>
        receiptIdOf(job, Math.floor(index / PARTS_PER_STEP), index % PARTS_PER_STEP),
    );
    const receipts = await context.findAll('importReceipts', receiptIds);
    const problems = (await load('problems.json'))
        .concat(receipts.flatMap(receipt => receipt?.problems ?? []))
        .sort((a, b) => a.line - b.line);

    const fileKey = problems.length ? keyOf('problems.csv') : null;
    if (fileKey) {
        const lines = await csvLines([
            ['Line', 'Row', 'Problem'],
            ...problems.map(({ line, refused, message }) => [
                line,
                refused ? 'Refused' : 'Kept',
                message,
            ]),
        ]);
        await context.files.write(fileKey, BYTE_ORDER_MARK + lines, CSV_TYPE);
    }
    await context.files.removeAll(keyOf('steps/'));
    return {
        done: true,
        result: {
            ...job.cursor.counts,
            problemCount: problems.length,
            problems: problems.slice(0, PROBLEMS_SHOWN),
            fileKey,
        },
    };
};

export const importRecords = (context, job) => {
    if (!job.cursor) {
        return prepare(context, job);
    }
    return (job.cursor.step < job.cursor.steps ? writeStep : finish)(context, job);
};
