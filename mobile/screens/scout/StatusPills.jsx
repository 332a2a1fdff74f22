import { Pill, WaitingPill } from '../../components';
import { useSession } from '../../src/context/SessionContext';

/** Whether a record is named, hidden or saved, and which teammate has it. */
const StatusPills = ({ record, ownerName }) => {
    const theirs = useSession().uid !== record.ownerId && Boolean(record.ownerId && ownerName);
    return (
        <>
            {record.named && <Pill text="Named" icon="star" tone="warning" />}
            {record.status === 'hidden' && <Pill text="Hidden" icon="eye-off" tone="secondary" />}
            {record.status === 'saved' && !record.named && !theirs && (
                <Pill text="Saved" icon="bookmark" tone="success" />
            )}
            {theirs && <Pill text={ownerName} icon="person" tone="indigo" />}
            {record.waiting && <WaitingPill />}
        </>
    );
};

export default StatusPills;
