import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { usePalette, useStyles } from '../src/theme';

/** A bar filled to `share`, from 0 to 1. Without a share it shows that work is going on. */
const Meter = ({ label, share, tone = 'blue' }) => {
    const styles = useStyles(stylesFor);
    return (
        <View style={styles.bar}>
            <ProgressBar
                aria-label={label}
                progress={share}
                indeterminate={share === undefined}
                color={usePalette()[tone]}
                style={styles.bar}
            />
        </View>
    );
};

const stylesFor = palette => ({
    bar: { height: 6, borderRadius: 3, backgroundColor: palette.border },
});

export default Meter;
