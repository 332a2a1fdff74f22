import { StyleSheet, View } from 'react-native';
import { useLayout } from '../src/hooks/useLayout';
import { GUTTER, readable } from '../src/theme';

/** Holds the segments, search box and chips that stay above a list, as wide as it is. */
const Toolbar = ({ wide, grid, children }) => {
    const paired = useLayout().columns > 1 && grid;
    return <View style={[styles.bar, !wide && !paired && readable]}>{children}</View>;
};

const styles = StyleSheet.create({
    bar: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 2, gap: 6 },
});

export default Toolbar;
