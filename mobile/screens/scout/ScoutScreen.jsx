import { useCallback, useState } from 'react';
import { isJobActive } from '@tackline/domain';
import { Chip, ChipRow, Meter, RecordList, TabPage, Toolbar } from '../../components';
import { useScoutCompanies } from '../../src/api/companies';
import { useRecentJobs } from '../../src/api/jobs';
import { useIcps } from '../../src/api/targets';
import CompanyRow from './CompanyRow';

const FILTERS = {
    saved: { text: 'Saved', icon: 'bookmark', hint: 'Swipe a match to the right to save it.' },
    hidden: { text: 'Hidden', icon: 'eye-off', hint: 'Swipe a match to the left to hide it.' },
};

const ScoutScreen = () => {
    const [status, setStatus] = useState(null);
    const companies = useScoutCompanies(status);
    const icps = useIcps().rows;
    const matching = isJobActive(useRecentJobs('match')[0]);

    const renderRow = useCallback(
        company => (
            <CompanyRow
                company={company}
                icpName={icps.find(icp => icp.id === company.matchedIcpId)?.name}
            />
        ),
        [icps],
    );

    return (
        <TabPage title="Scout">
            <Toolbar>
                <ChipRow>
                    {Object.entries(FILTERS).map(([key, { text, icon }]) => (
                        <Chip
                            key={key}
                            text={text}
                            icon={icon}
                            selected={status === key}
                            onPress={() => setStatus(status === key ? null : key)}
                        />
                    ))}
                </ChipRow>
                {matching && <Meter label="Finding matches" />}
            </Toolbar>
            <RecordList
                key={status}
                list={companies}
                renderRow={renderRow}
                empty={{
                    icon: 'telescope',
                    title: 'Nothing here yet',
                    hint: FILTERS[status]?.hint ?? 'No company scores 50 or more for your ICP.',
                }}
            />
        </TabPage>
    );
};

export default ScoutScreen;
