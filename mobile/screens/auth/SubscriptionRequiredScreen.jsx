import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton, Card, FactRow, Notice, Row } from '../../components';
import { useSignOut } from '../../src/api/account';
import { usePlanCheck } from '../../src/api/subscription';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useServices } from '../../src/context/ServicesContext';
import { useSession } from '../../src/context/SessionContext';
import { useTask } from '../../src/hooks/useTask';
import ConfirmAddressNotice from './ConfirmAddressNotice';
import JoinTeamSheet from './JoinTeamSheet';
import WelcomePage from './WelcomePage';

const SubscriptionRequiredScreen = ({ navigation }) => {
    const { config } = useServices();
    const { user } = useSession();
    const { notify } = useFeedback();
    const [joining, setJoining] = useState(false);
    const checkPlan = usePlanCheck();
    const signOut = useSignOut();
    const [retry, checking] = useTask(async () => {
        if (!(await checkPlan())) {
            notify('Your team still has no plan or trial.', { tone: 'warning' });
        }
    });

    return (
        <WelcomePage
            title="Subscription Required"
            hint="Your team has no active plan or trial. Billing is handled in your web account: start or renew a plan there, then retry here."
        >
            {Boolean(user.removedFrom) && (
                <Notice tone="warning" text={`You’re no longer on the ${user.removedFrom} team.`} />
            )}
            <Card>
                <FactRow icon="person" label="Signed in as" value={user.email} />
                <FactRow icon="globe" label="Web account" value={config.webDomain} />
            </Card>
            <ActionButton title="Retry" icon="refresh" busy={checking} onPress={retry} />
            <ActionButton
                look="soft"
                icon="people"
                title="Join a team"
                onPress={() => setJoining(true)}
            />
            <ConfirmAddressNotice />
            <Row wrap style={styles.exits}>
                <ActionButton look="quiet" compact title="Sign out" onPress={signOut} />
                <ActionButton
                    look="quiet"
                    compact
                    title="Request data deletion"
                    onPress={() => navigation.navigate('Deletion')}
                />
            </Row>
            {joining && <JoinTeamSheet onClose={() => setJoining(false)} />}
        </WelcomePage>
    );
};

const styles = StyleSheet.create({ exits: { justifyContent: 'center' } });

export default SubscriptionRequiredScreen;
