import { Fragment, useDeferredValue, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { suggestedQuestions } from '@tackline/domain';
import { ActionButton, AppText, Chip, ChipRow, LoadState } from '../../components';
import { useSession } from '../../src/context/SessionContext';
import { useOnline } from '../../src/hooks/useOnline';
import { GUTTER, readable } from '../../src/theme';
import { dayHeading } from '../../src/utils/moments';
import Bubble from './Bubble';
import Reply from './Reply';

const NEAR_THE_END = 40;
const SCREENFUL_OF_TEXT = 600;

// Turns that are drawn above do not move what is in view. This needs the turns to be the
// ScrollView's own children, which ScrollBody's are not.
const HOLD_THE_PLACE = { minIndexForVisible: 0 };

/** ScrollView props that keep the end in view, until the reader scrolls up within one `turn`. */
const useFollowTheEnd = turn => {
    const ref = useRef(null);
    const place = useRef({ offset: 0, leftAt: null });
    const follow = () =>
        place.current.leftAt !== turn && ref.current?.scrollToEnd({ animated: false });
    const onScroll = ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        const { y } = contentOffset;
        const atEnd = contentSize.height - layoutMeasurement.height - y < NEAR_THE_END;
        const leftAt = y < place.current.offset ? turn : place.current.leftAt;
        place.current = { offset: y, leftAt: atEnd ? null : leftAt };
    };
    return {
        ref,
        onScroll,
        scrollEventThrottle: 50,
        onContentSizeChange: follow,
        onLayout: follow,
    };
};

/** The index of the turn from which the rest about fill a phone's screen. */
const lastScreenful = turns => {
    let index = turns.length;
    for (let length = 0; index > 0 && length < SCREENFUL_OF_TEXT; index -= 1) {
        length += turns[index - 1].reply.text.length;
    }
    return index;
};

const Transcript = ({ chat, onAsk }) => {
    const session = useSession();
    const online = useOnline();
    const { turns, messages } = chat;
    const last = turns[turns.length - 1];
    // A conversation opens at its end, so that is painted before the earlier turns are drawn.
    const firstDrawn = useDeferredValue(0, lastScreenful(turns));
    const asked = turns.map(({ question }) => question);

    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={HOLD_THE_PLACE}
            contentContainerStyle={styles.turns}
            {...useFollowTheEnd(last?.question.id)}
        >
            {messages.status !== 'ready' && (
                <LoadState status={messages.status} onRetry={messages.refresh} />
            )}
            {messages.hasMore && (
                <ActionButton
                    look="quiet"
                    compact
                    title="Show earlier messages"
                    needsConnection
                    onPress={messages.loadMore}
                />
            )}
            {turns.slice(firstDrawn).map(({ question, reply }, index) => {
                const heading = dayHeading(question, asked[firstDrawn + index - 1], session);
                return (
                    <Fragment key={question.id}>
                        {heading && (
                            <AppText kind="label" center>
                                {heading}
                            </AppText>
                        )}
                        <Bubble own>{question.text}</Bubble>
                        <Reply
                            question={question}
                            reply={reply}
                            conversation={chat.conversation}
                            onRetry={question === last.question ? chat.retry : undefined}
                        />
                    </Fragment>
                );
            })}
            {online && last?.reply.state === 'done' && (
                <ChipRow>
                    {suggestedQuestions(chat.chip.contextType, asked).map(text => (
                        <Chip
                            key={text}
                            text={text}
                            icon="sparkles"
                            onPress={() => onAsk({ text })}
                        />
                    ))}
                </ChipRow>
            )}
        </ScrollView>
    );
};

const styles = StyleSheet.create({ turns: { ...readable, padding: GUTTER, gap: 12 } });

export default Transcript;
