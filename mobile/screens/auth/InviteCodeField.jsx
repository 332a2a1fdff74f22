import { FormField } from '../../components';

const InviteCodeField = props => (
    <FormField
        name="inviteCode"
        label="Invite code"
        icon="ticket"
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        {...props}
    />
);

export default InviteCodeField;
