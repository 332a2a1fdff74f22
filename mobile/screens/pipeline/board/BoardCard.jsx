import { memo } from 'react';
import { Text, View } from 'react-native';
import { formatMoney, formatNearDay } from '@tackline/domain';
import { Glyph, Tappable, WaitingPill } from '../../../components';
import { useSession } from '../../../src/context/SessionContext';
import { TOUCH_SIZE, usePalette, useStyles } from '../../../src/theme';
import OwnerBadge from '../OwnerBadge';
import { useDealHint } from '../useDealHint';
import { CARD_GAP } from './geometry';

const HOLD_MS = 280;

/** A deal on the board, in as few views as will do. Without `events` it is the one being carried. */
const BoardCard = ({ deal, height, faded, events }) => {
    const styles = useStyles(stylesFor);
    const palette = usePalette();
    const { uid, today } = useSession();
    const hint = useDealHint(deal);
    const own = deal.ownerId === uid;
    const movable = own && events;
    const Body = events ? Tappable : View;

    return (
        <View
            style={[
                styles.card,
                events && styles.listed,
                faded && styles.faded,
                hint.stripe && [styles.striped, { borderLeftColor: palette[hint.stripe] }],
                { height },
            ]}
        >
            <Body
                style={styles.body}
                {...(events && { onPress: () => events.open(deal) })}
                {...(movable && {
                    delayPressIn: 0,
                    delayLongPress: HOLD_MS,
                    onPressIn: () => events.touch(deal),
                    onPressOut: events.release,
                    onLongPress: () => events.hold(deal),
                })}
            >
                <Text numberOfLines={1} style={styles.name}>
                    {deal.name}
                </Text>
                <Text numberOfLines={1} style={styles.company}>
                    {deal.companyName}
                </Text>
                <Text numberOfLines={1} style={styles.facts}>
                    <Text style={styles.amount}>{formatMoney(deal.amount, deal.currency)}</Text>
                    {deal.closeDate && ` · ${formatNearDay(deal.closeDate, today)}`}
                </Text>
                <Text numberOfLines={1} style={[styles.hint, { color: palette[hint.tone] }]}>
                    {hint.text}
                </Text>
            </Body>
            {deal.waiting && (
                <View style={styles.waiting}>
                    <WaitingPill />
                </View>
            )}
            {movable && (
                <Tappable
                    label={`Move ${deal.name}`}
                    style={styles.corner}
                    onPress={() => events.choose(deal)}
                >
                    <Glyph name="arrow-forward-circle" size={22} tone="blue" />
                </Tappable>
            )}
            {!own && (
                <OwnerBadge ownerId={deal.ownerId} short style={[styles.corner, styles.passive]} />
            )}
        </View>
    );
};

const stylesFor = palette => ({
    card: {
        borderRadius: 12,
        borderWidth: 1,
        borderColor: palette.border,
        backgroundColor: palette.card,
    },
    listed: { marginBottom: CARD_GAP },
    striped: { borderLeftWidth: 3 },
    faded: { opacity: 0.35 },
    body: { flex: 1, paddingHorizontal: 12, paddingVertical: 10 },
    name: { fontSize: 15, lineHeight: 20, fontWeight: '700', color: palette.text },
    company: { fontSize: 13, lineHeight: 18, color: palette.secondary },
    facts: { marginTop: 'auto', fontSize: 13, lineHeight: 20, color: palette.secondary },
    amount: { fontSize: 15, fontWeight: '700', color: palette.blue },
    hint: { minHeight: 18, marginRight: 24, fontSize: 12, lineHeight: 18, fontWeight: '500' },
    waiting: {
        position: 'absolute',
        left: 8,
        right: 36,
        bottom: 8,
        alignItems: 'flex-start',
        backgroundColor: palette.card,
        pointerEvents: 'none',
    },
    corner: {
        position: 'absolute',
        right: 0,
        bottom: 0,
        width: TOUCH_SIZE,
        height: TOUCH_SIZE,
        paddingTop: 6,
        paddingLeft: 4,
        alignItems: 'center',
        justifyContent: 'center',
    },
    passive: { pointerEvents: 'none' },
});

export default memo(BoardCard);
