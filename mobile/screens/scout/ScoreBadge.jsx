import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components';
import { tint, usePalette } from '../../src/theme';
import { scoreLook } from './scoreLook';

const ScoreBadge = ({ score, large }) => {
    const { tone } = scoreLook(score);
    const colour = usePalette()[tone];
    return (
        <View
            accessible
            role="img"
            aria-label={`Score ${score}`}
            style={[styles.badge, large && styles.large, { backgroundColor: tint(colour) }]}
        >
            <AppText kind={large ? 'figure' : 'row'} tone={tone} maxFontSizeMultiplier={1.3}>
                {score}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    badge: {
        minWidth: 42,
        minHeight: 34,
        paddingHorizontal: 6,
        borderRadius: 10,
        alignItems: 'center',
        justifyContent: 'center',
    },
    large: { minWidth: 58, minHeight: 52, borderRadius: 14 },
});

export default memo(ScoreBadge);
