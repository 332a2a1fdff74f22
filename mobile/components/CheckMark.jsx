import { View } from 'react-native';
import { useStyles } from '../src/theme';
import Glyph from './Glyph';

/** The box of a row that can be ticked. The row itself is the checkbox. */
const CheckMark = ({ checked }) => {
    const styles = useStyles(stylesFor);
    return (
        <View style={[styles.box, checked && styles.checked]}>
            {checked && <Glyph name="checkmark" size={18} tone="onFill" />}
        </View>
    );
};

const stylesFor = palette => ({
    box: {
        width: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 7,
        borderWidth: 1.5,
        borderColor: palette.outline,
    },
    checked: { borderColor: palette.blue, backgroundColor: palette.blue },
});

export default CheckMark;
