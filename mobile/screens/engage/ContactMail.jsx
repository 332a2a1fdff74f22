import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { describeSuppression, isLiveEnrollment } from '@tackline/domain';
import { ActionButton, ListSection, Notice, Sheet } from '../../components';
import { useCadenceActions, useCadences, useContactEnrollments } from '../../src/api/cadences';
import { useContactMail } from '../../src/api/drafts';
import { useSuppression } from '../../src/api/suppressions';
import { useMemberNames } from '../../src/api/team';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useSession } from '../../src/context/SessionContext';
import { useTask } from '../../src/hooks/useTask';
import CadenceRow from './CadenceRow';
import EnrollmentRow from './EnrollmentRow';
import EnrollmentSheet from './EnrollmentSheet';
import MailRow from './MailRow';

const CadenceChoiceSheet = ({ contact, onClose }) => {
    const navigation = useNavigation();
    const { notify } = useFeedback();
    const { enrol } = useCadenceActions();
    const cadences = useCadences();

    const [choose, busy] = useTask(async cadence => {
        const [skipped] = (await enrol(cadence.id, [contact.id])).skipped;
        onClose();
        notify(skipped?.reason ?? `Enrolled in ${cadence.name}`, skipped && { tone: 'warning' });
    });
    const create = () => {
        onClose();
        navigation.navigate('CadenceForm');
    };

    return (
        <Sheet title={`Enrol ${contact.name}`} onClose={onClose}>
            <ListSection
                title="Choose a cadence"
                icon="layers"
                small
                list={cadences}
                empty="Your team has no cadences yet."
                renderRow={cadence => (
                    <CadenceRow cadence={cadence} disabled={busy} onPress={() => choose(cadence)} />
                )}
            />
            <ActionButton look="dashed" icon="add" title="New cadence" onPress={create} />
        </Sheet>
    );
};

/** The Cadences and Mail sections of a contact's page. */
const ContactMail = ({ contact }) => {
    const navigation = useNavigation();
    const { uid } = useSession();
    const nameOf = useMemberNames();
    const enrollments = useContactEnrollments(contact.id);
    const mail = useContactMail(contact.id);
    const suppression = useSuppression(contact.email);
    const [enrolling, setEnrolling] = useState(false);
    const [chosen, setChosen] = useState(null);
    const reachable = Boolean(contact.email) && !suppression;

    return (
        <>
            {suppression && (
                <Notice tone="warning" icon="ban" text={describeSuppression(suppression)} />
            )}
            <ListSection
                title="Cadences"
                icon="layers"
                list={enrollments}
                empty={contact.email ? 'Not in a cadence.' : 'Add an email address to enrol them.'}
                action={
                    reachable &&
                    !enrollments.rows.some(isLiveEnrollment) && {
                        title: 'Enrol',
                        icon: 'add',
                        needsConnection: true,
                        onPress: () => setEnrolling(true),
                    }
                }
                renderRow={enrollment => (
                    <EnrollmentRow
                        enrollment={enrollment}
                        ownerName={nameOf(enrollment.ownerId)}
                        byCadence
                        onPress={setChosen}
                    />
                )}
            />
            <ListSection
                title="Mail"
                icon="mail"
                list={mail}
                empty="No mail yet."
                action={
                    reachable && {
                        title: 'Write',
                        icon: 'create',
                        onPress: () => navigation.push('Draft', { contactId: contact.id }),
                    }
                }
                renderRow={row => (
                    <MailRow
                        mail={row}
                        sender={row.ownerId === uid ? 'You' : nameOf(row.ownerId)}
                    />
                )}
            />
            {enrolling && (
                <CadenceChoiceSheet contact={contact} onClose={() => setEnrolling(false)} />
            )}
            {chosen && (
                <EnrollmentSheet
                    enrollment={chosen}
                    from="Contact"
                    onClose={() => setChosen(null)}
                />
            )}
        </>
    );
};

export default ContactMail;
