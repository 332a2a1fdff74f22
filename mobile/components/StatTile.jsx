import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Card from './Card';

const StatTile = ({ figure, caption, tone = 'blue', ...props }) => (
    <Card style={styles.tile} {...props}>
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
        flex: 1,
        alignSelf: 'stretch',
        justifyContent: 'center',
        gap: 2,
        borderRadius: 12,
        paddingHorizontal: 6,
        paddingVertical: 12,
    },
});

export default StatTile;
