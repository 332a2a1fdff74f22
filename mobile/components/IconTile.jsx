import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint, usePalette } from '../src/theme';
import Glyph from './Glyph';

const IconTile = ({ icon, tone = 'blue', size = 46, round }) => {
    const shape = { width: size, height: size, borderRadius: size / (round ? 2 : 3.6) };
    return (
        <View style={[styles.tile, shape, { backgroundColor: tint(usePalette()[tone]) }]}>
            <Glyph name={icon} size={Math.round(size / 2)} tone={tone} />
        </View>
    );
};

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });

export default memo(IconTile);
