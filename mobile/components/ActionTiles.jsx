import { View } from 'react-native';
import { useLayout } from '../src/hooks/useLayout';
import { useStyles } from '../src/theme';
import AppText from './AppText';
import Glyph from './Glyph';
import Tappable from './Tappable';

/** A row of shortcuts, each `{ label, icon, tone, onPress }`. Falsy entries are left out. */
const ActionTiles = ({ actions }) => {
    const styles = useStyles(stylesFor);
    const shown = actions.filter(Boolean);
    const inPairs = useLayout().largeText || shown.length <= 2;
    return (
        <View style={styles.row}>
            {shown.map(({ label, icon, tone = 'purple', ...props }) => (
                <Tappable key={label} style={[styles.tile, inPairs && styles.broad]} {...props}>
                    <Glyph name={icon} size={22} tone={tone} />
                    <AppText kind="small" tone="text" bold center style={styles.label}>
                        {label}
                    </AppText>
                </Tappable>
            ))}
        </View>
    );
};

const stylesFor = palette => ({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    label: { flexShrink: 1 },
    broad: { flexBasis: '40%', flexDirection: 'row', justifyContent: 'center', gap: 8 },
    tile: {
        flexGrow: 1,
        flexBasis: 64,
        alignItems: 'center',
        gap: 4,
        paddingVertical: 12,
        paddingHorizontal: 4,
        borderRadius: 12,
        borderWidth: 1,
        borderColor: palette.border,
        backgroundColor: palette.card,
    },
});

export default ActionTiles;
