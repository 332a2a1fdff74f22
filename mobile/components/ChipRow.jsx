import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '../src/theme';

/** Chips in one line that scrolls to the screen's edges. */
const ChipRow = props => (
    <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.row}
        contentContainerStyle={styles.content}
        {...props}
    />
);

const styles = StyleSheet.create({
    row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
    content: { gap: 8, paddingHorizontal: GUTTER },
});

export default ChipRow;
