import { formatCount, formatRegion } from '@tackline/domain';

const sizeText = ({ employeeMin: min, employeeMax: max }) => {
    if (max === null) {
        return min === null ? '' : `${formatCount(min)} or more employees`;
    }
    return `${min === null ? 'up to ' : `${formatCount(min)}–`}${formatCount(max)} employees`;
};

/** What an ICP asks of each part of the score, in words. Empty for a part that it leaves out. */
export const icpTexts = icp => ({
    industry: icp.industries.join(', '),
    employees: sizeText(icp),
    region: icp.regions.map(formatRegion).join(', '),
    keyword: icp.keywords.map(keyword => `“${keyword}”`).join(', '),
});
