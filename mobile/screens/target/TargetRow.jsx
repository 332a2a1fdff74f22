import { ListCard, Pill, WaitingPill } from '../../components';
import { nameOfTarget, TARGET_KINDS } from './targetKinds';

const SHOWN_TAGS = 4;

/** An ICP, a solution or a persona in a list. */
const TargetRow = ({ collection, record, ...card }) => {
    const kind = TARGET_KINDS[collection];
    const warning = kind.warning?.(record);
    const tags = kind.tags(record);
    return (
        <ListCard
            icon={kind.icon}
            tone={kind.tone}
            title={nameOfTarget(record)}
            subtitle={kind.describe(record)}
            pills={
                (warning || record.waiting || tags.length > 0) && (
                    <>
                        {warning && <Pill text={warning} icon="warning" tone="warning" />}
                        {tags.slice(0, SHOWN_TAGS).map(tag => (
                            <Pill key={tag} text={tag} tone={kind.tone} />
                        ))}
                        {tags.length > SHOWN_TAGS && (
                            <Pill text={`${tags.length - SHOWN_TAGS} more`} tone="secondary" />
                        )}
                        {record.waiting && <WaitingPill />}
                    </>
                )
            }
            {...card}
        />
    );
};

export default TargetRow;
