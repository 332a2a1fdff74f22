import { Keyboard } from 'react-native';
import { useStyles } from '../src/theme';
import AppText from './AppText';
import FieldFrame, { fieldStylesFor } from './FieldFrame';
import Glyph from './Glyph';
import IconButton from './IconButton';
import Row from './Row';
import Tappable from './Tappable';

const GROW = { flex: 1 };

/** Looks like a field, and opens something to choose from. With `onClear` it can be emptied. */
const PickerField = ({
    label,
    text,
    placeholder = 'Choose',
    icon,
    disabled,
    onPress,
    onClear,
    ...frame
}) => {
    const styles = useStyles(fieldStylesFor);
    const open = () => {
        Keyboard.dismiss();
        onPress();
    };
    return (
        <FieldFrame label={label} {...frame}>
            <Row gap={0}>
                <Tappable
                    label={`${label}: ${text || placeholder}`}
                    disabled={disabled}
                    style={[styles.box, GROW, frame.error && styles.invalid]}
                    onPress={open}
                >
                    {icon && <Glyph name={icon} tone="muted" />}
                    <AppText tone={text ? 'text' : 'muted'} lines={1} grow>
                        {text || placeholder}
                    </AppText>
                    <Glyph name="chevron-down" size={18} tone="muted" />
                </Tappable>
                {onClear && Boolean(text) && (
                    <IconButton
                        icon="close"
                        tone="muted"
                        label={`Clear ${label}`}
                        onPress={onClear}
                    />
                )}
            </Row>
        </FieldFrame>
    );
};

export default PickerField;
