import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint, usePalette } from '../src/theme';
import AppText from './AppText';
import Glyph from './Glyph';

const Pill = ({ text, icon, tone = 'blue' }) => (
    <View style={[styles.pill, { backgroundColor: tint(usePalette()[tone]) }]}>
        {icon && <Glyph name={icon} size={12} tone={tone} />}
        <AppText tone={tone} lines={1} style={styles.text}>
            {text}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        maxWidth: '100%',
        borderRadius: 10,
        paddingHorizontal: 8,
        paddingVertical: 3,
    },
    text: { flexShrink: 1, fontSize: 11, lineHeight: 15, fontWeight: '600' },
});

export default memo(Pill);
