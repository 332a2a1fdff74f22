import { joinTeamSchema } from '@tackline/domain';
import { AppText, FormSheet, Notice } from '../../components';
import { useTeamActions } from '../../src/api/team';
import { useSession } from '../../src/context/SessionContext';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import InviteCodeField from './InviteCodeField';

const JoinTeamSheet = ({ onClose }) => {
    const { user } = useSession();
    const { joinTeam } = useTeamActions();
    const form = useSchemaForm(joinTeamSchema, { inviteCode: '' });
    const join = ({ inviteCode }) => joinTeam(inviteCode).then(onClose);

    return (
        <FormSheet
            title="Join a team"
            form={form}
            submitTitle="Join"
            needsConnection
            onSubmit={join}
            onClose={onClose}
        >
            <AppText tone="secondary">
                Enter the code from the invite that was mailed to {user.email}.
            </AppText>
            {Boolean(user.onboardedAt) && (
                <Notice
                    tone="warning"
                    text="You’ll leave your present team. Its records, its plan and your connected mailbox don’t come with you, nor do changes that are still waiting on this phone."
                />
            )}
            <InviteCodeField
                form={form}
                enterKeyHint="go"
                onSubmitEditing={form.submitWith(join)}
            />
        </FormSheet>
    );
};

export default JoinTeamSheet;
