import { useCallback, useState } from 'react';
import { STAGE_LABELS, STAGES } from '@tackline/domain';
import { Chip, ChipRow, RecordList, TabPage, Toolbar } from '../../components';
import { useDealsInStage } from '../../src/api/deals';
import { useSession } from '../../src/context/SessionContext';
import DealRow from './DealRow';
import MoveSheet from './MoveSheet';

const PipelineScreen = ({ navigation }) => {
    const { uid } = useSession();
    const [stage, setStage] = useState(STAGES[0]);
    const [moving, setMoving] = useState(null);
    const deals = useDealsInStage(stage);

    const add = () => navigation.navigate('OpportunityForm', { stage });
    const renderRow = useCallback(
        deal => <DealRow deal={deal} onMove={deal.ownerId === uid ? setMoving : undefined} />,
        [uid],
    );

    return (
        <TabPage title="Pipeline" action={{ icon: 'add', label: 'New opportunity', onPress: add }}>
            <Toolbar>
                <ChipRow>
                    {STAGES.map(each => (
                        <Chip
                            key={each}
                            text={STAGE_LABELS[each]}
                            selected={each === stage}
                            onPress={() => setStage(each)}
                        />
                    ))}
                </ChipRow>
            </Toolbar>
            <RecordList
                key={stage}
                list={deals}
                renderRow={renderRow}
                empty={{
                    icon: 'podium',
                    title: `No deals in ${STAGE_LABELS[stage]}`,
                    hint: 'Add one, or move one here from another stage.',
                    action: { title: 'Add an opportunity', onPress: add },
                }}
            />
            {moving && <MoveSheet deal={moving} onClose={() => setMoving(null)} />}
        </TabPage>
    );
};

export default PipelineScreen;
