import { useState } from 'react';
import { View } from 'react-native';
import { Pane } from '../../components';
import { useInView } from '../../src/context/ScreenContext';
import { useBackButton } from '../../src/hooks/useBackButton';
import { useStyles } from '../../src/theme';
import ChatView from './ChatView';
import ConversationList from './ConversationList';
import FolderSection from './FolderSection';
import FolderView from './FolderView';

/** A tablet's list beside the open `chat`, whose `key` changes when another one is opened. */
const SplitView = ({ chat, onOpen, onStarted }) => {
    const styles = useStyles(stylesFor);
    const [folderId, setFolderId] = useState(null);
    const leaveFolder = () => setFolderId(null);
    const clear = () => onOpen({ folderId });
    const list = { currentId: chat.params.id, onOpen, onCurrentDeleted: clear };
    useBackButton(leaveFolder, useInView(Boolean(folderId)));

    return (
        <View style={styles.panes}>
            <View style={styles.list}>
                {folderId ? (
                    <FolderView Frame={Pane} id={folderId} onBack={leaveFolder} {...list} />
                ) : (
                    <ConversationList header={<FolderSection onOpen={setFolderId} />} {...list} />
                )}
            </View>
            <ChatView
                key={chat.key}
                Frame={Pane}
                params={chat.params}
                onStarted={onStarted}
                onDeleted={clear}
            />
        </View>
    );
};

const stylesFor = palette => ({
    panes: { flex: 1, flexDirection: 'row' },
    list: { width: '44%', maxWidth: 400, borderRightWidth: 1, borderColor: palette.border },
});

export default SplitView;
