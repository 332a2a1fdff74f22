import { View } from 'react-native';
import { TOUCH_SIZE, useStyles } from '../src/theme';
import AppText from './AppText';
import Glyph from './Glyph';
import Tappable from './Tappable';

/** A small choice. With `selected` it is a toggle; without, a button. */
const Chip = ({ text, icon, trailingIcon, selected, grow, ...props }) => {
    const styles = useStyles(stylesFor);
    const tone = selected ? 'onFill' : 'text';
    return (
        <Tappable
            role={selected === undefined ? 'button' : 'checkbox'}
            aria-checked={selected}
            style={[styles.target, grow && styles.grow]}
            {...props}
        >
            <View style={[styles.chip, selected && styles.selected]}>
                {icon && <Glyph name={icon} size={15} tone={tone} />}
                <AppText kind="small" tone={tone} lines={1} style={styles.text}>
                    {text}
                </AppText>
                {trailingIcon && <Glyph name={trailingIcon} size={15} tone={tone} />}
            </View>
        </Tappable>
    );
};

const stylesFor = palette => ({
    target: {
        minHeight: TOUCH_SIZE,
        maxWidth: '100%',
        paddingVertical: 4,
        justifyContent: 'center',
    },
    grow: { flexGrow: 1 },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: 14,
        paddingVertical: 8,
        borderRadius: 20,
        borderWidth: 1,
        borderColor: palette.border,
        backgroundColor: palette.card,
    },
    selected: { borderColor: palette.blue, backgroundColor: palette.blue },
    text: { flexShrink: 1, fontWeight: '600' },
});

export default Chip;
