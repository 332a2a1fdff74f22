import { textKey } from '../common/text.js';
import { regionKey, regionKeysOf } from './regions.js';

export const SCORE_POINTS = { industry: 40, employees: 30, region: 20, keyword: 10 };
export const MATCH_THRESHOLD = 50;

const isNumber = value => typeof value === 'number';

const outcome = (known, met) => {
    if (!known) {
        return 'unknown';
    }
    return met ? 'met' : 'missed';
};

/** A company's score for one ICP, with each of the four parts as met, missed or unknown. */
export const scoreCompany = (company, icp) => {
    const industry = textKey(company.industry);
    const regions = regionKeysOf(company.region);
    const words = ` ${textKey(company.name)} | ${textKey(company.description)} `;
    const parts = {
        industry: outcome(
            industry,
            icp.industries?.some(name => textKey(name) === industry),
        ),
        employees: outcome(
            isNumber(company.employees),
            (isNumber(icp.employeeMin) || isNumber(icp.employeeMax)) &&
                company.employees >= (icp.employeeMin ?? 0) &&
                company.employees <= (icp.employeeMax ?? Infinity),
        ),
        region: outcome(
            regions.length,
            icp.regions?.some(name => regions.includes(regionKey(name))),
        ),
        keyword: outcome(
            true,
            icp.keywords?.map(textKey).some(keyword => keyword && words.includes(` ${keyword} `)),
        ),
    };
    const score = Object.keys(parts)
        .filter(part => parts[part] === 'met')
        .reduce((sum, part) => sum + SCORE_POINTS[part], 0);
    return { score, parts };
};

/** The stored score fields of a company: the best ICP wins, and the first of equals. */
export const bestMatch = (company, icps) =>
    icps.reduce(
        (best, icp) => {
            const { score } = scoreCompany(company, icp);
            return score > best.matchScore ? { matchScore: score, matchedIcpId: icp.id } : best;
        },
        { matchScore: 0, matchedIcpId: null },
    );

/** The stored keys by which matching finds a company without a scan. */
export const matchKeys = company => ({
    industryKey: textKey(company.industry),
    regionKeys: regionKeysOf(company.region),
});
