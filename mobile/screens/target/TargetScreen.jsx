import { useState } from 'react';
import { Page, Segments, Toolbar } from '../../components';
import { useMatchingJob } from '../../src/api/scout';
import { useLayout } from '../../src/hooks/useLayout';
import MatchingProgress from '../scout/MatchingProgress';
import NamedAccountList from './NamedAccountList';
import TargetList from './TargetList';

const LISTS = {
    icps: 'ICPs',
    solutions: 'Solutions',
    personas: 'Personas',
    named: 'Named accounts',
};

const ROOM_FOR_LABELS = 380;

const TargetScreen = () => {
    const [shown, setShown] = useState('icps');
    const lists = useLayout().width < ROOM_FOR_LABELS ? { ...LISTS, named: 'Named' } : LISTS;
    return (
        <Page title="Target">
            <Toolbar>
                <Segments options={lists} value={shown} onChange={setShown} />
                <MatchingProgress job={useMatchingJob()} />
            </Toolbar>
            {shown === 'named' ? (
                <NamedAccountList />
            ) : (
                <TargetList key={shown} collection={shown} />
            )}
        </Page>
    );
};

export default TargetScreen;
