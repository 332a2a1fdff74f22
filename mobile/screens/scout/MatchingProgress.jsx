import { formatCount, isJobActive } from '@tackline/domain';
import { Meter, Notice } from '../../components';
import { useScoutActions } from '../../src/api/scout';
import { useTask } from '../../src/hooks/useTask';

/** How far a matching job is, or that it failed. Nothing once it is done. */
const MatchingProgress = ({ job }) => {
    const [retry, busy] = useTask(useScoutActions().rematch);
    if (job?.state === 'failed') {
        return (
            <Notice
                tone="error"
                text="Matching stopped early, so some scores may be out of date."
                action={{ title: 'Retry', busy, onPress: retry }}
            />
        );
    }
    if (!isJobActive(job)) {
        return null;
    }
    const { done, total } = job.progress ?? {};
    return (
        <Meter
            label="Finding matches"
            caption={
                total
                    ? `Scoring companies, best first: ${formatCount(done)} of ${formatCount(total)}`
                    : 'Looking for matches…'
            }
            share={total ? done / total : undefined}
        />
    );
};

export default MatchingProgress;
