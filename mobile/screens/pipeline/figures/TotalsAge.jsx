import { StyleSheet } from 'react-native';
import { dayOf, formatNearDay, timeOf } from '@tackline/domain';
import { AppText, Glyph, Tappable } from '../../../components';
import { useSession } from '../../../src/context/SessionContext';
import { useOnline } from '../../../src/hooks/useOnline';
import { TOUCH_SIZE } from '../../../src/theme';

const WITHOUT_TOTALS = {
    loading: 'Adding up…',
    offline: 'Totals need a connection',
    error: 'Couldn’t add up the totals',
};

/** Says when the server counted the totals. A tap counts again. */
const TotalsAge = ({ pipeline: { totals, refresh } }) => {
    const { timeZone, today } = useSession();
    const online = useOnline();

    const describe = asOf => {
        const day = dayOf(asOf, timeZone);
        const when = day === today ? '' : `${formatNearDay(day, today)}, `;
        return `Totals as of ${when}${timeOf(asOf, timeZone)}`;
    };
    const text = (
        <AppText kind="small" tone={totals.failed ? 'error' : 'muted'}>
            {totals.data ? describe(totals.data.asOf) : WITHOUT_TOTALS[totals.status]}
        </AppText>
    );

    return online ? (
        <Tappable
            accessibilityHint="Adds them up again"
            disabled={totals.busy}
            style={styles.button}
            onPress={refresh}
        >
            {text}
            <Glyph name="refresh" size={15} tone="blue" />
        </Tappable>
    ) : (
        text
    );
};

const styles = StyleSheet.create({
    button: {
        minHeight: TOUCH_SIZE,
        marginVertical: -12,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
    },
});

export default TotalsAge;
