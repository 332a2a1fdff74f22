import { View } from 'react-native';
import { useStyles } from '../src/theme';
import AppText from './AppText';
import CheckMark from './CheckMark';
import Glyph from './Glyph';
import IconTile from './IconTile';
import Row from './Row';
import Tappable from './Tappable';

/** A row of a menu or of Settings, for a flush Card. With `selected` it is one of several choices. */
const OptionRow = ({ label, hint, value, icon, tone = 'blue', selected, opens, ...props }) => {
    const styles = useStyles(stylesFor);
    return (
        <Tappable
            role={selected === undefined ? 'button' : 'radio'}
            aria-checked={selected}
            label={[value ? `${label}: ${value}` : label, hint].filter(Boolean).join('. ')}
            style={styles.row}
            {...props}
        >
            {icon && <IconTile icon={icon} tone={tone} size={34} />}
            <View style={styles.texts}>
                <Row>
                    <AppText
                        tone={tone === 'error' && selected === undefined ? 'error' : 'text'}
                        grow
                        style={styles.label}
                    >
                        {label}
                    </AppText>
                    {Boolean(value) && (
                        <AppText tone="muted" lines={1} style={styles.value}>
                            {value}
                        </AppText>
                    )}
                </Row>
                {Boolean(hint) && <AppText kind="small">{hint}</AppText>}
            </View>
            {props.role === 'checkbox' ? (
                <CheckMark checked={selected} />
            ) : (
                selected && <Glyph name="checkmark" size={22} tone="blue" />
            )}
            {opens && <Glyph name="chevron-forward" size={18} tone="muted" />}
        </Tappable>
    );
};

const stylesFor = palette => ({
    // The card clips the first row's divider.
    row: {
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: 14,
        paddingVertical: 9,
        marginTop: -1,
        borderTopWidth: 1,
        borderColor: palette.border,
    },
    texts: { flex: 1 },
    label: { fontWeight: '600' },
    value: { maxWidth: '55%' },
});

export default OptionRow;
