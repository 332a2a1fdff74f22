import { useState } from 'react';
import { LoadState, OptionsSheet } from '../../components';
import { useChatActions, useFolders } from '../../src/api/conversations';
import ConversationList from './ConversationList';
import NameSheet from './NameSheet';
import { useDeletion } from './useDeletion';

/** A folder's conversations inside a `Frame`. `onOpen` takes the Chat route's params. */
const FolderView = ({ Frame, id, onBack, ...list }) => {
    const folders = useFolders();
    const folder = folders.rows.find(each => each.id === id);
    const { renameFolder, deleteFolder } = useChatActions();
    const [sheet, setSheet] = useState(null);
    const close = () => setSheet(null);
    const deletion = useDeletion({
        noun: 'folder',
        message: 'Its conversations are kept.',
        remove: () => deleteFolder(folder),
        onClose: close,
        onDeleted: onBack,
    });

    if (!folder) {
        return (
            <Frame title="Folder" onBack={onBack}>
                <LoadState
                    status={folders.status === 'ready' ? 'missing' : folders.status}
                    onRetry={folders.refresh}
                />
            </Frame>
        );
    }
    return (
        <Frame
            title={folder.name}
            onBack={onBack}
            actions={[
                {
                    icon: 'add',
                    label: 'New conversation here',
                    onPress: () => list.onOpen({ folderId: id }),
                },
                {
                    icon: 'ellipsis-horizontal',
                    label: 'Folder options',
                    onPress: () => setSheet('menu'),
                },
            ]}
        >
            <ConversationList folderId={id} {...list} />
            {sheet === 'menu' && (
                <OptionsSheet
                    title={folder.name}
                    options={[
                        { label: 'Rename', icon: 'pencil', onPress: () => setSheet('rename') },
                        deletion,
                    ]}
                    onClose={close}
                />
            )}
            {sheet === 'rename' && (
                <NameSheet
                    title="Rename folder"
                    name={folder.name}
                    onSave={name => renameFolder(folder, name)}
                    onClose={close}
                />
            )}
        </Frame>
    );
};

export default FolderView;
