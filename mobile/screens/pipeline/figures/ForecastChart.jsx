import { View } from 'react-native';
import { formatMoney, formatMoneyShort } from '@tackline/domain';
import { AppText } from '../../../components';
import { useStyles } from '../../../src/theme';

const STUB_HEIGHT = 2;

/** The weighted forecast by close month. `height` is that of the tallest bar. */
const ForecastChart = ({ forecast: { bars, currency }, height }) => {
    const styles = useStyles(stylesFor);
    const most = Math.max(1, ...bars.map(bar => bar.amount));
    const spoken = bars.map(bar => `${bar.name} ${formatMoney(bar.amount, currency)}`).join(', ');

    return (
        <View
            accessible
            role="img"
            aria-label={`Weighted forecast: ${spoken}`}
            style={styles.chart}
        >
            {bars.map(bar => (
                <View key={bar.name} style={styles.period}>
                    <AppText
                        tone={bar.amount ? 'text' : 'muted'}
                        lines={1}
                        adjustsFontSizeToFit
                        bold
                        style={styles.caption}
                    >
                        {bar.amount
                            ? formatMoneyShort(bar.amount, currency).replace(/^\D+/, '')
                            : '–'}
                    </AppText>
                    <View
                        style={[
                            styles.bar,
                            bar.spare && styles.spare,
                            bar.late && styles.late,
                            !bar.amount && styles.none,
                            { height: Math.max(STUB_HEIGHT, (height * bar.amount) / most) },
                        ]}
                    />
                    <AppText tone="secondary" lines={1} adjustsFontSizeToFit style={styles.caption}>
                        {bar.label}
                    </AppText>
                </View>
            ))}
        </View>
    );
};

const stylesFor = palette => ({
    chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
    period: { flex: 1, alignItems: 'center', gap: 2 },
    caption: { maxWidth: '100%', fontSize: 11, lineHeight: 14 },
    bar: {
        width: '72%',
        maxWidth: 44,
        borderTopLeftRadius: 5,
        borderTopRightRadius: 5,
        backgroundColor: palette.purple,
    },
    spare: { backgroundColor: palette.outline },
    late: { backgroundColor: palette.error },
    none: { backgroundColor: palette.border },
});

export default ForecastChart;
