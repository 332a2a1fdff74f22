import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../src/hooks/useLayout';
import { GUTTER, readable } from '../src/theme';

/**
 * A page's scrolling content at a readable width, or as wide as a `grid` list. `hero` spans the
 * full width above it.
 */
const ScrollBody = ({ hero, grid, gap = 20, style, children, ...props }) => {
    const paired = useLayout().columns > 1 && grid;
    return (
        <ScrollView keyboardShouldPersistTaps="handled" {...props}>
            {hero}
            <View style={[styles.content, !paired && readable, { gap }, style]}>{children}</View>
        </ScrollView>
    );
};

const styles = StyleSheet.create({ content: { padding: GUTTER } });

export default ScrollBody;
