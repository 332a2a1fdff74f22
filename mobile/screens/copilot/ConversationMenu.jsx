import { useState } from 'react';
import { Card, OptionRow, Sheet } from '../../components';
import { useChatActions, useFolders } from '../../src/api/conversations';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useTask } from '../../src/hooks/useTask';
import NameSheet from './NameSheet';
import { useDeletion } from './useDeletion';

const NO_FOLDER = { id: null, name: 'No folder' };

/** Renames, moves or deletes a conversation. */
const ConversationMenu = ({ conversation, onClose, onDeleted }) => {
    const { notify } = useFeedback();
    const { editConversation, deleteConversation, addFolder } = useChatActions();
    const folders = [NO_FOLDER, ...useFolders().rows];
    const current = folders.find(({ id }) => id === conversation.folderId) ?? NO_FOLDER;
    const [step, setStep] = useState('menu');
    const deletion = useDeletion({
        noun: 'conversation',
        message: 'Drafts and documents that you saved from it stay.',
        remove: () => deleteConversation(conversation),
        onClose,
        onDeleted,
    });
    const [move] = useTask(async folder => {
        await editConversation(conversation, { folderId: folder.id });
        onClose();
        notify(folder.id ? `Moved to ${folder.name}` : 'Now in no folder');
    });

    const steps = {
        menu: (
            <Sheet key="menu" title={conversation.title} onClose={onClose}>
                <Card flush>
                    <OptionRow label="Rename" icon="pencil" onPress={() => setStep('rename')} />
                    <OptionRow
                        label="Move to folder"
                        hint={current.name}
                        icon="folder"
                        onPress={() => setStep('move')}
                    />
                    <OptionRow {...deletion} />
                </Card>
            </Sheet>
        ),
        rename: (
            <NameSheet
                title="Rename conversation"
                name={conversation.title}
                onSave={title => editConversation(conversation, { title })}
                onClose={onClose}
            />
        ),
        move: (
            <Sheet key="move" title="Move to folder" onClose={onClose}>
                <Card flush>
                    {folders.map(folder => (
                        <OptionRow
                            key={folder.id ?? ''}
                            label={folder.name}
                            icon={folder.id ? 'folder' : 'chatbubbles'}
                            selected={folder === current}
                            onPress={() => move(folder)}
                        />
                    ))}
                    <OptionRow
                        label="New folder"
                        icon="add"
                        tone="purple"
                        onPress={() => setStep('newFolder')}
                    />
                </Card>
            </Sheet>
        ),
        newFolder: (
            <NameSheet
                title="New folder"
                onSave={async name => move(await addFolder(name))}
                onClose={onClose}
            />
        ),
    };
    return steps[step];
};

export default ConversationMenu;
