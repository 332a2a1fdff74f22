import { StyleSheet, View } from 'react-native';
import { formatCount } from '@tackline/domain';
import { AppText, Meter } from '../../components';

/** How far a job has come. `starting` is what it is doing until it knows its size. */
const JobProgress = ({ job, label, starting }) => {
    const { done, total } = job?.progress ?? {};
    return (
        <View style={styles.progress}>
            <Meter
                label={label}
                share={total ? Math.min(done / total, 1) : undefined}
                tone="purple"
            />
            <AppText kind="small" center aria-live="polite">
                {total
                    ? `${formatCount(Math.min(done, total))} of ${formatCount(total)} records`
                    : starting}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({ progress: { gap: 10, paddingVertical: 8 } });

export default JobProgress;
