import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, readable } from '../src/theme';

/** A page's scrolling content at a readable width. `hero` spans the full width above it. */
const ScrollBody = ({ hero, gap = 20, style, children, ...props }) => (
    <ScrollView keyboardShouldPersistTaps="handled" {...props}>
        {hero}
        <View style={[styles.content, { gap }, style]}>{children}</View>
    </ScrollView>
);

const styles = StyleSheet.create({ content: { ...readable, padding: GUTTER } });

export default ScrollBody;
