import { useState } from 'react';
import { Page, Segments, Toolbar } from '../../components';
import { useMatchingJob } from '../../src/api/scout';
import MatchingProgress from '../scout/MatchingProgress';
import NamedAccountList from './NamedAccountList';
import TargetList from './TargetList';

const LISTS = {
    icps: 'ICPs',
    solutions: 'Solutions',
    personas: 'Personas',
    named: 'Named accounts',
};

const TargetScreen = () => {
    const [shown, setShown] = useState('icps');
    return (
        <Page title="Target">
            <Toolbar>
                <Segments options={LISTS} value={shown} onChange={setShown} />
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
