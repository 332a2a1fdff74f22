import { ListCard, RecordList, TabPage } from '../../components';
import { useConversations } from '../../src/api/conversations';

const CopilotScreen = ({ navigation }) => {
    const startChat = () => navigation.navigate('Chat', {});
    return (
        <TabPage
            title="Copilot"
            action={{ icon: 'add', label: 'New conversation', onPress: startChat }}
        >
            <RecordList
                list={useConversations()}
                renderRow={chat => (
                    <ListCard
                        icon="chatbubbles"
                        tone="purple"
                        title={chat.title}
                        subtitle={chat.contextName}
                        onPress={() => navigation.navigate('Chat', { id: chat.id })}
                    />
                )}
                empty={{
                    icon: 'sparkles',
                    title: 'No conversations yet',
                    hint: 'Ask about an account, a deal or a contact.',
                    action: { title: 'Ask the copilot', onPress: startChat },
                }}
            />
        </TabPage>
    );
};

export default CopilotScreen;
