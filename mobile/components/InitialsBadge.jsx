import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { wordsOf } from '@tackline/domain';
import { INITIALS_FILLS, INITIALS_INK } from '../src/theme/palettes';

const lettersOf = name =>
    wordsOf(name)
        .slice(0, 2)
        .map(word => Array.from(word)[0].toUpperCase())
        .join('');

const fillOf = name =>
    INITIALS_FILLS[
        Array.from(name).reduce((hash, letter) => (hash * 31 + letter.codePointAt(0)) % 9973, 0) %
            INITIALS_FILLS.length
    ];

const InitialsBadge = ({ name = '', size = 46 }) => (
    <View
        aria-hidden
        style={[styles.badge, { width: size, height: size, backgroundColor: fillOf(name) }]}
    >
        <Text allowFontScaling={false} style={[styles.letters, { fontSize: size * 0.36 }]}>
            {lettersOf(name)}
        </Text>
    </View>
);

const styles = StyleSheet.create({
    badge: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
    letters: { color: INITIALS_INK, fontWeight: '700' },
});

export default memo(InitialsBadge);
