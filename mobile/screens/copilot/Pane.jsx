import { View } from 'react-native';
import { AppText, IconButton, Row } from '../../components';
import { GUTTER, readable, useStyles } from '../../src/theme';

/** One half of a tablet's Copilot tab. It takes a Page's title, actions and footer. */
const Pane = ({ title, actions = [], footer, onBack, children }) => {
    const styles = useStyles(stylesFor);
    return (
        <View style={styles.pane}>
            <Row gap={0} style={[styles.header, !onBack && styles.indented]}>
                {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
                <AppText kind="row" role="heading" aria-level={2} lines={1} grow>
                    {title}
                </AppText>
                {actions.map(action => (
                    <IconButton key={action.label} {...action} />
                ))}
            </Row>
            {children}
            {footer && <View style={styles.footer}>{footer}</View>}
        </View>
    );
};

const stylesFor = palette => ({
    pane: { flex: 1 },
    header: {
        minHeight: 50,
        paddingHorizontal: 6,
        borderBottomWidth: 1,
        borderColor: palette.border,
        backgroundColor: palette.card,
    },
    indented: { paddingLeft: GUTTER },
    footer: { ...readable, gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12 },
});

export default Pane;
