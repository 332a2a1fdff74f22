import { countOf, dayOf, formatDay, TEAM_ROLE_LABELS } from '@tackline/domain';
import {
    AppText,
    Card,
    DetailBody,
    DetailHero,
    OptionRow,
    Page,
    Pill,
    Section,
    Segments,
} from '../../components';
import { useSignOut } from '../../src/api/account';
import { useMembers, useTeam, useTeamActions } from '../../src/api/team';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useServices } from '../../src/context/ServicesContext';
import { useSession } from '../../src/context/SessionContext';
import ConfirmAddressNotice from '../auth/ConfirmAddressNotice';

const THEME_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };

const Group = ({ title, children }) => (
    <Section title={title} small>
        <Card flush>{children}</Card>
    </Section>
);

const Hero = ({ user }) => (
    <DetailHero name={user.name} subtitle={user.email}>
        <Pill tone="purple" text={TEAM_ROLE_LABELS[user.role]} />
        {user.subscriptionStatus === 'trial' ? (
            <Pill
                tone="warning"
                text={`Trial until ${formatDay(dayOf(user.trialEndsAt, user.timeZone))}`}
            />
        ) : (
            <Pill tone="success" text="Active plan" />
        )}
    </DetailHero>
);

const SettingsScreen = ({ navigation }) => {
    const { config } = useServices();
    const { user } = useSession();
    const { record: team } = useTeam();
    const { rows: members } = useMembers();
    const { editProfile } = useTeamActions();
    const { attempt } = useFeedback();
    const signOut = useSignOut();

    const link = route => ({ opens: true, onPress: () => navigation.navigate(route) });
    const setTheme = theme => attempt(() => editProfile(user, { theme }));

    const personal = (
        <>
            <ConfirmAddressNotice />
            <Group title="You">
                <OptionRow
                    icon="person"
                    label="Profile"
                    hint="Name, time zone and signature"
                    {...link('Profile')}
                />
                <OptionRow
                    icon="mail"
                    tone="purple"
                    label="Mailbox"
                    hint="Send from your own address"
                    {...link('Mailbox')}
                />
            </Group>
            <Section title="Theme" small>
                <Segments options={THEME_LABELS} value={user.theme} onChange={setTheme} />
            </Section>
        </>
    );

    return (
        <Page title="Settings">
            <DetailBody hero={<Hero user={user} />} summary={personal}>
                <Group title="Your team">
                    <OptionRow
                        icon="business"
                        tone="indigo"
                        label="Company"
                        hint={team?.name}
                        {...link('CompanySettings')}
                    />
                    <OptionRow
                        icon="people"
                        label="Team"
                        hint={members.length ? countOf(members.length, 'member') : undefined}
                        {...link('Team')}
                    />
                    <OptionRow
                        icon="hand-left"
                        tone="warning"
                        label="Do not email"
                        hint="Addresses that opted out or bounced"
                        {...link('DoNotEmail')}
                    />
                    <OptionRow
                        icon="swap-vertical"
                        tone="success"
                        label="Import and export"
                        {...link('Transfer')}
                    />
                </Group>
                <Group title="Account">
                    <OptionRow
                        icon="trash"
                        tone="secondary"
                        label="Request data deletion"
                        {...link('Deletion')}
                    />
                    <OptionRow icon="log-out" tone="error" label="Sign out" onPress={signOut} />
                </Group>
                <AppText kind="small" tone="muted" center>
                    Billing is handled in your web account at {config.webDomain}.
                </AppText>
            </DetailBody>
        </Page>
    );
};

export default SettingsScreen;
