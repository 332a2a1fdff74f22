import { dialLink, joinFacts } from '@tackline/domain';
import {
    ActionButton,
    ActionTiles,
    Card,
    DeleteButton,
    DetailHero,
    FactRow,
    ListSection,
    Page,
    RecordGate,
    ScrollBody,
} from '../../components';
import { useContact, useContactDeals } from '../../src/api/contacts';
import { usePersonas } from '../../src/api/targets';
import { useSession } from '../../src/context/SessionContext';
import { useShareLink } from '../../src/hooks/useShareLink';
import ContactMail from '../engage/ContactMail';
import NotesSection from '../notes/NotesSection';
import DealRow from '../pipeline/DealRow';
import OwnerRow from '../settings/OwnerRow';
import ScorePill from './ScorePill';
import StatusPills from './StatusPills';
import { useOpenLink } from './useOpenLink';
import { useStatusMoves } from './useStatusMoves';

const ContactDetail = ({ contact, navigation }) => {
    const { id, email, phone, matchScore } = contact;
    const mine = useSession().uid === contact.ownerId;
    const persona = usePersonas().rows.find(each => each.id === contact.personaId);
    const moves = useStatusMoves('contact')(contact);
    const openLink = useOpenLink();

    const write = () => navigation.navigate('Draft', { contactId: id });
    const call = dialLink(phone) ? () => openLink(dialLink(phone)) : undefined;

    return (
        <Page
            title="Contact"
            actions={[
                mine && {
                    icon: 'create',
                    label: 'Edit contact',
                    onPress: () => navigation.navigate('ContactForm', { id }),
                },
                useShareLink('contact', id),
            ]}
        >
            <ScrollBody
                hero={
                    <DetailHero name={contact.name} subtitle={contact.title}>
                        <ScorePill score={matchScore} />
                        <StatusPills record={contact} />
                    </DetailHero>
                }
            >
                <ActionButton
                    title="Ask copilot"
                    icon="sparkles"
                    onPress={() =>
                        navigation.navigate('Chat', { contextType: 'contact', contextId: id })
                    }
                />
                <ActionTiles
                    actions={[
                        { label: 'Write email', icon: 'mail', onPress: write },
                        call && { label: 'Call', icon: 'call', tone: 'blue', onPress: call },
                        ...Object.values(moves),
                    ]}
                />
                <Card>
                    <FactRow
                        icon="business"
                        label="Company"
                        value={contact.companyName}
                        onPress={() => navigation.navigate('Company', { id: contact.companyId })}
                    />
                    <FactRow
                        icon="mail"
                        label="Email"
                        value={email}
                        onPress={email ? write : undefined}
                    />
                    <FactRow icon="call" label="Phone" value={phone} onPress={call} />
                    <FactRow
                        icon="id-card"
                        label="Persona"
                        value={persona?.title}
                        blank={contact.personaId ? 'Unknown' : 'None fits this job title'}
                    />
                    {persona?.painPoints.length > 0 && (
                        <FactRow
                            icon="flash"
                            tone="warning"
                            label="Likely pain points"
                            value={joinFacts(...persona.painPoints)}
                        />
                    )}
                    <OwnerRow collection="contacts" record={contact} />
                </Card>
                <ListSection
                    title="Deals"
                    list={useContactDeals(id)}
                    empty="Not on any deal yet."
                    renderRow={deal => <DealRow deal={deal} />}
                />
                <ContactMail contact={contact} />
                <NotesSection targetType="contact" target={contact} />
                <DeleteButton
                    collection="contacts"
                    record={contact}
                    noun="contact"
                    message="Their notes go too, and their cadence ends. Sent mail stays."
                />
            </ScrollBody>
        </Page>
    );
};

const ContactScreen = ({ navigation, route }) => (
    <RecordGate title="Contact" result={useContact(route.params.id)}>
        {contact => <ContactDetail contact={contact} navigation={navigation} />}
    </RecordGate>
);

export default ContactScreen;
