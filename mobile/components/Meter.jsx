import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { usePalette, useStyles } from '../src/theme';
import AppText from './AppText';

/**
 * A bar filled to `share`, from 0 to 1, under an optional `caption`. Without a share it shows that
 * work is going on.
 */
const Meter = ({ label, caption, share, tone = 'blue' }) => {
    const styles = useStyles(stylesFor);
    return (
        <View style={styles.meter}>
            {Boolean(caption) && (
                <AppText kind="small" aria-live="polite">
                    {caption}
                </AppText>
            )}
            <View style={styles.bar}>
                <ProgressBar
                    aria-label={label}
                    progress={Math.min(share ?? 0, 1)}
                    indeterminate={share === undefined}
                    color={usePalette()[tone]}
                    style={styles.bar}
                />
            </View>
        </View>
    );
};

const stylesFor = palette => ({
    meter: { gap: 6 },
    bar: { height: 6, borderRadius: 3, backgroundColor: palette.border },
});

export default Meter;
