import { ActionButton, Card, ListSection, OptionRow, Sheet } from '../../../components';
import { useCompanyContacts, useContactActions } from '../../../src/api/contacts';
import { useFeedback } from '../../../src/context/FeedbackContext';
import { useOnline } from '../../../src/hooks/useOnline';

/** The company's contacts, with those on the deal ticked. Each tap is saved at once. */
const ContactChoices = ({ deal, onToggle }) => {
    const list = useCompanyContacts(deal.companyId);
    const online = useOnline();
    const { attempt } = useFeedback();
    const { setContactStatus } = useContactActions();
    const isOnDeal = contact => deal.contactIds.includes(contact.id);

    // Someone on a deal is no longer a new match for teammates to claim.
    const pick = contact => {
        onToggle(contact.id);
        if (online && !contact.ownerId && !isOnDeal(contact)) {
            attempt(() => setContactStatus(contact, 'saved'));
        }
    };

    return (
        <ListSection
            title={deal.companyName}
            small
            list={{
                ...list,
                rows: list.rows.filter(contact => contact.status !== 'hidden' || isOnDeal(contact)),
            }}
            empty="This company has no contacts yet."
            renderRow={contact => (
                <Card flush>
                    <OptionRow
                        role="checkbox"
                        icon="person"
                        tone="indigo"
                        label={contact.name}
                        hint={contact.title}
                        selected={isOnDeal(contact)}
                        onPress={() => pick(contact)}
                    />
                </Card>
            )}
        />
    );
};

const ContactChoiceSheet = ({ onNew, onClose, ...choices }) => (
    <Sheet title="People on this deal" onClose={onClose}>
        <ContactChoices {...choices} />
        <ActionButton
            look="dashed"
            icon="person-add"
            title="New contact"
            needsConnection
            onPress={onNew}
        />
        <ActionButton title="Done" onPress={onClose} />
    </Sheet>
);

export default ContactChoiceSheet;
