import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { defaultHeir } from '@tackline/domain';
import { ActionButton, AppText, Card, FactRow, Page, ScrollBody } from '../../components';
import { useAccountActions, useLeavePhone } from '../../src/api/account';
import { useMembers } from '../../src/api/team';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useSession } from '../../src/context/SessionContext';
import { useTask } from '../../src/hooks/useTask';
import MemberPickerSheet from './MemberPickerSheet';

const FATES = {
    seller: 'They stay with the team and go to its owner.',
    alone: 'You are the team’s only member, so they are erased too, with all of its files.',
    unknown:
        'They go to your longest-standing teammate, with the team. If you have none, they are erased too.',
};

const RecordsFate = props => (
    <FactRow icon="briefcase" label="Your accounts, deals and documents" {...props} />
);

const Succession = ({ chosen, onChoose }) => {
    const { uid } = useSession();
    const { rows } = useMembers();
    const [picking, setPicking] = useState(false);
    const heir = chosen ?? defaultHeir(rows, uid);

    return heir ? (
        <>
            <RecordsFate
                value={`They go to ${heir.name}, who becomes the team’s owner.`}
                onPress={() => setPicking(true)}
            />
            {picking && (
                <MemberPickerSheet
                    title="Who takes over?"
                    hint="This person gets your records and becomes the team’s owner."
                    exceptId={uid}
                    onPick={onChoose}
                    onClose={() => setPicking(false)}
                />
            )}
        </>
    ) : (
        <RecordsFate value={rows.length ? FATES.alone : FATES.unknown} />
    );
};

const DeletionScreen = () => {
    const { phase, user } = useSession();
    const { confirm, notify } = useFeedback();
    const { requestDeletion } = useAccountActions();
    const leave = useLeavePhone();
    const [heir, setHeir] = useState(null);
    const isOwner = user.role === 'owner';

    const [request, requesting] = useTask(async () => {
        const { ticketId } = await requestDeletion(heir?.id);
        await leave();
        notify(`Deletion requested. Your ticket is ${ticketId}.`);
    });

    const ask = async () => {
        const question = {
            title: 'Delete your data?',
            message:
                'You’ll be signed out now. Once the request is carried out, it can’t be undone.',
            action: 'Delete my data',
            danger: true,
        };
        if (await confirm(question)) {
            await request();
        }
    };

    return (
        <Page
            title="Request data deletion"
            footer={
                <ActionButton
                    look="danger"
                    icon="trash"
                    title="Request deletion"
                    needsConnection
                    busy={requesting}
                    onPress={ask}
                />
            }
        >
            <ScrollBody>
                <AppText tone="secondary">
                    This opens a ticket to erase the account of {user.email}, here and on the web.
                    We mail you the ticket’s number.
                </AppText>
                <Card style={styles.facts}>
                    <FactRow
                        icon="person"
                        tone="error"
                        label="Your personal data"
                        value="Your sign-in, profile, mailbox and copilot conversations are erased, and your name is taken off the team’s activity."
                    />
                    {isOwner && phase === 'ready' ? (
                        <Succession chosen={heir} onChoose={setHeir} />
                    ) : (
                        <RecordsFate value={isOwner ? FATES.unknown : FATES.seller} />
                    )}
                    {isOwner && (
                        <FactRow
                            icon="card"
                            tone="warning"
                            label="Billing"
                            value="This doesn’t cancel a plan. Do that in your web account first."
                        />
                    )}
                </Card>
            </ScrollBody>
        </Page>
    );
};

const styles = StyleSheet.create({ facts: { gap: 18 } });

export default DeletionScreen;
