import { useCallback, useState } from 'react';
import { TabPage } from '../../components';
import { useLayout } from '../../src/hooks/useLayout';
import ConversationList from './ConversationList';
import FolderSection from './FolderSection';
import SplitView from './SplitView';

const CopilotScreen = ({ navigation }) => {
    const { isTablet } = useLayout();
    const [chat, setChat] = useState({ key: 0, params: {} });
    const open = useCallback(
        params =>
            isTablet
                ? setChat(({ key }) => ({ key: key + 1, params }))
                : navigation.navigate('Chat', params),
        [isTablet, navigation],
    );
    return (
        <TabPage
            title="Copilot"
            action={{ icon: 'add', label: 'New conversation', onPress: () => open({}) }}
        >
            {isTablet ? (
                <SplitView
                    chat={chat}
                    onOpen={open}
                    onStarted={id => setChat({ ...chat, params: { id } })}
                />
            ) : (
                <ConversationList
                    header={<FolderSection onOpen={id => navigation.navigate('Folder', { id })} />}
                    onOpen={open}
                />
            )}
        </TabPage>
    );
};

export default CopilotScreen;
