import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, Card, IconTile, ListSection } from '../../components';
import { useLayout } from '../../src/hooks/useLayout';
import { tint, useStyles } from '../../src/theme';

const byId =
    route =>
    ({ id }) => [route, { id }];

/** An action's kind → its look, and the screen on which it gets done. */
const KINDS = {
    reply: { icon: 'mail-unread', tone: 'success', go: reply => ['Draft', { id: reply.draftId }] },
    next_step: { icon: 'flag', tone: 'blue', go: byId('Opportunity') },
    cadence_step: { icon: 'paper-plane', tone: 'indigo', go: byId('Step') },
    overdue: { icon: 'calendar', tone: 'error', go: byId('OpportunityForm') },
    quiet: {
        icon: 'moon',
        tone: 'warning',
        go: deal => ['Draft', { opportunityId: deal.id }],
    },
    no_contact: { icon: 'person-add', tone: 'warning', go: byId('Opportunity') },
    no_next_step: { icon: 'footsteps', tone: 'warning', go: byId('NextStep') },
    one_contact: {
        icon: 'people',
        tone: 'warning',
        go: deal => [
            'Chat',
            { action: 'find_buyers', contextType: 'company', contextId: deal.companyId },
        ],
    },
    signal: { icon: 'flash', tone: 'purple', go: signal => ['Company', { id: signal.companyId }] },
};

const ActionRow = ({ action }) => {
    const styles = useStyles(stylesFor);
    const navigation = useNavigation();
    const { largeText } = useLayout();
    const { icon, tone, go } = KINDS[action.kind];
    return (
        <Card
            stripe={tone}
            style={styles.row}
            onPress={() => navigation.navigate(...go(action.record))}
        >
            {!largeText && <IconTile icon={icon} tone={tone} size={36} />}
            <View style={styles.texts}>
                <AppText bold lines={2}>
                    {action.title}
                </AppText>
                <AppText kind="small" lines={2}>
                    {action.reason}
                </AppText>
            </View>
            <View style={styles.verb}>
                <AppText kind="small" tone="purple" bold>
                    {action.verb}
                </AppText>
            </View>
        </Card>
    );
};

const renderAction = action => <ActionRow action={action} />;

const NextActions = ({ actions, waiting: { status, refresh }, shown }) => {
    const [all, setAll] = useState(false);
    return (
        <ListSection
            title="Next best actions"
            icon="checkmark-done"
            list={{ rows: all ? actions : actions.slice(0, shown), status, refresh }}
            renderRow={renderAction}
            empty="You’re all caught up. Replies, due steps, deals at risk and fresh signals will show here."
            action={
                actions.length > shown && {
                    title: all ? 'Show less' : `Show ${actions.length - shown} more`,
                    onPress: () => setAll(!all),
                }
            }
        />
    );
};

const stylesFor = palette => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
    texts: { flex: 1, gap: 1 },
    verb: {
        paddingHorizontal: 12,
        paddingVertical: 7,
        borderRadius: 20,
        backgroundColor: tint(palette.purple),
    },
});

export default NextActions;
