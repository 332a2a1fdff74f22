import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { joinFacts, MAX_DEAL_CONTACTS, NEEDS_CONNECTION } from '@tackline/domain';
import { EmptyNote, IconButton, ListCard, Section } from '../../../components';
import { useContact } from '../../../src/api/contacts';
import { useDealActions } from '../../../src/api/deals';
import { useFeedback } from '../../../src/context/FeedbackContext';
import { useInView } from '../../../src/context/ScreenContext';
import ContactChoiceSheet from './ContactChoiceSheet';

const ABSENT = {
    loading: 'Loading…',
    offline: NEEDS_CONNECTION,
    error: 'Couldn’t load this contact',
    missing: 'Deleted contact',
};

const LinkedContact = ({ id, onRemove }) => {
    const navigation = useNavigation();
    const { record: contact, status } = useContact(id);
    const name = contact?.name ?? ABSENT[status];
    return (
        <ListCard
            title={name}
            icon={contact ? undefined : 'person'}
            subtitle={joinFacts(contact?.title, contact?.email)}
            accessory={
                onRemove && (
                    <IconButton
                        icon="remove-circle"
                        size={22}
                        tone="muted"
                        label={`Take ${name} off this deal`}
                        onPress={onRemove}
                    />
                )
            }
            onPress={contact ? () => navigation.navigate('Contact', { id }) : undefined}
        />
    );
};

/** The people on a deal, whom its owner chooses among the company's contacts. */
const DealContacts = ({ deal, own }) => {
    const { attempt, notify } = useFeedback();
    const { editDeal } = useDealActions();
    const navigation = useNavigation();
    const [choosing, setChoosing] = useState(false);
    // The sheet steps aside for the form of a new contact, and comes back with them in it.
    const sheetShown = useInView(choosing);

    const toggle = id => {
        const others = deal.contactIds.filter(other => other !== id);
        const contactIds = deal.contactIds.includes(id) ? others : [...others, id];
        return contactIds.length > MAX_DEAL_CONTACTS
            ? notify(`A deal holds at most ${MAX_DEAL_CONTACTS} contacts.`, { tone: 'error' })
            : attempt(() => editDeal(deal, { contactIds }));
    };

    return (
        <Section
            title="Contacts"
            action={
                own && {
                    title: 'Add',
                    label: 'Add people',
                    icon: 'add',
                    onPress: () => setChoosing(true),
                }
            }
        >
            {deal.contactIds.map(id => (
                <LinkedContact key={id} id={id} onRemove={own ? () => toggle(id) : undefined} />
            ))}
            {deal.contactIds.length === 0 && (
                <EmptyNote
                    icon="people"
                    text={`No one at ${deal.companyName} is on this deal yet.`}
                />
            )}
            {sheetShown && (
                <ContactChoiceSheet
                    deal={deal}
                    onToggle={toggle}
                    onNew={() => navigation.navigate('ContactForm', { companyId: deal.companyId })}
                    onClose={() => setChoosing(false)}
                />
            )}
        </Section>
    );
};

export default DealContacts;
