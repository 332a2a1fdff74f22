import { StyleSheet, View } from 'react-native';
import {
    countOf,
    formatMoney,
    formatSums,
    joinFacts,
    STAGE_LABELS,
    STAGE_ODDS,
} from '@tackline/domain';
import {
    AppText,
    Card,
    Chip,
    ChipCloud,
    FactRow,
    IconTile,
    LoadState,
    Row,
    Section,
    Sheet,
} from '../../../components';
import { useSession } from '../../../src/context/SessionContext';
import PartialSearchNotice from '../filters/PartialSearchNotice';
import { STAGE_LOOKS } from '../stageLooks';
import ForecastChart from './ForecastChart';
import { HEADLINES } from './headlines';
import TotalsAge from './TotalsAge';

const NOT_COUNTED = 'Not counted';

const StageTotal = ({ stage, total }) => (
    <Row gap={12} style={styles.stage}>
        <IconTile size={36} {...STAGE_LOOKS[stage]} />
        <View style={styles.names}>
            <AppText bold>{STAGE_LABELS[stage]}</AppText>
            <AppText kind="small" tone="muted">
                {joinFacts(
                    total ? countOf(total.count, 'deal') : NOT_COUNTED,
                    STAGE_ODDS[stage] && `weight ${STAGE_ODDS[stage]}%`,
                )}
            </AppText>
        </View>
        <View style={styles.sums}>
            {total?.sums.map(({ amount, currency }) => (
                <AppText key={currency}>{formatMoney(amount, currency)}</AppText>
            ))}
        </View>
    </Row>
);

const ForecastSection = ({ forecast, onRetry }) => (
    <Section title={`Weighted forecast in ${forecast.currency}`} small>
        <Card>
            {forecast.bars ? (
                <ForecastChart forecast={forecast} height={96} />
            ) : (
                <LoadState status={forecast.status} onRetry={onRetry} />
            )}
            {forecast.currencies.length > 1 && (
                <ChipCloud>
                    {forecast.currencies.map(code => (
                        <Chip
                            key={code}
                            text={code}
                            selected={code === forecast.currency}
                            onPress={() => forecast.choose(code)}
                        />
                    ))}
                </ChipCloud>
            )}
            <AppText kind="small" tone="muted">
                Each open deal counts in its close month, at its stage’s weight.
            </AppText>
        </Card>
    </Section>
);

/** Every figure of the pipeline as it is filtered, to the cent and per currency. */
const FiguresSheet = ({ pipeline, forecast, onClose }) => {
    const { figures, filter } = pipeline;
    return (
        <Sheet
            title={filter.ownerId === useSession().uid ? 'My figures' : 'Team figures'}
            onClose={onClose}
        >
            {pipeline.served.length > 0 && <TotalsAge pipeline={pipeline} />}
            <PartialSearchNotice search={pipeline.search} />
            <Card>
                {HEADLINES.map(({ key, caption, ...look }) => (
                    <FactRow
                        key={key}
                        label={joinFacts(
                            caption,
                            figures[key] && countOf(figures[key].count, 'deal'),
                        )}
                        value={figures[key] && formatSums(figures[key])}
                        blank={NOT_COUNTED}
                        {...look}
                    />
                ))}
            </Card>
            {figures.open && <ForecastSection forecast={forecast} onRetry={pipeline.refresh} />}
            <Section title="By stage" small>
                <Card>
                    {pipeline.stages.map(stage => (
                        <StageTotal key={stage} stage={stage} total={figures.stages[stage]} />
                    ))}
                </Card>
            </Section>
        </Sheet>
    );
};

const styles = StyleSheet.create({
    stage: { alignItems: 'flex-start', paddingVertical: 2 },
    names: { flex: 1 },
    sums: { alignItems: 'flex-end' },
});

export default FiguresSheet;
