import { StyleSheet } from 'react-native';
import { useLayout } from '../src/hooks/useLayout';
import AppText from './AppText';
import Card from './Card';

const LEAST_WIDTH = 96;

/** A figure in a Row. In one that wraps, it keeps the width that its text size needs. */
const StatTile = ({ figure, caption, tone = 'blue', ...props }) => (
    <Card style={[styles.tile, { flexBasis: LEAST_WIDTH * useLayout().fontScale }]} {...props}>
        <AppText kind="figure" tone={tone} center lines={1} adjustsFontSizeToFit>
            {figure}
        </AppText>
        <AppText kind="small" center>
            {caption}
        </AppText>
    </Card>
);

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        flexShrink: 1,
        alignSelf: 'stretch',

        gap: 2,
        borderRadius: 12,
        paddingHorizontal: 6,
        paddingVertical: 12,
    },
});

export default StatTile;
