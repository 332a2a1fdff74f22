import { createHash } from 'node:crypto';
import { textKey } from '@tackline/domain';

/** The same id for the same parts, so that work done twice lands on one document. */
export const stableId = (...parts) =>
    createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 24);

/** One id per domain for the directory, matching, manual adds and imports; by name without one. */
export const companyIdFor = ({ domain, name }) => domain || stableId(textKey(name) || name);
