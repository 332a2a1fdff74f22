import { RefreshControl } from 'react-native';
import { bestMatch, countOf, formatCount, formatRegion } from '@tackline/domain';
import {
    ActionButton,
    ActionTiles,
    Card,
    DeleteButton,
    DetailHero,
    FactRow,
    Page,
    RecordGate,
    ScrollBody,
} from '../../components';
import { useCompany, useCompanyActions } from '../../src/api/companies';
import { useIcps } from '../../src/api/targets';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useSession } from '../../src/context/SessionContext';
import { useShareLink } from '../../src/hooks/useShareLink';
import { useTask } from '../../src/hooks/useTask';
import NotesSection from '../notes/NotesSection';
import OwnerRow from '../settings/OwnerRow';
import { useNaming } from '../target/useNaming';
import { CompanyContacts, CompanyDeals, CompanySignals } from './CompanyLists';
import ScorePill from './ScorePill';
import StatusPills from './StatusPills';
import { useOpenLink } from './useOpenLink';
import { useStatusMoves } from './useStatusMoves';
import WhyThisScore from './WhyThisScore';

const Firmographics = ({ company }) => {
    const openLink = useOpenLink();
    const { industry, employees, region, domain, description } = company;
    return (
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
    const ask = action =>
        navigation.navigate('Chat', { contextType: 'company', contextId: id, action });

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
            <ScrollBody
                refreshControl={<RefreshControl refreshing={refreshing} onRefresh={refresh} />}
                hero={
                    <DetailHero name={company.name} subtitle={company.domain}>
                        <ScorePill score={matchScore} />
                        <StatusPills record={company} />
                    </DetailHero>
                }
            >
                <ActionButton title="Ask copilot" icon="sparkles" onPress={ask} />
                <ActionTiles
                    actions={[
                        ...Object.values(moves),
                        (mine || !company.ownerId) && {
                            label: company.named ? 'Remove from named' : 'Add to named',
                            icon: 'star',
                            tone: 'warning',
                            onPress: () => (company.named ? unname : name)(company),
                        },
                        { label: 'Find buyers', icon: 'people', onPress: () => ask('find_buyers') },
                    ]}
                />
                <WhyThisScore company={company} />
                <Firmographics company={company} />
                <CompanySignals company={company} mine={mine} />
                {company.feed && (
                    <ActionButton
                        look="soft"
                        compact
                        icon="refresh"
                        title="Check the feed now"
                        busy={refreshing}
                        needsConnection
                        onPress={refresh}
                    />
                )}
                <CompanyContacts company={company} />
                <CompanyDeals company={company} />
                <NotesSection targetType="company" target={company} />
                <DeleteButton
                    collection="companies"
                    record={company}
                    noun="company"
                    message="Its contacts, deals, notes and signals go with it. This can’t be undone."
                />
            </ScrollBody>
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
