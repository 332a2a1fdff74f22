import { View } from 'react-native';
import { usePalette, useStyles } from '../src/theme';
import Tappable from './Tappable';

/** A bordered surface. `stripe` is the tone of a row that needs attention; `flush` drops the padding. */
const Card = ({ stripe, flush, style, children, ...props }) => {
    const styles = useStyles(stylesFor);
    const colour = usePalette()[stripe];
    const Surface = props.onPress ? Tappable : View;
    return (
        <Surface style={[styles.card, flush && styles.flush, style]} {...props}>
            {colour && (
                <View
                    style={[styles.stripe, { borderColor: colour, backgroundColor: `${colour}08` }]}
                />
            )}
            {children}
        </Surface>
    );
};

const stylesFor = palette => ({
    card: {
        padding: 14,
        gap: 8,
        borderRadius: 14,
        borderWidth: 1,
        borderColor: palette.border,
        backgroundColor: palette.card,
        overflow: 'hidden',
    },
    flush: { padding: 0, gap: 0, borderRadius: 16 },
    stripe: {
        position: 'absolute',
        top: 0,
        right: 0,
        bottom: 0,
        left: 0,
        borderLeftWidth: 3,
        pointerEvents: 'none',
    },
});

export default Card;
