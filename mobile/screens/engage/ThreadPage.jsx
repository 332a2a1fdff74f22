import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { describeSuppression, replySubject, UNSENT_STATES } from '@tackline/domain';
import {
    ActionButton,
    AppText,
    Chip,
    ChipCloud,
    Notice,
    Page,
    Pill,
    Row,
    ScrollBody,
} from '../../components';
import { useDraftActions, useThread } from '../../src/api/drafts';
import { useRecord } from '../../src/api/live';
import { useSuppression, useSuppressionActions } from '../../src/api/suppressions';
import { useMemberNames } from '../../src/api/team';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useSession } from '../../src/context/SessionContext';
import { useTask } from '../../src/hooks/useTask';
import { RECORD_KINDS } from '../../src/utils/recordKinds';
import DecisionCard from './DecisionCard';
import { mailLookOf } from './mailLooks';
import MailRow from './MailRow';
import { AnswerCard, SentCard } from './MessageCards';

const momentOf = message => message.receivedAt ?? message.sentAt ?? message.updatedAt;

const LinkChip = ({ type, id }) => {
    const navigation = useNavigation();
    const { collection, icon, route } = RECORD_KINDS[type];
    const { record } = useRecord(collection, id);
    return (
        record && (
            <Chip
                text={record.name}
                label={`Open ${record.name}`}
                icon={icon}
                trailingIcon="chevron-forward"
                onPress={() => navigation.navigate(route, { id })}
            />
        )
    );
};

/** A mail with the rest of its thread, newest first. Replies are seen by the sender alone. */
const ThreadPage = ({ mail }) => {
    const navigation = useNavigation();
    const { uid } = useSession();
    const nameOf = useMemberNames();
    const { attempt, confirm, notify } = useFeedback();
    const { closeReplies } = useDraftActions();
    const { blockAddress } = useSuppressionActions();
    const { mail: others, replies } = useThread(mail.threadId);
    const suppression = useSuppression(mail.to);

    const { threadId, contactId, opportunityId, companyId } = mail;
    const own = mail.ownerId === uid;
    const answerable = mail.state === 'sent' && !suppression;
    const waiting = replies.rows.some(reply => reply.open);
    const messages = [
        mail,
        ...others.rows.filter(({ id }) => id !== mail.id),
        ...replies.rows,
    ].sort((a, b) => momentOf(b) - momentOf(a));
    const lastReply = replies.rows.find(({ kind }) => kind === 'reply');
    const begun = others.rows.find(
        each => UNSENT_STATES.includes(each.state) && !each.enrollmentId,
    );

    const answer = () =>
        navigation.push(
            'Draft',
            begun
                ? { id: begun.id }
                : {
                      to: lastReply?.answerTo ?? mail.to,
                      subject: replySubject(mail.subject),
                      threadId,
                      contactId,
                      opportunityId,
                      companyId,
                  },
        );
    const [markDone, closing] = useTask(async () => {
        await closeReplies(threadId);
        notify('Taken off Today');
        navigation.goBack();
    });
    const block = async () =>
        (await confirm({
            title: `Stop all mail to ${mail.to}?`,
            message:
                'No one on your team can email this address until the team’s owner allows it again.',
            action: 'Stop mail',
            danger: true,
        })) && attempt(() => blockAddress(mail.to));

    const draw = message => {
        if (message.kind) {
            return <AnswerCard key={message.id} reply={message} />;
        }
        return message === mail || message.state === 'sent' ? (
            <SentCard key={message.id} mail={message} senderName={nameOf(message.ownerId)} />
        ) : (
            <MailRow key={message.id} mail={message} />
        );
    };

    return (
        <Page
            title={mail.state === 'sent' ? 'Thread' : 'Mail'}
            actions={[answerable && { icon: 'ban', label: 'Do not email', onPress: block }]}
            footer={
                (waiting || (own && answerable)) && (
                    <Row wrap>
                        {waiting && (
                            <ActionButton
                                look="soft"
                                icon="checkmark-done"
                                title="Mark done"
                                busy={closing}
                                style={styles.button}
                                onPress={markDone}
                            />
                        )}
                        {own && answerable && (
                            <ActionButton
                                icon="arrow-undo"
                                title={lastReply ? 'Reply' : 'Follow up'}
                                style={styles.button}
                                onPress={answer}
                            />
                        )}
                    </Row>
                )
            }
        >
            <ScrollBody gap={12}>
                <AppText kind="heading" role="heading" aria-level={2} selectable>
                    {mail.subject || 'No subject'}
                </AppText>
                <Row wrap gap={6}>
                    <Pill {...mailLookOf(mail)} />
                    {Boolean(mail.cadenceName) && (
                        <Pill text={mail.cadenceName} icon="layers" tone="indigo" />
                    )}
                </Row>
                {own && mail.state === 'unknown' && <DecisionCard mail={mail} />}
                {suppression && (
                    <Notice tone="warning" icon="ban" text={describeSuppression(suppression)} />
                )}
                {Boolean(contactId || opportunityId) && (
                    <ChipCloud>
                        <LinkChip type="contact" id={contactId} />
                        <LinkChip type="opportunity" id={opportunityId} />
                    </ChipCloud>
                )}
                {['offline', 'error'].includes(replies.status) && (
                    <Notice
                        tone="warning"
                        text="The rest of this thread hasn’t loaded."
                        action={{ title: 'Retry', onPress: replies.refresh }}
                    />
                )}
                {messages.map(draw)}
                {(others.hasMore || replies.hasMore) && (
                    <ActionButton
                        look="quiet"
                        title="Show older"
                        onPress={() => [others, replies].forEach(list => list.loadMore())}
                    />
                )}
            </ScrollBody>
        </Page>
    );
};

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

export default ThreadPage;
