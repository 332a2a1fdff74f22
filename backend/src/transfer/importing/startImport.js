import * as v from 'valibot';
import {
    fileKeyField,
    HOUR_MS,
    importChoicesSchema,
    isJobActive,
    jobsOfTypeQuery,
    textField,
} from '@tackline/domain';
import { spendAllowance } from '../../core/rateLimit.js';
import { Refusal } from '../../core/Refusal.js';
import { requireOwnUpload } from '../../studio/uploads.js';
import { startJobWithFolder } from '../folders.js';

const ALLOWANCE = {
    limit: 60,
    windowMs: HOUR_MS,
    message: 'That is a lot of imports. Try again in an hour.',
};

export const startImport = {
    input: v.object({
        key: fileKeyField,
        fileName: textField(300),
        choices: v.required(importChoicesSchema, ['kind']),
    }),
    run: async (context, input) => {
        const assigns = Object.values(input.choices.owners ?? {}).some(uid => uid !== context.uid);
        if (assigns && context.user.role !== 'owner') {
            throw new Refusal(
                'permission-denied',
                'Only the team’s owner can give rows to teammates.',
            );
        }
        await requireOwnUpload(context, input.key);

        // One at a time, so that a file of deals finds the companies of the file before it.
        const [last] = await context.list(
            jobsOfTypeQuery({ ownerId: context.uid, type: 'import' }),
            1,
        );
        if (isJobActive(last)) {
            if (last.input.key === input.key && last.input.choices.kind === input.choices.kind) {
                return { id: last.id };
            }
            throw new Refusal(
                'failed-precondition',
                `${last.input.fileName} is still being imported. Start this one when it is done.`,
            );
        }
        await spendAllowance(context, `import:${context.uid}`, ALLOWANCE);
        return startJobWithFolder(context, 'import', input);
    },
};
