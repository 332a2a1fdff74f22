import { outgoingMailSchema, UNSENT_STATES } from '@tackline/domain';
import {
    AppText,
    Card,
    FactRow,
    FormField,
    FormPage,
    Notice,
    Page,
    RecordGate,
    ScrollBody,
} from '../../components';
import { useDraft, useDraftActions } from '../../src/api/drafts';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useSession } from '../../src/context/SessionContext';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';

const DraftEditor = ({ draft }) => {
    const { notify } = useFeedback();
    const { sendDraft } = useDraftActions();
    const form = useSchemaForm(outgoingMailSchema, {
        to: draft.to,
        subject: draft.subject,
        body: draft.body,
    });

    const send = async mail => {
        await sendDraft(draft.id, mail);
        notify(`Sent to ${mail.to}`);
    };

    return (
        <FormPage title="Draft" form={form} onSubmit={send} submitTitle="Send" needsConnection>
            {draft.state === 'failed' && <Notice tone="error" text={draft.error} />}
            <FormField form={form} name="to" label="To" icon="at" kind="email" />
            <FormField form={form} name="subject" label="Subject" icon="text" />
            <FormField form={form} name="body" label="Message" rows={12} />
        </FormPage>
    );
};

const MailView = ({ draft }) => (
    <Page title={draft.state === 'sent' ? 'Sent mail' : 'Mail'}>
        <ScrollBody gap={12}>
            <Card>
                <FactRow icon="at" label="To" value={draft.to} />
                <FactRow icon="text" label="Subject" value={draft.subject} />
            </Card>
            <Card>
                <AppText selectable>{draft.body}</AppText>
            </Card>
        </ScrollBody>
    </Page>
);

const DraftScreen = ({ route }) => {
    const { uid } = useSession();
    return (
        <RecordGate title="Draft" result={useDraft(route.params.id)}>
            {draft =>
                draft.ownerId === uid && UNSENT_STATES.includes(draft.state) ? (
                    <DraftEditor draft={draft} />
                ) : (
                    <MailView draft={draft} />
                )
            }
        </RecordGate>
    );
};

export default DraftScreen;
