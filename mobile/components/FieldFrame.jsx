import { View } from 'react-native';
import AppText from './AppText';
import { useStyles } from '../src/theme';

/** The label above a field, and its error or hint below. */
const FieldFrame = ({ label, error, hint, style, children }) => {
    const styles = useStyles(fieldStylesFor);
    return (
        <View style={[styles.frame, style]}>
            {Boolean(label) && (
                <AppText kind="small" bold aria-hidden>
                    {label}
                </AppText>
            )}
            {children}
            {error ? (
                <AppText kind="small" tone="error" role="alert">
                    {error}
                </AppText>
            ) : (
                Boolean(hint) && (
                    <AppText kind="small" tone="muted">
                        {hint}
                    </AppText>
                )
            )}
        </View>
    );
};

export const fieldStylesFor = palette => ({
    frame: { gap: 6 },
    box: {
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingHorizontal: 14,
        borderRadius: 14,
        borderWidth: 1,
        borderColor: palette.outline,
        backgroundColor: palette.input,
    },
    focused: { borderColor: palette.blue, boxShadow: `0 0 0 1px ${palette.blue}` },
    invalid: { borderColor: palette.error },
    input: {
        flex: 1,
        minWidth: 0,
        alignSelf: 'stretch',
        paddingVertical: 10,
        fontSize: 16,
        color: palette.text,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
    multiline: { paddingVertical: 14, lineHeight: 22, textAlignVertical: 'top' },
    trailing: { marginRight: -10 },
});

export default FieldFrame;
