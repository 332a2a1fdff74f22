import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE } from '../src/theme';
import AppText from './AppText';
import Glyph from './Glyph';
import IconTile from './IconTile';
import Tappable from './Tappable';

/** One labelled fact in a Card. `blank` is what stands for a missing value. */
const FactRow = ({ icon, tone, label, value, blank = 'Unknown', trailing, onPress }) => {
    const Body = onPress ? Tappable : View;
    return (
        <Body style={styles.row} {...(onPress && { onPress })}>
            <IconTile icon={icon} tone={tone} size={36} />
            <View style={styles.texts}>
                <AppText kind="small" tone="muted">
                    {label}
                </AppText>
                <AppText tone={value ? 'text' : 'muted'}>{value || blank}</AppText>
            </View>
            {trailing ?? (onPress && <Glyph name="chevron-forward" size={18} tone="muted" />)}
        </Body>
    );
};

const styles = StyleSheet.create({
    row: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12 },
    texts: { flex: 1 },
});

export default memo(FactRow);
