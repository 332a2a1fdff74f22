import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { countOf, spellOutDay, timeOf } from '@tackline/domain';
import { AppText, Glyph, Row, Tappable } from '../../components';
import { useSession } from '../../src/context/SessionContext';
import { useTick } from '../../src/hooks/useTick';
import { usePalette, useStyles } from '../../src/theme';

const partOfDay = timeZone => {
    const time = timeOf(Date.now(), timeZone);
    if (time < '12:00') {
        return 'morning';
    }
    return time < '18:00' ? 'afternoon' : 'evening';
};

const summaryOf = ({ replies, count, hasMore, status }) => {
    const steps = count - replies.length;
    const parts = [
        replies.length && `${countOf(replies.length, 'reply', 'replies')} waiting`,
        steps && `${countOf(steps, 'step')} due`,
    ].filter(Boolean);
    if (parts.length === 0) {
        return status === 'ready' ? 'Nothing is due today' : 'See what is due today';
    }
    return `${hasMore ? 'At least ' : ''}${parts.join(' and ')}`;
};

/** A boat's zigzag course to windward, and its mark. */
const Course = () => {
    const ink = usePalette().onFill;
    return (
        <Svg width={150} height={120} opacity={0.16}>
            <Polyline
                points="4,126 62,88 40,66 106,52 92,32 126,20"
                fill="none"
                stroke={ink}
                strokeWidth={5}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
            <Circle cx={128} cy={19} r={8} fill={ink} />
        </Svg>
    );
};

const GreetingCard = ({ waiting }) => {
    const styles = useStyles(stylesFor);
    const navigation = useNavigation();
    const { user, timeZone, today } = useSession();
    const [part, setPart] = useState(() => partOfDay(timeZone));
    useTick(() => setPart(partOfDay(timeZone)));
    return (
        <Tappable
            style={styles.card}
            onPress={() => navigation.navigate('Engage', { show: 'today' })}
        >
            <View aria-hidden style={styles.course}>
                <Course />
            </View>
            <AppText kind="label" tone="onFill">
                {spellOutDay(today)}
            </AppText>
            <AppText kind="figure" tone="onFill">
                Good {part}, {user.name.split(' ')[0]}
            </AppText>
            <Row gap={4}>
                <AppText tone="onFill" style={styles.summary}>
                    {summaryOf(waiting)}
                </AppText>
                <Glyph name="chevron-forward" size={16} tone="onFill" />
            </Row>
        </Tappable>
    );
};

const stylesFor = palette => ({
    card: {
        gap: 4,
        padding: 18,
        borderRadius: 14,
        backgroundColor: palette.purple,
        overflow: 'hidden',
    },
    course: { position: 'absolute', bottom: 0, right: 0 },
    summary: { flexShrink: 1 },
});

export default GreetingCard;
