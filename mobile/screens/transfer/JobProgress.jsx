import { StyleSheet, View } from 'react-native';
import { AppText, Meter } from '../../components';

/** How far a job has come. `starting` is what it is doing until it has got somewhere. */
const JobProgress = ({ job, label, starting }) => {
    const { done, total } = job?.progress ?? {};
    const share = done ? Math.min(done / total, 1) : undefined;
    return (
        <View style={styles.progress}>
            <Meter label={label} share={share} tone="purple" />
            <AppText kind="small" center>
                {share ? `${Math.floor(share * 100)}% done` : starting}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({ progress: { gap: 10, paddingVertical: 8 } });

export default JobProgress;
