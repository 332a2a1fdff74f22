import { StyleSheet, View } from 'react-native';
import { GUTTER, readable, useStyles } from '../src/theme';

/** What stays under a page's scrolling content, and above the keyboard. */
const PageFooter = ({ children }) => {
    const styles = useStyles(stylesFor);
    return children ? (
        <View style={styles.edge}>
            <View style={styles.content}>{children}</View>
        </View>
    ) : null;
};

const stylesFor = palette => ({
    edge: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: palette.border },
    content: { ...readable, gap: 8, paddingHorizontal: GUTTER, paddingVertical: 10 },
});

export default PageFooter;
