export const LINK_SCHEME = 'tackline://';

/** The first segment of the web platform's path for each type of record. The id is the second. */
export const LINK_SEGMENTS = {
    company: 'companies',
    opportunity: 'opportunities',
    contact: 'contacts',
    conversation: 'copilot',
    document: 'studio',
};

export const recordLink = (webDomain, type, id) =>
    `https://${webDomain}/${LINK_SEGMENTS[type]}/${encodeURIComponent(id)}`;
