import { useCallback, useDeferredValue, useState } from 'react';
import { isDealSearch, NO_DEAL_FILTER, stagesOfFilter } from '@tackline/domain';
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

/** A moved deal is painted before the totals that it changes. */
const Totals = ({ pipeline, withFigures, stage, onStage }) => {
    const summed = useDeferredValue(pipeline);
    return (
        <>
            {withFigures && <FiguresBar pipeline={summed} />}
            {stage && <StageTabs pipeline={summed} value={stage} onChange={onStage} />}
        </>
    );
};

const Deals = ({ filter, stage, onStage, change, add }) => {
    const { uid } = useSession();
    const { isTablet, height } = useLayout();
    const pipeline = usePipeline(filter);
    const { chooseStage, moveTo, sheets } = useMoves();
    const short = height < ROOM_FOR_FIGURES;
    const empty = emptyPipeline({ pipeline, stage, uid, change, add });

    return (
        <>
            <Toolbar wide>
                <FilterBar filter={filter} onChange={change}>
                    {short && <FiguresBar pipeline={pipeline} folded />}
                </FilterBar>
                <PartialSearchNotice search={pipeline.search} />
                <Totals
                    pipeline={pipeline}
                    withFigures={!short && (isTablet || stage)}
                    stage={stage}
                    onStage={onStage}
                />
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
        </>
    );
};

const PipelineScreen = ({ navigation }) => {
    const { uid } = useSession();
    const { isTablet } = useLayout();
    const [filter, setFilter] = useState({ ...NO_DEAL_FILTER, ownerId: uid });
    const [chosenStage, setStage] = useState(null);

    // A phone shows one stage at a time, except that a search lists its matches in all of them.
    const stages = stagesOfFilter(filter);
    const tab = stages.includes(chosenStage) ? chosenStage : stages[0];
    const stage = isTablet || isDealSearch(filter) ? undefined : tab;

    const change = useCallback(fields => setFilter(before => ({ ...before, ...fields })), []);
    const add = () => navigation.navigate('OpportunityForm', { stage });

    return (
        <TabPage title="Pipeline" action={{ icon: 'add', label: 'New opportunity', onPress: add }}>
            <Deals filter={filter} stage={stage} onStage={setStage} change={change} add={add} />
        </TabPage>
    );
};

export default PipelineScreen;
