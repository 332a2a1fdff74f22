import { StyleSheet, View } from 'react-native';
import { formatCount, isJobActive } from '@tackline/domain';
import { AppText, Meter, Notice } from '../../components';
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
                action={{ title: 'Try again', busy, onPress: retry }}
            />
        );
    }
    if (!isJobActive(job)) {
        return null;
    }
    const { done, total } = job.progress ?? {};
    return (
        <View style={styles.progress}>
            <AppText kind="small">
                {total
                    ? `Scoring companies, best first: ${formatCount(done)} of ${formatCount(total)}`
                    : 'Looking for matches…'}
            </AppText>
            <Meter label="Finding matches" share={total ? done / total : undefined} />
        </View>
    );
};

const styles = StyleSheet.create({ progress: { gap: 6, paddingBottom: 6 } });

export default MatchingProgress;
