import { View } from 'react-native';
import { TOUCH_SIZE, useStyles } from '../src/theme';
import AppText from './AppText';
import Tappable from './Tappable';

/** `options` maps each value to its label. */
const Segments = ({ options, value, onChange, style }) => {
    const styles = useStyles(stylesFor);
    return (
        <View role="tablist" style={[styles.track, style]}>
            {Object.entries(options).map(([key, label]) => (
                <Tappable
                    key={key}
                    role="tab"
                    aria-selected={key === value}
                    style={[styles.segment, key === value && styles.thumb]}
                    onPress={() => onChange(key)}
                >
                    <AppText
                        tone={key === value ? 'onFill' : 'secondary'}
                        lines={1}
                        maxFontSizeMultiplier={1.25}
                        style={styles.label}
                    >
                        {label}
                    </AppText>
                </Tappable>
            ))}
        </View>
    );
};

const stylesFor = palette => ({
    track: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        padding: 2,
        borderRadius: 12,
        borderWidth: 1,
        borderColor: palette.border,
        backgroundColor: palette.card,
    },
    segment: {
        flexGrow: 1,
        flexShrink: 1,
        minHeight: TOUCH_SIZE,
        paddingHorizontal: 8,
        borderRadius: 10,
        alignItems: 'center',
        justifyContent: 'center',
    },
    thumb: { backgroundColor: palette.blue },
    label: { fontSize: 14, fontWeight: '600' },
});

export default Segments;
