import { DAILY_SEND_LIMIT } from '@tackline/domain';
import {
    ActionButton,
    AppText,
    Card,
    FactRow,
    Notice,
    Page,
    RecordGate,
    ScrollBody,
    Section,
} from '../../components';
import { useMailbox, useMailboxActions } from '../../src/api/mailbox';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useSession } from '../../src/context/SessionContext';
import { useTask } from '../../src/hooks/useTask';
import { formatMoment } from '../../src/utils/moments';

const OwnMailbox = ({ mailbox, onEdit }) => {
    const session = useSession();
    const { confirm } = useFeedback();
    const [disconnect, busy] = useTask(useMailboxActions().disconnectMailbox);
    const ask = async () =>
        (await confirm({
            title: 'Disconnect this mailbox?',
            message:
                'Its password is deleted, and replies that arrive there no longer stop your cadences.',
            action: 'Disconnect',
            danger: true,
        })) && disconnect();

    return (
        <Section title="Your own mailbox" small>
            {Boolean(mailbox.problem) && <Notice tone="error" text={mailbox.problem} />}
            <Card>
                <FactRow icon="at" tone="purple" label="Sends from" value={mailbox.address} />
                <FactRow
                    icon="arrow-up"
                    label="Outgoing server"
                    value={`${mailbox.smtpHost}:${mailbox.smtpPort}`}
                />
                <FactRow
                    icon="arrow-down"
                    label="Incoming server"
                    value={`${mailbox.imapHost}:${mailbox.imapPort}`}
                />
                <FactRow
                    icon="time"
                    tone="success"
                    label="Last checked for replies"
                    value={formatMoment(mailbox.checkedAt, session)}
                />
            </Card>
            <ActionButton look="soft" icon="create" title="Change connection" onPress={onEdit} />
            <ActionButton
                look="danger"
                title="Disconnect mailbox"
                busy={busy}
                needsConnection
                onPress={ask}
            />
        </Section>
    );
};

const SharedMailbox = ({ address, onEdit }) => {
    const { user } = useSession();
    return (
        <Section title="Tackline’s mailbox" small>
            <Card>
                <FactRow icon="person" tone="purple" label="Sends as" value={user.name} />
                <FactRow
                    icon="at"
                    label="Sends from"
                    value={address}
                    blank="Not set up on this server"
                />
            </Card>
            <AppText tone="secondary">
                Replies come back to Today. To send from your own address and get them in your inbox
                too, connect your mailbox.
            </AppText>
            <ActionButton icon="link" title="Connect your mailbox" onPress={onEdit} />
        </Section>
    );
};

const MailboxScreen = ({ navigation }) => {
    const edit = () => navigation.navigate('MailboxForm');
    return (
        <RecordGate title="Mailbox" result={useMailbox()}>
            {({ own, sharedAddress }) => (
                <Page title="Mailbox">
                    <ScrollBody>
                        {own ? (
                            <OwnMailbox mailbox={own} onEdit={edit} />
                        ) : (
                            <SharedMailbox address={sharedAddress} onEdit={edit} />
                        )}
                        <Section title="Safeguards" small>
                            <Card>
                                <FactRow
                                    icon="speedometer"
                                    tone="warning"
                                    label="Daily limit"
                                    value={`${DAILY_SEND_LIMIT} mails, from midnight UTC`}
                                />
                                <FactRow
                                    icon="ban"
                                    tone="error"
                                    label="Do not email"
                                    value="Opt-outs and dead addresses"
                                    onPress={() => navigation.navigate('DoNotEmail')}
                                />
                            </Card>
                        </Section>
                    </ScrollBody>
                </Page>
            )}
        </RecordGate>
    );
};

export default MailboxScreen;
