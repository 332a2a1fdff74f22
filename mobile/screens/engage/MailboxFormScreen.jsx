import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { mailboxSchema } from '@tackline/domain';
import {
    ActionButton,
    Chip,
    ChipRow,
    FormField,
    FormPage,
    Notice,
    RecordGate,
    Row,
    Section,
} from '../../components';
import { useMailbox, useMailboxActions } from '../../src/api/mailbox';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useSession } from '../../src/context/SessionContext';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';

const TLS_PORTS = { smtpPort: '465', imapPort: '993' };

const PROVIDERS = {
    Gmail: { smtpHost: 'smtp.gmail.com', imapHost: 'imap.gmail.com' },
    Fastmail: { smtpHost: 'smtp.fastmail.com', imapHost: 'imap.fastmail.com' },
    iCloud: { smtpHost: 'smtp.mail.me.com', smtpPort: '587', imapHost: 'imap.mail.me.com' },
};

const ServerFields = ({ form, protocol, name }) => (
    <Row style={styles.pair}>
        <FormField
            form={form}
            name={`${protocol}Host`}
            label={`${name} server`}
            kind="url"
            placeholder={`${protocol}.acme.com`}
            style={styles.host}
        />
        <FormField
            form={form}
            name={`${protocol}Port`}
            label={`${name} port`}
            kind="count"
            style={styles.port}
        />
    </Row>
);

const MailboxForm = ({ mailbox }) => {
    const navigation = useNavigation();
    const { user } = useSession();
    const { notify } = useFeedback();
    const { testMailbox, connectMailbox } = useMailboxActions();
    const known = { address: user.email, ...TLS_PORTS, ...mailbox };
    const form = useSchemaForm(
        mailboxSchema,
        Object.fromEntries(
            Object.keys(mailboxSchema.entries).map(name => [name, String(known[name] ?? '')]),
        ),
    );

    const fillIn = servers =>
        Object.entries({ ...TLS_PORTS, ...servers }).forEach(([name, value]) =>
            form.setValue(name, value, { shouldDirty: true, shouldValidate: true }),
        );
    const test = async values => {
        await testMailbox(values);
        notify('Sending and receiving both work');
    };
    const connect = async values => {
        await connectMailbox(values);
        notify(`Your mail now goes out from ${values.address}`);
        navigation.goBack();
    };

    return (
        <FormPage
            title="Connect mailbox"
            form={form}
            onSubmit={connect}
            submitTitle="Connect"
            needsConnection
        >
            <FormField
                form={form}
                name="address"
                next="password"
                label="Email address"
                icon="at"
                kind="email"
            />
            <FormField
                form={form}
                name="password"
                label="Mailbox password"
                icon="key"
                kind="password"
                hint="With two-step sign-in, make an app password at your provider."
            />
            <FormField
                form={form}
                name="username"
                label="Username"
                icon="person"
                kind="email"
                placeholder="Same as the address"
            />
            <Section title="Servers" small>
                <ChipRow>
                    {Object.entries(PROVIDERS).map(([name, servers]) => (
                        <Chip key={name} text={name} onPress={() => fillIn(servers)} />
                    ))}
                </ChipRow>
                <ServerFields form={form} protocol="smtp" name="SMTP" />
                <ServerFields form={form} protocol="imap" name="IMAP" />
            </Section>
            <ActionButton
                look="soft"
                icon="pulse"
                title="Test connection"
                needsConnection
                onPress={form.submitWith(test)}
            />
            <Notice
                icon="lock-closed"
                text="The password is encrypted on the server. Only answers to your outreach are kept, and nothing is marked as read."
            />
        </FormPage>
    );
};

const MailboxFormScreen = () => (
    <RecordGate title="Connect mailbox" result={useMailbox()}>
        {({ own }) => <MailboxForm mailbox={own} />}
    </RecordGate>
);

const styles = StyleSheet.create({
    pair: { alignItems: 'flex-start' },
    host: { flex: 5 },
    port: { flex: 2 },
});

export default MailboxFormScreen;
