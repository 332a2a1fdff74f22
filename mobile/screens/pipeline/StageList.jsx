import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { countOf, formatSums, joinFacts } from '@tackline/domain';
import { AppText, RecordList, Row } from '../../components';
import { useStageDeals } from '../../src/api/pipeline';
import DealRow from './DealRow';
import TotalsAge from './figures/TotalsAge';

/** A phone's list of one stage, or of a search's matches, under their count and sums. */
const StageList = ({ pipeline, stage, empty, onMove }) => {
    const list = useStageDeals(pipeline, stage);
    const total = stage ? pipeline.figures.stages[stage] : pipeline.figures.all;
    const renderRow = useCallback(
        deal => <DealRow deal={deal} inStage={Boolean(stage)} onMove={onMove} />,
        [stage, onMove],
    );

    return (
        <RecordList
            list={list}
            renderRow={renderRow}
            empty={empty}
            onRefresh={pipeline.refresh}
            header={
                <Row wrap gap={0} style={styles.totals}>
                    {total?.count > 0 && (
                        <AppText kind="small" bold style={styles.sums}>
                            {joinFacts(countOf(total.count, 'deal'), formatSums(total))}
                        </AppText>
                    )}
                    {pipeline.served.length > 0 && <TotalsAge pipeline={pipeline} />}
                </Row>
            }
        />
    );
};

const styles = StyleSheet.create({
    totals: { justifyContent: 'space-between', columnGap: 12 },
    sums: { flexShrink: 1 },
});

export default StageList;
