import { useState } from 'react';
import { FactRow } from '../../components';
import { useMemberNames, useMembers, useTeamActions } from '../../src/api/team';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useSession } from '../../src/context/SessionContext';
import MemberPickerSheet from './MemberPickerSheet';

/** Says whose a record is. The team's owner can press it to give the record to someone else. */
const OwnerRow = ({ collection, record }) => {
    const { uid, user } = useSession();
    const { attempt, notify } = useFeedback();
    const { reassignRecord } = useTeamActions();
    const nameOf = useMemberNames();
    const hasOthers = useMembers().rows.some(member => member.id !== record.ownerId);
    const [picking, setPicking] = useState(false);
    const mayReassign = user.role === 'owner' && Boolean(record.ownerId) && hasOthers;

    const giveTo = member =>
        attempt(async () => {
            await reassignRecord(collection, record, member.id);
            notify(`Reassigned to ${member.name}`);
        });

    return (
        <>
            <FactRow
                icon="person-circle"
                label="Owner"
                value={record.ownerId && (record.ownerId === uid ? 'You' : nameOf(record.ownerId))}
                blank="No one yet"
                onPress={mayReassign ? () => setPicking(true) : undefined}
            />
            {picking && (
                <MemberPickerSheet
                    title="Reassign"
                    hint="Only its owner can change a record. Everyone on the team still sees it."
                    exceptId={record.ownerId}
                    onPick={giveTo}
                    onClose={() => setPicking(false)}
                />
            )}
        </>
    );
};

export default OwnerRow;
