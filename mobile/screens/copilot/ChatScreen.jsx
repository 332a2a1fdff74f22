import { Page } from '../../components';
import ChatView from './ChatView';

const ChatScreen = ({ navigation, route }) => (
    <ChatView
        Frame={Page}
        params={route.params ?? {}}
        onStarted={id => navigation.setParams({ id })}
        onDeleted={navigation.goBack}
    />
);

export default ChatScreen;
