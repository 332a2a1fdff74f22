import { Card, ListCard, OptionRow, Page, ScrollBody, Section, Segments } from '../../components';
import { useSignOut } from '../../src/api/account';
import { useTeamActions } from '../../src/api/team';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useSession } from '../../src/context/SessionContext';
import { useLook } from '../../src/theme';

const THEME_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };

const SettingsScreen = () => {
    const { user } = useSession();
    const { choice, choose } = useLook();
    const { editProfile } = useTeamActions();
    const { attempt } = useFeedback();
    const signOut = useSignOut();

    const setTheme = theme =>
        attempt(() => Promise.all([choose(theme), editProfile(user, { theme })]));

    return (
        <Page title="Settings">
            <ScrollBody>
                <ListCard title={user.name} subtitle={user.email} />
                <Section title="Theme" small>
                    <Segments options={THEME_LABELS} value={choice} onChange={setTheme} />
                </Section>
                <Card flush>
                    <OptionRow icon="log-out" tone="error" label="Sign out" onPress={signOut} />
                </Card>
            </ScrollBody>
        </Page>
    );
};

export default SettingsScreen;
