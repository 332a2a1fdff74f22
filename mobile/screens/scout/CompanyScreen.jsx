import { RefreshControl } from 'react-native';
import { bestMatch, countOf, formatCount, formatRegion } from '@tackline/domain';
import {
    ActionTiles,
    Card,
    DeleteButton,
    DetailBody,
    DetailHero,
    FactRow,
    Page,
    RecordGate,
    Section,
} from '../../components';
import { useCompany, useCompanyActions } from '../../src/api/companies';
import { useIcps } from '../../src/api/targets';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useSession } from '../../src/context/SessionContext';
import { useOpenLink } from '../../src/hooks/useOpenLink';
import { useShareLink } from '../../src/hooks/useShareLink';
import { useTask } from '../../src/hooks/useTask';
import CopilotCard from '../copilot/CopilotCard';
import NotesSection from '../notes/NotesSection';
import OwnerRow from '../settings/OwnerRow';
import { useNaming } from '../target/useNaming';
import { CompanyContacts, CompanyDeals, CompanySignals } from './CompanyLists';
import ScorePill from './ScorePill';
import StatusPills from './StatusPills';
import { useStatusMoves } from './useStatusMoves';
import WhyThisScore from './WhyThisScore';

const Firmographics = ({ company }) => {
    const openLink = useOpenLink();
    const { industry, employees, region, domain, description } = company;
    return (
        <Section title="Details">
            <Card>
                <FactRow icon="layers" label="Industry" value={industry} />
                <FactRow
                    icon="people"
                    label="Employees"
                    value={employees !== null && formatCount(employees)}
                />
                <FactRow icon="earth" label="Region" value={formatRegion(region)} />
                <FactRow
                    icon="globe"
                    label="Website"
                    value={domain}
                    onPress={domain ? () => openLink(`https://${domain}`) : undefined}
                />
                <FactRow icon="reader" label="About" value={description} />
                <OwnerRow collection="companies" record={company} />
            </Card>
        </Section>
    );
};

const CompanyDetail = ({ company, navigation, onRefresh }) => {
    const { id } = company;
    const mine = useSession().uid === company.ownerId;
    const { notify } = useFeedback();
    const { refreshFeed } = useCompanyActions();
    const moves = useStatusMoves('company')(company);
    const { name, unname } = useNaming();
    const icps = useIcps();
    const { matchScore } = icps.status === 'ready' ? bestMatch(company, icps.rows) : company;

    const [refresh, refreshing] = useTask(async () => {
        onRefresh();
        if (company.feed) {
            const { added } = await refreshFeed(company);
            notify(added ? `${countOf(added, 'new item')} in its feed` : 'Nothing new in its feed');
        }
    });

    return (
        <Page
            title="Company"
            actions={[
                mine && {
                    icon: 'create',
                    label: 'Edit company',
                    onPress: () => navigation.navigate('CompanyForm', { id }),
                },
                useShareLink('company', id),
            ]}
        >
            <DetailBody
                long
                refreshControl={<RefreshControl refreshing={refreshing} onRefresh={refresh} />}
                hero={
                    <DetailHero name={company.name} subtitle={company.domain}>
                        <ScorePill score={matchScore} />
                        <StatusPills record={company} />
                    </DetailHero>
                }
                summary={
                    <>
                        <ActionTiles
                            actions={[
                                ...Object.values(moves),
                                (mine || !company.ownerId) && {
                                    label: company.named ? 'Remove from named' : 'Add to named',
                                    icon: 'star',
                                    tone: 'warning',
                                    onPress: () => (company.named ? unname : name)(company),
                                },
                            ]}
                        />
                        <CopilotCard type="company" id={id} />
                        <WhyThisScore company={company} />
                        <Firmographics company={company} />
                    </>
                }
            >
                <CompanyContacts company={company} />
                <CompanyDeals company={company} />
                <CompanySignals
                    company={company}
                    mine={mine}
                    checking={refreshing}
                    onCheck={refresh}
                />
                <NotesSection targetType="company" target={company} />
                <DeleteButton
                    collection="companies"
                    record={company}
                    noun="company"
                    message="Its contacts, deals, notes and signals go with it. This can’t be undone."
                />
            </DetailBody>
        </Page>
    );
};

const CompanyScreen = ({ navigation, route }) => {
    const result = useCompany(route.params.id);
    return (
        <RecordGate title="Company" result={result}>
            {company => (
                <CompanyDetail
                    company={company}
                    navigation={navigation}
                    onRefresh={result.refresh}
                />
            )}
        </RecordGate>
    );
};

export default CompanyScreen;
