import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../src/hooks/useLayout';
import { GUTTER, readable, spread } from '../src/theme';

/**
 * The content of a record's page: its `hero`, the `summary` of the record itself, and as children
 * what belongs to it. Where two columns fit, the summary stands on the left.
 */
const DetailBody = ({ hero, summary, children, ...props }) => {
    const wide = useLayout().columns > 1;
    const column = [styles.column, wide && styles.half];
    return (
        <ScrollView keyboardShouldPersistTaps="handled" {...props}>
            {hero}
            <View style={[styles.content, wide ? styles.beside : readable]}>
                <View style={column}>{summary}</View>
                <View style={column}>{children}</View>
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
