import { TOUCH_SIZE, useStyles } from '../src/theme';
import Glyph from './Glyph';
import Tappable from './Tappable';

const IconButton = ({ icon, tone = 'text', size = 24, filled, ...props }) => {
    const styles = useStyles(stylesFor);
    return (
        <Tappable style={[styles.button, filled && styles.filled]} {...props}>
            <Glyph name={icon} size={size} tone={filled ? 'onFill' : tone} />
        </Tappable>
    );
};

const stylesFor = palette => ({
    button: {
        width: TOUCH_SIZE,
        height: TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
    filled: { borderRadius: TOUCH_SIZE / 2, backgroundColor: palette.purple },
});

export default IconButton;
