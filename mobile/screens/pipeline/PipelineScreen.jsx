import { useCallback, useState } from 'react';
import { NO_DEAL_FILTER, STAGES } from '@tackline/domain';
import { TabPage, Toolbar } from '../../components';
import { usePipeline } from '../../src/api/pipeline';
import { useSession } from '../../src/context/SessionContext';
import { useLayout } from '../../src/hooks/useLayout';
import Board from './board/Board';
import { emptyPipeline } from './emptyPipeline';
import FiguresBar from './figures/FiguresBar';
import FilterBar from './filters/FilterBar';
import PartialSearchNotice from './filters/PartialSearchNotice';
import StageList from './StageList';
import StageTabs from './StageTabs';
import { useMoves } from './useMoves';

/** A phone on its side is lower than this, and gets a button in place of the figures. */
const ROOM_FOR_FIGURES = 520;

const PipelineScreen = ({ navigation }) => {
    const { uid } = useSession();
    const { isTablet, height } = useLayout();
    const short = height < ROOM_FOR_FIGURES;
    const [filter, setFilter] = useState({ ...NO_DEAL_FILTER, ownerId: uid });
    const [chosenStage, setStage] = useState(STAGES[0]);
    const pipeline = usePipeline(filter);
    const { chooseStage, moveTo, sheets } = useMoves();

    // A phone shows one stage at a time, except that a search lists its matches in all of them.
    const tab = pipeline.stages.includes(chosenStage) ? chosenStage : pipeline.stages[0];
    const stage = isTablet || pipeline.searching ? undefined : tab;

    const change = useCallback(fields => setFilter(before => ({ ...before, ...fields })), []);
    const add = () => navigation.navigate('OpportunityForm', { stage });
    const empty = emptyPipeline({ pipeline, stage, uid, change, add });

    return (
        <TabPage title="Pipeline" action={{ icon: 'add', label: 'New opportunity', onPress: add }}>
            <Toolbar wide>
                <FilterBar filter={filter} onChange={change}>
                    {short && <FiguresBar pipeline={pipeline} folded />}
                </FilterBar>
                <PartialSearchNotice search={pipeline.search} />
                {!short && (isTablet || stage) && <FiguresBar pipeline={pipeline} />}
                {stage && <StageTabs pipeline={pipeline} value={stage} onChange={setStage} />}
            </Toolbar>
            {isTablet ? (
                <Board pipeline={pipeline} empty={empty} onChoose={chooseStage} onDrop={moveTo} />
            ) : (
                <StageList
                    key={stage}
                    pipeline={pipeline}
                    stage={stage}
                    empty={empty}
                    onMove={chooseStage}
                />
            )}
            {sheets}
        </TabPage>
    );
};

export default PipelineScreen;
