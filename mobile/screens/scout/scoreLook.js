import { MATCH_THRESHOLD } from '@tackline/domain';

const STRONG_SCORE = 80;

export const scoreLook = score => {
    if (score >= STRONG_SCORE) {
        return { tone: 'success', verdict: 'Strong match' };
    }
    return score >= MATCH_THRESHOLD
        ? { tone: 'blue', verdict: 'Match' }
        : { tone: 'secondary', verdict: 'Not a match' };
};
