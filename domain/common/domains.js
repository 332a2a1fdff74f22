import { parse } from 'tldts';

// RFC 6761's names are in no registry's list.
const RESERVED_ENDINGS = ['example', 'test'];

// What comes along from a document or a chat: invisible marks, brackets, a scheme however typed.
const SURROUNDINGS =
    /[\u00ad\u200b-\u200f\u202a-\u202e\u2060]|^[\s<(["'“‘*.]*(https?[:/\\]+)*|[\s>)\]"'”’,;.]{1,9}$/g;

/** The registrable domain of a typed or pasted address, or null when there is none. */
export const normalizeDomain = text => {
    const address = String(text ?? '')
        .normalize('NFKC')
        .toLowerCase()
        .replace(/。/g, '.')
        .replace(SURROUNDINGS, '');
    // Each tenant of a host such as github.io is a company, and so is the host.
    const { domain, publicSuffix, isIcann } = parse(address);
    const tenant = parse(address.replace(/^www\./, ''), { allowPrivateDomains: true });
    return isIcann || RESERVED_ENDINGS.includes(publicSuffix) ? tenant.domain || domain : null;
};
