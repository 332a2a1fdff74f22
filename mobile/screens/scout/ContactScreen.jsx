import { dialLink, joinFacts } from '@tackline/domain';
import {
    ActionTiles,
    Card,
    CompanyFactRow,
    DeleteButton,
    DetailBody,
    DetailHero,
    FactRow,
    ListSection,
    Page,
    RecordGate,
    Section,
} from '../../components';
import { useContact, useContactDeals } from '../../src/api/contacts';
import { usePersonas } from '../../src/api/targets';
import { useSession } from '../../src/context/SessionContext';
import { useOpenLink } from '../../src/hooks/useOpenLink';
import { useShareLink } from '../../src/hooks/useShareLink';
import CopilotCard from '../copilot/CopilotCard';
import ContactMail from '../engage/ContactMail';
import NotesSection from '../notes/NotesSection';
import DealRow from '../pipeline/DealRow';
import OwnerRow from '../settings/OwnerRow';
import ScorePill from './ScorePill';
import StatusPills from './StatusPills';
import { useStatusMoves } from './useStatusMoves';

const ContactFacts = ({ contact, onWrite, onCall }) => {
    const { email, phone } = contact;
    const persona = usePersonas().rows.find(each => each.id === contact.personaId);
    return (
        <Section title="Details">
            <Card>
                <CompanyFactRow record={contact} />
                <FactRow
                    icon="mail"
                    label="Email"
                    value={email}
                    onPress={email ? onWrite : undefined}
                />
                <FactRow icon="call" label="Phone" value={phone} onPress={onCall} />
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
        </Section>
    );
};

const ContactDetail = ({ contact, navigation }) => {
    const { id, phone, matchScore } = contact;
    const mine = useSession().uid === contact.ownerId;
    const moves = useStatusMoves('contact')(contact);
    const openLink = useOpenLink();

    const write = () => navigation.push('Draft', { contactId: id });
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
            <DetailBody
                hero={
                    <DetailHero name={contact.name} subtitle={contact.title}>
                        <ScorePill score={matchScore} />
                        <StatusPills record={contact} />
                    </DetailHero>
                }
                summary={
                    <>
                        <ActionTiles
                            actions={[
                                { label: 'Write email', icon: 'mail', onPress: write },
                                call && {
                                    label: 'Call',
                                    icon: 'call',
                                    tone: 'blue',
                                    onPress: call,
                                },
                                ...Object.values(moves),
                            ]}
                        />
                        <CopilotCard type="contact" id={id} />
                        <ContactFacts contact={contact} onWrite={write} onCall={call} />
                    </>
                }
            >
                <ListSection
                    title="Opportunities"
                    icon="briefcase"
                    list={useContactDeals(id)}
                    empty="Not on any opportunity yet."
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
            </DetailBody>
        </Page>
    );
};

const ContactScreen = ({ navigation, route }) => (
    <RecordGate title="Contact" result={useContact(route.params.id)}>
        {contact => <ContactDetail contact={contact} navigation={navigation} />}
    </RecordGate>
);

export default ContactScreen;
