import { useEffect, useEffectEvent, useState } from 'react';
import { CHAT_CONTEXT_TYPES, QUICK_ACTIONS } from '@tackline/domain';
import { LoadState, RecordPickerSheet } from '../../components';
import { useOnline } from '../../src/hooks/useOnline';
import { useShareLink } from '../../src/hooks/useShareLink';
import { useTask } from '../../src/hooks/useTask';
import ChatIntro from './ChatIntro';
import Composer from './Composer';
import ContextBar from './ContextBar';
import ConversationMenu from './ConversationMenu';
import { PICKER_TITLES } from './quickActionLooks';
import Transcript from './Transcript';
import { useChat } from './useChat';
import { useReplyActions } from './useReplyActions';

/** A chat inside a `Frame`, which is a Page or a tablet's pane. `params` are the Chat route's. */
const ChatView = ({ Frame, params, onStarted, onDeleted }) => {
    const online = useOnline();
    const chat = useChat(params, { onStarted, onAnswered: useReplyActions().finishQuickAction });
    const { conversation, chip, focus, messages } = chat;
    const action = params.id ? undefined : params.action;
    const preset = QUICK_ACTIONS[action];
    const [sheet, setSheet] = useState(preset && online && !params.contextId ? 'picker' : null);
    const share = useShareLink('conversation', params.id);
    const [ask] = useTask(chat.ask);
    const [stop] = useTask(chat.stop);
    const [setContext] = useTask(chat.setContext);
    const choose = () => setSheet('picker');
    const close = () => setSheet(null);

    const presetReady = Boolean(preset && focus.record && online);
    const askPreset = useEffectEvent(() =>
        ask({ action, text: preset.prompt(chip.contextName, chip.contextType) }),
    );
    useEffect(() => {
        if (presetReady) {
            askPreset();
        }
    }, [presetReady]);

    if (chat.status !== 'ready') {
        return (
            <Frame title="Copilot">
                <LoadState status={chat.status} onRetry={messages.refresh} />
            </Frame>
        );
    }

    const menu = {
        icon: 'ellipsis-horizontal',
        label: 'Conversation options',
        onPress: () => setSheet('menu'),
    };
    return (
        <Frame
            title={conversation?.title ?? 'New conversation'}
            actions={conversation ? [share, menu] : []}
            footer={
                <Composer
                    draftKey={params.id ?? params.contextId ?? 'new'}
                    busy={chat.busy}
                    onAsk={ask}
                    onStop={stop}
                />
            }
        >
            <ContextBar chip={chip} focus={focus} onChoose={choose} onClear={setContext} />
            {messages.status !== 'ready' || chat.turns.length > 0 ? (
                <Transcript chat={chat} onAsk={ask} />
            ) : (
                <ChatIntro chip={chip} action={action} onAsk={ask} onChoose={choose} />
            )}
            {sheet === 'picker' && (
                <RecordPickerSheet
                    title={PICKER_TITLES[preset?.type] ?? 'What is this about?'}
                    types={preset ? [preset.type] : CHAT_CONTEXT_TYPES}
                    onPick={setContext}
                    onClose={close}
                />
            )}
            {sheet === 'menu' && (
                <ConversationMenu
                    conversation={conversation}
                    onClose={close}
                    onDeleted={onDeleted}
                />
            )}
        </Frame>
    );
};

export default ChatView;
