import { memo, useCallback, useState } from 'react';
import { dayOf, formatNearDay, timeOf } from '@tackline/domain';
import { AppText, IconButton, ListCard, Pill, RecordList, WaitingPill } from '../../components';
import { useConversations } from '../../src/api/conversations';
import { useSession } from '../../src/context/SessionContext';
import { RECORD_KINDS } from '../../src/utils/recordKinds';
import ConversationMenu from './ConversationMenu';

const ConversationRow = memo(({ conversation, current, onOpen, onMenu }) => {
    const { timeZone, today } = useSession();
    const { id, title, preview, contextType, contextName, updatedAt, waiting } = conversation;
    const { icon = 'sparkles', tone = 'purple' } = RECORD_KINDS[contextType] ?? {};
    const day = dayOf(updatedAt, timeZone);
    return (
        <ListCard
            icon={icon}
            tone={tone}
            title={title}
            subtitle={preview}
            stripe={current ? 'blue' : undefined}
            pills={
                <>
                    {!title.includes(contextName) && <Pill text={contextName} tone={tone} />}
                    <AppText kind="small" tone="muted">
                        {day === today ? timeOf(updatedAt, timeZone) : formatNearDay(day, today)}
                    </AppText>
                    {waiting && <WaitingPill />}
                </>
            }
            accessory={
                <IconButton
                    icon="ellipsis-horizontal"
                    size={18}
                    tone="secondary"
                    label={`Options for ${title}`}
                    onPress={() => onMenu(conversation)}
                />
            }
            onPress={() => onOpen({ id })}
            onLongPress={() => onMenu(conversation)}
        />
    );
});

/** All conversations or one folder's. On a tablet, `currentId` is the one open beside the list. */
const ConversationList = ({ folderId, header, currentId, onOpen, onCurrentDeleted }) => {
    const [menuFor, setMenuFor] = useState(null);
    const renderRow = useCallback(
        conversation => (
            <ConversationRow
                conversation={conversation}
                current={conversation.id === currentId}
                onOpen={onOpen}
                onMenu={setMenuFor}
            />
        ),
        [currentId, onOpen],
    );
    return (
        <>
            <RecordList
                list={useConversations(folderId)}
                header={header}
                renderRow={renderRow}
                empty={{
                    icon: folderId ? 'folder-open' : 'sparkles',
                    title: folderId ? 'This folder is empty' : 'No conversations yet',
                    hint: folderId
                        ? 'Start a conversation here, or move one in from its menu.'
                        : 'Ask about an account, a deal or a contact.',
                    action: { title: 'Start a conversation', onPress: () => onOpen({ folderId }) },
                }}
            />
            {menuFor && (
                <ConversationMenu
                    conversation={menuFor}
                    onClose={() => setMenuFor(null)}
                    onDeleted={menuFor.id === currentId ? onCurrentDeleted : undefined}
                />
            )}
        </>
    );
};

export default ConversationList;
