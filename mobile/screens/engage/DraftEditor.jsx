import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import {
    describeSuppression,
    MAX_BODY_LENGTH,
    MAX_SUBJECT_LENGTH,
    neverWentOut,
    outgoingMailSchema,
} from '@tackline/domain';
import {
    FormField,
    Notice,
    Page,
    RecordField,
    ScrollBody,
    Section,
    SubmitButton,
} from '../../components';
import { BLANK_DRAFT, useDraftActions, useThread } from '../../src/api/drafts';
import { useSuppression } from '../../src/api/suppressions';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useSession } from '../../src/context/SessionContext';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { deleteQuestion } from '../../src/utils/questions';
import { AnswerCard } from './MessageCards';
import RewritePanel from './RewritePanel';
import StepPanel from './StepPanel';
import { useAutosave } from './useAutosave';

const editableOf = mail =>
    Object.fromEntries(
        Object.entries(BLANK_DRAFT).map(([name, blank]) => [name, mail[name] ?? blank]),
    );

const LinkFields = ({ form }) => {
    const [contactId, companyId] = useWatch({
        control: form.control,
        name: ['contactId', 'companyId'],
    });
    const linkContact = contact => {
        form.setValue('companyId', contact.companyId);
        if (contact.email) {
            form.setValue('to', contact.email, { shouldValidate: true });
        }
    };
    return (
        <Section title="Linked to" small>
            <FormField
                form={form}
                as={RecordField}
                name="contactId"
                type="contact"
                label="Contact"
                optional
                onPick={linkContact}
            />
            <FormField
                form={form}
                as={RecordField}
                name="opportunityId"
                type="opportunity"
                label="Opportunity"
                companyId={(contactId && companyId) || undefined}
                optional
                onPick={deal => form.setValue('companyId', deal.companyId)}
            />
        </Section>
    );
};

/** Edits the draft `id`, or one that begins as `start`. `onSending` is told while a send runs. */
const DraftEditor = ({ id, draft, start, sending, onSending }) => {
    const navigation = useNavigation();
    const { user } = useSession();
    const { attempt, confirm, notify } = useFeedback();
    const { sendDraft, settleDraft, removeDraft } = useDraftActions();
    const mail = draft ?? start;
    const form = useSchemaForm(outgoingMailSchema, editableOf(mail));
    const save = useAutosave(form, { id, draft, start });
    const suppression = useSuppression(mail.to);
    const answered = useThread(mail.threadId).replies.rows.find(({ kind }) => kind === 'reply');
    const isStep = Boolean(mail.enrollmentId);

    const send = async values => {
        let sent = false;
        onSending(true);
        try {
            await save();
            const { state } = await sendDraft(id, values);
            sent = state === 'sent';
            if (state === 'failed') {
                notify('The mail wasn’t sent. Your draft is kept.', { tone: 'error' });
            }
        } finally {
            onSending(sent && navigation.isFocused());
        }
        if (sent) {
            notify(`Sent to ${values.to}`);
        }
        if (sent && navigation.isFocused()) {
            navigation.goBack();
        }
    };

    const discard = async () =>
        (await confirm(deleteQuestion('draft'))) &&
        attempt(async () => {
            await save();
            await removeDraft(id);
            navigation.goBack();
        });

    return (
        <Page
            title={isStep ? 'Cadence step' : 'Draft'}
            actions={[
                draft &&
                    neverWentOut(draft) && {
                        icon: 'trash',
                        label: 'Delete draft',
                        onPress: discard,
                    },
            ]}
            footer={
                <SubmitButton
                    form={form}
                    onSubmit={send}
                    title="Send"
                    icon="paper-plane"
                    needsConnection
                />
            }
        >
            <ScrollBody gap={14}>
                {mail.state === 'failed' && (
                    <Notice tone="error" text={`Not sent. ${mail.error}`} />
                )}
                {mail.mayHaveGone && (
                    <Notice
                        tone="warning"
                        text="An earlier try may have reached them."
                        action={{
                            title: 'Count as sent',
                            onPress: () => attempt(() => save().then(() => settleDraft(id, true))),
                        }}
                    />
                )}
                {isStep && (
                    <StepPanel enrollmentId={mail.enrollmentId} draftId={id} beforeSkip={save} />
                )}
                {suppression && (
                    <Notice tone="warning" icon="ban" text={describeSuppression(suppression)} />
                )}
                <FormField
                    form={form}
                    name="to"
                    next="subject"
                    label="To"
                    icon={isStep ? 'lock-closed' : 'at'}
                    kind="email"
                    maxLength={254}
                    readOnly={isStep || sending}
                />
                <FormField
                    form={form}
                    name="subject"
                    next="body"
                    label="Subject"
                    icon="text"
                    maxLength={MAX_SUBJECT_LENGTH}
                    readOnly={sending}
                />
                <FormField
                    form={form}
                    name="body"
                    label="Message"
                    rows={isStep ? 7 : 9}
                    maxLength={MAX_BODY_LENGTH}
                    readOnly={sending}
                    hint={[
                        'Saved as you type.',
                        user.signature && 'Your signature is added.',
                        isStep && 'It ends with an unsubscribe link.',
                    ]
                        .filter(Boolean)
                        .join(' ')}
                />
                <RewritePanel form={form} />
                {answered && (
                    <Section title="In reply to" small>
                        <AnswerCard reply={answered} />
                    </Section>
                )}
                {!isStep && <LinkFields form={form} />}
            </ScrollBody>
        </Page>
    );
};

export default DraftEditor;
