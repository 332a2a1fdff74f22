import { useDeferredValue } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../src/hooks/useLayout';
import { GUTTER, readable, spread } from '../src/theme';

/**
 * The content of a record's page: its `hero`, the `summary` of the record itself, and as children
 * what belongs to it. Where two columns fit, the summary stands on the left. Otherwise a `long`
 * one fills the screen, and is painted before the children are drawn.
 */
const DetailBody = ({ hero, summary, long, children, ...props }) => {
    const wide = useLayout().columns > 1;
    const belowTheFold = long && !wide;
    // Kept up in two columns too, so that turning a tablet does not unmount the children.
    const later = useDeferredValue(long ? children : null, null);
    const column = [styles.column, wide && styles.half];
    return (
        <ScrollView keyboardShouldPersistTaps="handled" {...props}>
            {hero}
            <View style={[styles.content, wide ? styles.beside : readable]}>
                <View style={column}>{summary}</View>
                <View style={column}>{belowTheFold ? later : children}</View>
            </View>
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    content: { padding: GUTTER, gap: 20 },
    beside: { ...spread, flexDirection: 'row', alignItems: 'flex-start', gap: 24 },
    column: { gap: 20 },
    half: { flex: 1 },
});

export default DetailBody;
