import * as v from 'valibot';
import {
    clipText,
    fileKeyField,
    HOUR_MS,
    IMPORT_KIND_LABELS,
    importChoicesSchema,
    MAX_IMPORT_LABELS,
    membersQuery,
} from '@tackline/domain';
import { spendAllowance } from '../../core/rateLimit.js';
import { readOwnUpload } from '../../studio/uploads.js';
import { readFile } from '../reader/readFile.js';
import { SHAPES } from '../reader/shapes.js';
import { labelKey } from '../reader/stages.js';
import { linkCompanies } from './links.js';

const RECORDS_SHOWN = 3;
const PROBLEMS_SHOWN = 5;
const EXAMPLES_SHOWN = 3;
const LINKS_CHECKED = 60;
const ALLOWANCE = {
    limit: 300,
    windowMs: HOUR_MS,
    message: 'That is a lot of previews. Try again in an hour.',
};

const MUST_BE_ANSWERED = {
    encoding: 'Choose the spelling that is right for this file.',
    dateOrder: 'Choose whether the day or the month comes first in this file’s dates.',
};

export const readUpload = async (context, key, choices) => {
    const bytes = await readOwnUpload(context, key);
    const { currency } = await context.find('teams', context.teamId);
    return readFile(bytes, { ...choices, currency, kinds: Object.keys(IMPORT_KIND_LABELS) });
};

/** What the seller must settle before a file can be imported, or null. */
export const obstacleIn = ({ rowCount, rows, questions }, choices) => {
    if (!rows.length) {
        return rowCount
            ? 'No row can be imported. Check the problems and the columns.'
            : 'This file has column names but no rows.';
    }
    const open = questions.find(({ about }) => MUST_BE_ANSWERED[about] && !choices[about]);
    return MUST_BE_ANSWERED[open?.about] ?? null;
};

const commonest = labels =>
    labels.length > MAX_IMPORT_LABELS
        ? labels.toSorted((a, b) => b.count - a.count).slice(0, MAX_IMPORT_LABELS)
        : labels;

/** The owners that the file names, each with the one teammate who has that name or address. */
const withTeammates = async (context, owners) => {
    if (context.user.role !== 'owner' || !owners.length) {
        return { owners: [], members: [] };
    }
    const members = await context.list(membersQuery());
    return {
        members: members.map(({ id, name }) => ({ id, name })),
        owners: commonest(owners).map(owner => {
            const fits = members.filter(({ name, email }) =>
                [name, email].map(labelKey).includes(owner.key),
            );
            return { ...owner, uid: fits.length === 1 ? fits[0].id : context.uid };
        }),
    };
};

/** The first records as they would be stored, and how the rows without a company's name fare. */
const sampleOf = async (context, { kind, rows }, choices) => {
    const team = await context.find('teams', context.teamId);
    const first = rows.slice(0, RECORDS_SHOWN);
    const records = first.map(({ line, values }) => ({
        ...SHAPES[kind].complete(values, team),
        line,
    }));
    if (kind === 'companies') {
        return { records, withoutCompany: 0, hasUnknownCompanies: false };
    }
    const unnamed = rows.filter(({ values }) => !values.companyName && !values.companyDomain);
    const byId = unnamed.filter(({ values }) => values.companyExternalId ?? values.companyId);
    const { companies } = await linkCompanies(
        context,
        [...first, ...byId.slice(0, LINKS_CHECKED)],
        choices,
    );
    return {
        records: records.map((record, index) => ({
            ...record,
            companyName: companies[index]?.name ?? '',
        })),
        withoutCompany: unnamed.length - byId.length,
        hasUnknownCompanies: companies.slice(first.length).includes(null),
    };
};

export const previewImport = {
    input: v.object({ key: fileKeyField, choices: v.optional(importChoicesSchema, {}) }),
    run: async (context, { key, choices }) => {
        await spendAllowance(context, `preview:${context.uid}`, ALLOWANCE);
        const file = await readUpload(context, key, choices);
        const { kind, sheet, sheets, headerLine, rowCount, mapping, questions, problems } = file;
        return {
            kind,
            sheet,
            sheets,
            headerLine,
            rowCount,
            mapping,
            questions,
            readyCount: file.rows.length,
            obstacle: obstacleIn(file, choices),
            columns: file.columns.map(({ heading, texts }) => ({
                heading: clipText(heading, 60),
                examples: [...new Set(texts)]
                    .slice(0, EXAMPLES_SHOWN)
                    .map(text => clipText(text, 40)),
            })),
            stages: commonest(file.stages),
            problemCount: problems.length,
            problems: problems.slice(0, PROBLEMS_SHOWN),
            ...(await sampleOf(context, file, choices)),
            ...(await withTeammates(context, file.owners)),
        };
    },
};
