import { getDomain } from 'tldts';

/** The registrable domain of a typed or pasted address, or null when there is none. */
export const normalizeDomain = text =>
    typeof text === 'string'
        ? getDomain(text.trim().toLowerCase(), { allowPrivateDomains: true }) || null
        : null;
