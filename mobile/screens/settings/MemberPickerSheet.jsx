import { AppText, OptionsSheet } from '../../components';
import { useMembers } from '../../src/api/team';
import { useSession } from '../../src/context/SessionContext';

/** Picks a member of the team other than `exceptId`, and calls `onPick(member)`. */
const MemberPickerSheet = ({ hint, exceptId, onPick, ...sheet }) => {
    const { uid } = useSession();
    const { rows } = useMembers();
    const options = rows
        .filter(member => member.id !== exceptId)
        .map(member => ({
            key: member.id,
            icon: 'person',
            label: member.id === uid ? `${member.name} (you)` : member.name,
            hint: member.email,
            onPress: () => onPick(member),
        }));

    return (
        <OptionsSheet options={options} {...sheet}>
            <AppText tone="secondary">{hint}</AppText>
        </OptionsSheet>
    );
};

export default MemberPickerSheet;
