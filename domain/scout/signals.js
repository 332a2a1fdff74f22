import { DAY_MS } from '../common/dates.js';

export const SIGNAL_KIND_LABELS = {
    news: 'News',
    hiring: 'Hiring',
    funding: 'Funding',
    tech: 'Tech',
};

/** For this long, a funding, hiring or tech signal suggests an opportunity. */
export const SUGGESTION_LIFE_MS = 90 * DAY_MS;

const anyOf = (...patterns) => new RegExp(patterns.map(({ source }) => source).join('|'), 'i');

const HEADLINES = {
    funding: anyOf(
        /\b(series [a-h]|(pre-)?seed (round|funding|financing)|ipo|goes public)\b/,
        /\b(funding|financing|investment) round\b|finanzierungsrunde|levée de fonds/,
        /\brais(es|ed|ing) (an? |over |nearly |another )?(\w{0,3}[$€£¥₹]|(usd|eur|gbp) ?\d|\d[\d.,]* ?(m|bn?|million|billion)\b)(?!.*\bcharit)/,
        /\b(rais|secur|clos|land|announc|receiv)\w* .{0,40}\b(funding|financing|investment from|capital from)\b/,
    ),
    hiring: anyOf(
        /\b(hiring|hires|recruiting|appoints|appointed|vacanc(y|ies)|job openings?)\b/,
        /\b(open (roles|positions)|join (our|the) team|(grows|expands) (its )?(\w+ )?team)\b/,
        /\b(adds?|adding|creates?|creating) .{0,20}\b(jobs|roles|positions)\b/,
        /\b(names|welcomes|joins|promotes) .{0,50}\b(chief|c[efimort]o|vp|president|head of|director)\b/,
    ),
    tech: anyOf(
        /\b(migrat|adopt|deploy|implement|roll(s|ed|ing)? out|switch|mov(es|ed|ing)|select|upgrad|moderni[sz]|integrat)\w* .{0,50}\b(cloud|erp|crm|sap|salesforce|aws|azure|kubernetes|software|platform|automation|ai|systems?|stack|database)\b/,
        /\b(tech stack|digital transformation|(cloud|erp|data) migration|open[- ]sources?|api|sdk)\b/,
    ),
};

/** A signal's kind, from its headline. What is not clearly one of the others is news. */
export const signalKindOf = headline =>
    Object.keys(HEADLINES).find(kind => HEADLINES[kind].test(headline)) ?? 'news';

/** An opportunity that Scout suggests and nobody has saved yet. */
export const isSuggestedDeal = deal => deal.stage === null;
