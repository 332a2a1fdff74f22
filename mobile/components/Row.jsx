import { StyleSheet, View } from 'react-native';

/** Lays its children side by side. */
const Row = ({ gap = 8, wrap, style, ...props }) => (
    <View style={[styles.row, wrap && styles.wrap, { gap }, style]} {...props} />
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    wrap: { flexWrap: 'wrap' },
});

export default Row;
