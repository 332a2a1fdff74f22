import { createHmac } from 'node:crypto';

/** A hash that a copy of the database cannot reverse, even for six digits. */
export const keyedHash = ({ settings }, ...parts) =>
    createHmac('sha256', settings.required('ACCOUNT_CODE_SECRET'))
        .update(JSON.stringify(parts))
        .digest('hex');
