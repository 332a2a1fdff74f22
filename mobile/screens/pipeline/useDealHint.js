import { formatNearDay, joinFacts } from '@tackline/domain';
import { useDealHealth } from '../../src/api/deals';
import { useSession } from '../../src/context/SessionContext';
import { HEALTH_LOOKS } from './stageLooks';

/** The one line that a card has room for: the worst risk, the next step, or why it was lost. */
export const useDealHint = deal => {
    const { today } = useSession();
    const [worst] = useDealHealth(deal);
    if (worst) {
        return { ...HEALTH_LOOKS[worst.kind], text: worst.reason };
    }
    if (deal.open) {
        const day = deal.nextStepDate && formatNearDay(deal.nextStepDate, today);
        return { icon: 'flag', tone: 'secondary', text: joinFacts(day, deal.nextStep) };
    }
    return {
        icon: 'chatbox',
        tone: 'secondary',
        text: deal.stage === 'closed_lost' ? deal.lostReason : '',
    };
};
