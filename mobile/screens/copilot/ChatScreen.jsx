import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
    COLLECTION_OF_TYPE,
    COPILOT_FAILURE,
    mailFromReply,
    MAX_QUESTION_LENGTH,
    NEEDS_CONNECTION,
} from '@tackline/domain';
import { IconButton, Notice, Page, Pill, Row, ScrollBody, TextField } from '../../components';
import { useCompanyContacts } from '../../src/api/contacts';
import { useChatActions, useChatMessages, useConversation } from '../../src/api/conversations';
import { useDraftActions } from '../../src/api/drafts';
import { useRecord } from '../../src/api/live';
import { useOnline } from '../../src/hooks/useOnline';
import { useTask } from '../../src/hooks/useTask';
import MessageBubble from './MessageBubble';

const ChatScreen = ({ navigation, route }) => {
    const online = useOnline();
    const scroller = useRef(null);
    const [id, setId] = useState(route.params.id);
    const [text, setText] = useState('');
    const { contextType, contextId } = useConversation(id).record ?? route.params;
    const { record: focus } = useRecord(COLLECTION_OF_TYPE[contextType], contextId);
    const companyId = focus ? (focus.companyId ?? focus.id) : null;
    const contact = useCompanyContacts(companyId).rows.find(
        each => each.email && each.status === 'saved',
    );
    const messages = useChatMessages(id).rows;
    const { startConversation, addQuestion, requestReply } = useChatActions();
    const { addDraft } = useDraftActions();

    const [ask, asking] = useTask(async () => {
        const question = text.trim();
        const chatId =
            id ??
            (
                await startConversation(question, {
                    contextType,
                    contextId,
                    contextName: focus?.name,
                })
            ).id;
        setId(chatId);
        const message = await addQuestion(chatId, question);
        setText('');
        await requestReply(message);
    });

    const [saveDraft] = useTask(async message => {
        const draft = await addDraft({
            ...mailFromReply(message.text),
            to: contact?.email ?? '',
            contactId: contact?.id ?? null,
            opportunityId: contextType === 'opportunity' ? contextId : null,
            companyId,
        });
        navigation.navigate('Draft', { id: draft.id });
    });

    return (
        <Page
            title="Copilot"
            footer={
                <Row>
                    <TextField
                        aria-label="Ask the copilot"
                        placeholder={online ? 'Ask the copilot' : NEEDS_CONNECTION}
                        value={text}
                        onChange={setText}
                        maxLength={MAX_QUESTION_LENGTH}
                        style={styles.input}
                    />
                    <IconButton
                        icon="arrow-up"
                        filled
                        label="Send question"
                        disabled={!text.trim() || asking || !online}
                        onPress={ask}
                    />
                </Row>
            }
        >
            <ScrollBody
                ref={scroller}
                gap={10}
                onContentSizeChange={() => scroller.current.scrollToEnd()}
            >
                {focus && (
                    <Row>
                        <Pill text={focus.name} icon="link" tone="purple" />
                    </Row>
                )}
                {[...messages]
                    .reverse()
                    .map(message =>
                        message.state === 'failed' ? (
                            <Notice key={message.id} tone="error" text={COPILOT_FAILURE} />
                        ) : (
                            <MessageBubble
                                key={message.id}
                                message={message}
                                onSaveDraft={saveDraft}
                            />
                        ),
                    )}
            </ScrollBody>
        </Page>
    );
};

const styles = StyleSheet.create({ input: { flex: 1 } });

export default ChatScreen;
