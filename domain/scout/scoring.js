import { wordsOf } from '../common/text.js';
import { UNSPACED_LETTER } from '../search/terms.js';
import { regionKeysOf, wantedRegionKeys } from './regions.js';

export const SCORE_POINTS = { industry: 40, employees: 30, region: 20, keyword: 10 };
export const MATCH_THRESHOLD = 50;

/** The fields of a company that the directory supplies and its owner may correct. */
export const COMPANY_FACTS = ['name', 'industry', 'employees', 'region', 'description'];
export const ICP_CRITERIA = ['industries', 'employeeMin', 'employeeMax', 'regions', 'keywords'];

// These scripts do not mark where a word ends, so each character counts as one.
const UNSPACED = new RegExp(UNSPACED_LETTER.source, `g${UNSPACED_LETTER.flags}`);

/** The words among which keywords are sought. "C++" and "C#" stay apart from "C". */
export const keywordWords = text =>
    wordsOf(
        String(text ?? '')
            .replace(/([a-z])\+\+/gi, '$1plusplus')
            .replace(/\b([a-z])#/gi, '$1sharp')
            .replace(UNSPACED, ' $& '),
    );

export const industryKey = industry =>
    wordsOf(industry)
        .filter(word => word !== 'and')
        .join('');

const numberOf = value => (/^\d/.test(value) && Number.isFinite(+value) ? Number(value) : null);

const distinct = (values, keysOf) => [...new Set((values ?? []).flatMap(keysOf).filter(Boolean))];

/** An ICP in the form that companies are compared with. `size` is null when it names no range. */
export const criteriaOf = icp => {
    const [min, max] = [icp.employeeMin, icp.employeeMax].map(numberOf);
    return {
        industries: distinct(icp.industries, industryKey),
        size: (min ?? max) === null ? null : { min: min ?? 0, max: max ?? Number.MAX_SAFE_INTEGER },
        regions: distinct(icp.regions, wantedRegionKeys),
        keywords: distinct(icp.keywords, keyword => keywordWords(keyword).join(' ')),
    };
};

const askedBy = criteria => ({
    industry: criteria.industries.length > 0,
    employees: criteria.size !== null,
    region: criteria.regions.length > 0,
    keyword: criteria.keywords.length > 0,
});

const pointsFor = earned =>
    Object.keys(SCORE_POINTS).reduce(
        (sum, part) => sum + (earned[part] ? SCORE_POINTS[part] : 0),
        0,
    );

const profileOf = company => ({
    industry: industryKey(company.industry),
    employees: numberOf(company.employees),
    regions: regionKeysOf(company.region),
    texts: [company.name, company.description].map(text => ` ${keywordWords(text).join(' ')} `),
});

const metBy = ({ industry, employees, regions, texts }, criteria) => ({
    industry: criteria.industries.includes(industry),
    employees:
        employees !== null && employees >= criteria.size?.min && employees <= criteria.size.max,
    region: criteria.regions.some(key => regions.includes(key)),
    keyword: criteria.keywords.some(words => texts.some(text => text.includes(` ${words} `))),
});

/**
 * A company's score for one ICP, with each of the four parts as met, missed or unknown. A part is
 * unknown when the ICP asks for a fact that the company lacks.
 */
export const scoreCompany = (company, icp) => {
    const criteria = criteriaOf(icp);
    const profile = profileOf(company);
    const asked = askedBy(criteria);
    const met = metBy(profile, criteria);
    const known = {
        industry: profile.industry,
        employees: profile.employees !== null,
        region: profile.regions.length,
        keyword: profile.texts[1].trim(),
    };
    const unmet = part => (asked[part] && !known[part] ? 'unknown' : 'missed');
    return {
        score: pointsFor(met),
        parts: Object.fromEntries(
            Object.keys(met).map(part => [part, met[part] ? 'met' : unmet(part)]),
        ),
    };
};

/** The highest score that any company could get for an ICP. */
export const icpCeiling = icp => pointsFor(askedBy(criteriaOf(icp)));

/** Gives a function from a company to its score fields: the best ICP wins, the first of equals. */
export const matcherFor = icps => {
    const all = icps.map(icp => ({ id: icp.id, criteria: criteriaOf(icp) }));
    return company => {
        const profile = profileOf(company);
        return all.reduce(
            (best, { id, criteria }) => {
                const score = pointsFor(metBy(profile, criteria));
                return score > best.matchScore ? { matchScore: score, matchedIcpId: id } : best;
            },
            { matchScore: 0, matchedIcpId: null },
        );
    };
};

export const bestMatch = (company, icps) => matcherFor(icps)(company);
