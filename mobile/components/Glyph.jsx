import { memo } from 'react';
import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { usePalette } from '../src/theme';

/** An outline Ionicon, named without its "-outline". Screen readers skip it. */
const Glyph = ({ name, size = 20, tone = 'secondary' }) => (
    <Ionicons name={`${name}-outline`} size={size} color={usePalette()[tone]} aria-hidden />
);

export default memo(Glyph);
