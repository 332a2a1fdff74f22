import { useNavigation } from '@react-navigation/native';
import { isSuggestedDeal } from '@tackline/domain';
import { ActionButton, ListCard, ListSection, Notice, Pill } from '../../components';
import { useCompanySignals } from '../../src/api/companies';
import { useCompanyContacts } from '../../src/api/contacts';
import { useCompanyDeals } from '../../src/api/deals';
import { usePersonas } from '../../src/api/targets';
import { useMemberNames } from '../../src/api/team';
import DealRow from '../pipeline/DealRow';
import SignalRow from './SignalRow';
import StatusPills from './StatusPills';

const useAddAction = (label, route, companyId) => {
    const navigation = useNavigation();
    const onPress = () => navigation.navigate(route, { companyId });
    return { title: 'Add', label, icon: 'add', onPress };
};

export const CompanySignals = ({ company: { id, feed }, mine, checking, onCheck }) => {
    const navigation = useNavigation();
    return (
        <ListSection
            title="Signals"
            icon="flash"
            action={
                mine && {
                    title: feed ? 'Following' : 'Follow a feed',
                    icon: feed ? 'checkmark' : 'add',
                    onPress: () => navigation.navigate('Feed', { id }),
                }
            }
            list={useCompanySignals(id)}
            empty={feed ? 'Its feed has no items yet.' : 'No news or signals yet.'}
            renderRow={signal => <SignalRow signal={signal} />}
        >
            {Boolean(feed?.error) && (
                <Notice
                    tone="warning"
                    text={`Its feed couldn’t be read last time. ${feed.error}`}
                />
            )}
            {feed && (
                <ActionButton
                    look="quiet"
                    compact
                    icon="refresh"
                    title="Check the feed now"
                    busy={checking}
                    needsConnection
                    onPress={onCheck}
                />
            )}
        </ListSection>
    );
};

export const CompanyContacts = ({ company }) => {
    const navigation = useNavigation();
    const personas = usePersonas().rows;
    const nameOf = useMemberNames();
    const renderRow = contact => {
        const persona = personas.find(each => each.id === contact.personaId);
        return (
            <ListCard
                title={contact.name}
                subtitle={contact.title || contact.email}
                pills={
                    (persona || contact.status !== 'new') && (
                        <>
                            {persona && <Pill text={persona.title} icon="id-card" />}
                            <StatusPills record={contact} ownerName={nameOf(contact.ownerId)} />
                        </>
                    )
                }
                onPress={() => navigation.navigate('Contact', { id: contact.id })}
            />
        );
    };
    return (
        <ListSection
            title="Contacts"
            icon="people"
            action={useAddAction('Add contact', 'ContactForm', company.id)}
            list={useCompanyContacts(company.id, { pageSize: 10 })}
            empty="No contacts yet."
            renderRow={renderRow}
        />
    );
};

export const CompanyDeals = ({ company }) => {
    const navigation = useNavigation();
    const list = useCompanyDeals(company.id);
    const hasOpen = list.rows.some(deal => deal.open);
    const rows = list.rows.filter(
        deal => !isSuggestedDeal(deal) || (!hasOpen && deal.status !== 'hidden'),
    );
    const renderRow = deal =>
        isSuggestedDeal(deal) ? (
            <ListCard
                icon="bulb"
                tone="warning"
                title={deal.name}
                subtitle="Suggested by Scout"
                onPress={() => navigation.navigate('Opportunity', { id: deal.id })}
            />
        ) : (
            <DealRow deal={deal} />
        );
    return (
        <ListSection
            title="Opportunities"
            icon="briefcase"
            action={useAddAction('Add opportunity', 'OpportunityForm', company.id)}
            list={{ ...list, rows }}
            empty="No opportunities yet."
            renderRow={renderRow}
        />
    );
};
