import { postalAddressSchema } from '@tackline/domain';
import { AppText, Card, Notice, SubmitButton } from '../../components';
import { useMemberNames, useTeam, useTeamActions } from '../../src/api/team';
import { useSession } from '../../src/context/SessionContext';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import PostalAddressField from '../settings/PostalAddressField';

const WHY = 'Anti-spam law asks for your company’s postal address in cadence mail.';

/** Asks for the team's postal address for as long as it has none. */
const PostalAddressCard = () => {
    const { user } = useSession();
    const { record: team } = useTeam();
    const { editTeam } = useTeamActions();
    const nameOf = useMemberNames();
    const form = useSchemaForm(postalAddressSchema, { postalAddress: '' });

    if (!team || team.postalAddress?.trim()) {
        return null;
    }
    if (user.role !== 'owner') {
        return (
            <Notice
                tone="warning"
                text={`${WHY} Steps wait until ${nameOf(team.ownerId)} adds it in Settings.`}
            />
        );
    }
    return (
        <Card stripe="warning">
            <AppText kind="row">Add your postal address</AppText>
            <AppText kind="small">{WHY} It goes under each step.</AppText>
            <PostalAddressField form={form} />
            <SubmitButton
                form={form}
                look="soft"
                compact
                title="Save address"
                onSubmit={values => editTeam(team, values)}
            />
        </Card>
    );
};

export default PostalAddressCard;
