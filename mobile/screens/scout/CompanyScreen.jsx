import { dayOf, formatCount, formatDay, joinFacts } from '@tackline/domain';
import {
    ActionButton,
    Card,
    DetailHero,
    FactRow,
    ListCard,
    ListSection,
    Page,
    Pill,
    RecordGate,
    ScrollBody,
} from '../../components';
import { useCompany, useCompanySignals } from '../../src/api/companies';
import { useCompanyContacts } from '../../src/api/contacts';
import { useCompanyDeals } from '../../src/api/deals';
import { useSession } from '../../src/context/SessionContext';
import DealRow from '../pipeline/DealRow';

const CompanyDetail = ({ company, navigation }) => {
    const companyId = company.id;
    const { timeZone } = useSession();
    return (
        <Page title="Company">
            <ScrollBody
                hero={
                    <DetailHero name={company.name} subtitle={company.domain}>
                        <Pill text={`Score ${company.matchScore}`} />
                        {company.status === 'saved' && (
                            <Pill text="Saved" icon="bookmark" tone="success" />
                        )}
                    </DetailHero>
                }
            >
                <ActionButton
                    title="Ask copilot"
                    icon="sparkles"
                    onPress={() =>
                        navigation.navigate('Chat', {
                            contextType: 'company',
                            contextId: companyId,
                        })
                    }
                />
                <Card>
                    <FactRow icon="layers" label="Industry" value={company.industry} />
                    <FactRow
                        icon="people"
                        label="Employees"
                        value={company.employees !== null && formatCount(company.employees)}
                    />
                    <FactRow icon="earth" label="Region" value={company.region} />
                    <FactRow icon="reader" label="About" value={company.description} />
                </Card>
                <ListSection
                    title="Contacts"
                    action={{
                        title: 'Add',
                        label: 'Add contact',
                        icon: 'add',
                        onPress: () => navigation.navigate('ContactForm', { companyId }),
                    }}
                    list={useCompanyContacts(companyId)}
                    empty="No contacts yet."
                    renderRow={contact => (
                        <ListCard
                            title={contact.name}
                            subtitle={joinFacts(contact.title, contact.email)}
                            onPress={() => navigation.navigate('Contact', { id: contact.id })}
                        />
                    )}
                />
                <ListSection
                    title="Opportunities"
                    action={{
                        title: 'Add',
                        label: 'Add opportunity',
                        icon: 'add',
                        onPress: () => navigation.navigate('OpportunityForm', { companyId }),
                    }}
                    list={useCompanyDeals(companyId)}
                    empty="No opportunities yet."
                    renderRow={deal => <DealRow deal={deal} />}
                />
                <ListSection
                    title="Signals"
                    list={useCompanySignals(companyId)}
                    empty="No signals yet."
                    renderRow={signal => (
                        <ListCard
                            icon="flash"
                            tone="warning"
                            title={signal.title}
                            subtitle={formatDay(dayOf(signal.publishedAt, timeZone))}
                        />
                    )}
                />
            </ScrollBody>
        </Page>
    );
};

const CompanyScreen = ({ navigation, route }) => (
    <RecordGate title="Company" result={useCompany(route.params.id)}>
        {company => <CompanyDetail company={company} navigation={navigation} />}
    </RecordGate>
);

export default CompanyScreen;
