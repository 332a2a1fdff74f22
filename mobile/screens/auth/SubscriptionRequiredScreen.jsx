import { ActionButton, Card, FactRow } from '../../components';
import { useSignOut } from '../../src/api/account';
import { usePlanCheck } from '../../src/api/subscription';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useServices } from '../../src/context/ServicesContext';
import { useSession } from '../../src/context/SessionContext';
import { useTask } from '../../src/hooks/useTask';
import WelcomePage from './WelcomePage';

const SubscriptionRequiredScreen = () => {
    const { config } = useServices();
    const { user } = useSession();
    const { notify } = useFeedback();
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
            <Card>
                <FactRow icon="person" label="Signed in as" value={user.email} />
                <FactRow icon="globe" label="Web account" value={config.webDomain} />
            </Card>
            <ActionButton title="Retry" icon="refresh" busy={checking} onPress={retry} />
            <ActionButton look="quiet" compact title="Sign out" onPress={signOut} />
        </WelcomePage>
    );
};

export default SubscriptionRequiredScreen;
