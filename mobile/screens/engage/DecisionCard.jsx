import { ActionButton, AppText, Card } from '../../components';
import { useDraftActions } from '../../src/api/drafts';
import { useTask } from '../../src/hooks/useTask';

/** Lets the seller settle a mail whose sending was never confirmed. */
const DecisionCard = ({ mail }) => {
    const { settleDraft } = useDraftActions();
    const [decide, busy] = useTask(wasSent => settleDraft(mail.id, wasSent));
    const button = { compact: true, needsConnection: true, disabled: busy };
    return (
        <Card stripe="warning">
            <AppText kind="row">Did this go out?</AppText>
            <AppText tone="secondary">
                {mail.error} If you send it again, they may get it twice.
            </AppText>
            <ActionButton {...button} title="Count it as sent" onPress={() => decide(true)} />
            <ActionButton
                {...button}
                look="soft"
                title="Reopen to send again"
                onPress={() => decide(false)}
            />
        </Card>
    );
};

export default DecisionCard;
