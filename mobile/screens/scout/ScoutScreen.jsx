import { useState } from 'react';
import { Segments, TabPage, Toolbar } from '../../components';
import { useMatchingJob } from '../../src/api/scout';
import { useIcps } from '../../src/api/targets';
import MatchingProgress from './MatchingProgress';
import MatchList from './MatchList';
import ScoutFilters from './ScoutFilters';

const SEGMENTS = { company: 'Companies', opportunity: 'Opportunities', contact: 'People' };

const ScoutScreen = ({ navigation }) => {
    const [type, setType] = useState('company');
    const [chosen, setChosen] = useState({});
    const { rows: icps, status } = useIcps();
    const job = useMatchingJob();

    // An ICP that has been deleted filters nothing.
    const filters = { ...chosen, icpId: icps.find(icp => icp.id === chosen.icpId)?.id };

    return (
        <TabPage
            title="Scout"
            action={{
                icon: 'add',
                label: 'Add company manually',
                onPress: () => navigation.navigate('AddCompany'),
            }}
        >
            <Toolbar grid>
                <Segments options={SEGMENTS} value={type} onChange={setType} />
                <ScoutFilters icps={icps} filters={filters} onChange={setChosen} />
                <MatchingProgress job={job} />
            </Toolbar>
            <MatchList
                type={type}
                filters={filters}
                icps={icps}
                noIcps={status === 'ready' && icps.length === 0}
                job={job}
                onClearFilters={() => setChosen({})}
            />
        </TabPage>
    );
};

export default ScoutScreen;
