import { View } from 'react-native';
import { useLayout } from '../src/hooks/useLayout';
import { useStyles } from '../src/theme';
import AppText from './AppText';
import Glyph from './Glyph';
import Tappable from './Tappable';

// Four fit across the smallest phone. With larger text they stand in pairs.
const TILE_WIDTH = 64;

/** A row of shortcuts, each `{ label, icon, tone, onPress }`. Falsy entries are left out. */
const ActionTiles = ({ actions }) => {
    const styles = useStyles(stylesFor);
    const tile = [styles.tile, { flexBasis: useLayout().largeText ? '40%' : TILE_WIDTH }];
    return (
        <View style={styles.row}>
            {actions.filter(Boolean).map(({ label, icon, tone = 'purple', ...props }) => (
                <Tappable key={label} style={tile} {...props}>
                    <Glyph name={icon} size={22} tone={tone} />
                    <AppText kind="small" tone="text" bold center>
                        {label}
                    </AppText>
                </Tappable>
            ))}
        </View>
    );
};

const stylesFor = palette => ({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    tile: {
        flexGrow: 1,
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
