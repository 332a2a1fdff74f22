import { StyleSheet, View } from 'react-native';
import { GUTTER, readable } from '../src/theme';

/** Holds the segments, search box and chips that stay above a list. */
const Toolbar = ({ wide, children }) => (
    <View style={[styles.bar, !wide && readable]}>{children}</View>
);

const styles = StyleSheet.create({
    bar: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 2, gap: 6 },
});

export default Toolbar;
