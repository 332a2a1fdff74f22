import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMoneyShort, formatSums } from '@tackline/domain';
import { AppText, Card, Glyph, IconButton, Tappable } from '../../../components';
import { useForecast } from '../../../src/api/pipeline';
import { useLayout } from '../../../src/hooks/useLayout';
import FiguresSheet from './FiguresSheet';
import ForecastChart from './ForecastChart';
import { HEADLINES } from './headlines';
import TotalsAge from './TotalsAge';

const CHART_FROM_WIDTH = 960;

const Headline = ({ total, caption, tone, large }) => {
    const [first, ...others] = total?.sums ?? [];
    return (
        <View style={styles.headline}>
            <AppText kind="small" lines={1} maxFontSizeMultiplier={1.3}>
                {caption}
            </AppText>
            <AppText
                kind={large ? 'figure' : 'section'}
                tone={first ? tone : 'muted'}
                lines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
            >
                {first ? formatMoneyShort(first.amount, first.currency) : '–'}
            </AppText>
            {others.length > 0 && (
                <AppText kind="small" tone={tone} lines={1}>
                    +{' '}
                    {others.length > (large ? 2 : 1)
                        ? `${others.length} currencies`
                        : formatSums({ sums: others }, formatMoneyShort)}
                </AppText>
            )}
        </View>
    );
};

const SmallChart = ({ forecast }) => (
    <View style={styles.chart}>
        {forecast.bars && (
            <>
                <AppText kind="small">{`Forecast\nby month\nin ${forecast.currency}`}</AppText>
                <View style={styles.bars}>
                    <ForecastChart forecast={forecast} height={32} />
                </View>
            </>
        )}
    </View>
);

/** The three figures above the deals, and the forecast's chart where it fits. Opens the rest. */
const FiguresBar = ({ pipeline, folded }) => {
    const { width, isTablet } = useLayout();
    const [open, setOpen] = useState(false);
    const charted = !folded && width >= CHART_FROM_WIDTH;
    const forecast = useForecast(pipeline, open || charted);

    const sheet = open && (
        <FiguresSheet pipeline={pipeline} forecast={forecast} onClose={() => setOpen(false)} />
    );

    return folded ? (
        <>
            <IconButton icon="bar-chart" label="Figures" onPress={() => setOpen(true)} />
            {sheet}
        </>
    ) : (
        <Card style={styles.bar}>
            <Tappable
                accessibilityHint="Opens all figures"
                style={styles.body}
                onPress={() => setOpen(true)}
            >
                {HEADLINES.map(({ key, caption, tone }) => (
                    <Headline
                        key={key}
                        total={pipeline.figures[key]}
                        caption={caption}
                        tone={tone}
                        large={isTablet}
                    />
                ))}
                {charted && <SmallChart forecast={forecast} />}
                <View style={styles.opener}>
                    <Glyph
                        name={charted ? 'chevron-forward' : 'bar-chart'}
                        size={18}
                        tone={charted ? 'muted' : 'blue'}
                    />
                </View>
            </Tappable>
            {isTablet && pipeline.served.length > 0 && (
                <View style={styles.age}>
                    <TotalsAge pipeline={pipeline} />
                </View>
            )}
            {sheet}
        </Card>
    );
};

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', padding: 0, gap: 0, marginVertical: 2, borderRadius: 12 },
    body: { flex: 1, flexDirection: 'row', gap: 8, paddingHorizontal: 14, paddingVertical: 8 },
    headline: { flexGrow: 1, flexShrink: 1 },
    chart: { width: 400, minHeight: 64, flexDirection: 'row', gap: 8 },
    bars: { flex: 1, justifyContent: 'flex-end' },
    opener: { alignSelf: 'center' },
    age: { justifyContent: 'center', paddingRight: 14 },
});

export default memo(FiguresBar);
