import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { COPILOT_FAILURE, COPILOT_FAILURE_HINTS } from '@tackline/domain';
import { ActionButton, AppText, Chip, ChipRow, Glyph, Notice, Pill, Row } from '../../components';
import MarkdownText from '../../components/MarkdownText';
import { usePalette } from '../../src/theme';
import { RECORD_KINDS } from '../../src/utils/recordKinds';
import Bubble from './Bubble';
import Buyers from './Buyers';
import ReplyActions from './ReplyActions';

const Sources = ({ sources }) => {
    const navigation = useNavigation();
    return (
        <ChipRow>
            <AppText kind="label" style={styles.sourcesLabel}>
                Sources
            </AppText>
            {sources.map(({ type, id, name }) => (
                <Chip
                    key={`${type}/${id}`}
                    text={name}
                    label={`Source: ${name}`}
                    icon={RECORD_KINDS[type].icon}
                    onPress={() => navigation.navigate(RECORD_KINDS[type].route, { id })}
                />
            ))}
        </ChipRow>
    );
};

const Failure = ({ question, reason, conversation, retry }) => {
    const navigation = useNavigation();
    const hint = COPILOT_FAILURE_HINTS[reason];
    const [text, more] = reason === 'not_configured' ? [hint] : [COPILOT_FAILURE, hint];
    const link = { [`${conversation.contextType}Id`]: conversation.contextId };
    return (
        <View style={styles.reply}>
            <Notice tone="error" text={text} action={retry} />
            {more && <AppText kind="small">{more}</AppText>}
            {question.action === 'compose_outreach' && (
                <ActionButton
                    look="soft"
                    compact
                    icon="create"
                    title="Write it myself"
                    onPress={() => navigation.navigate('Draft', link)}
                />
            )}
        </View>
    );
};

/** The copilot's side of a turn. Only the last turn has `onRetry`. */
const Reply = ({ question, reply, conversation, onRetry }) => {
    const palette = usePalette();
    const { state, text } = reply;
    const retry = onRetry && { title: 'Retry', needsConnection: true, onPress: onRetry };
    if (state === 'failed') {
        return (
            <Failure
                question={question}
                reason={reply.reason}
                conversation={conversation}
                retry={retry}
            />
        );
    }
    return (
        <View style={styles.reply}>
            <Row gap={6} style={styles.byline}>
                <Glyph name="sparkles" size={15} tone="purple" />
                <AppText kind="small" bold>
                    Copilot
                </AppText>
                {Boolean(reply.model) && <Pill text={reply.model} tone="purple" />}
            </Row>
            {Boolean(text) && (
                <Bubble aria-busy={state === 'streaming'}>
                    <MarkdownText text={text} />
                </Bubble>
            )}
            {state === 'streaming' && (
                <Row aria-live="polite">
                    <ActivityIndicator color={palette.purple} aria-hidden />
                    <AppText kind="small">{text ? 'Writing…' : 'Reading your records…'}</AppText>
                </Row>
            )}
            {state === 'stopped' && (
                <Notice icon="stop-circle" text="Stopped before the end." action={retry} />
            )}
            {state === 'done' && reply.buyers && <Buyers {...reply.buyers} />}
            {state === 'done' && !reply.buyers && (
                <View>
                    {reply.sources.length > 0 && <Sources sources={reply.sources} />}
                    <ReplyActions reply={reply} conversation={conversation} />
                </View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    reply: { gap: 6 },
    byline: { minHeight: 22 },
    sourcesLabel: { alignSelf: 'center' },
});

export default Reply;
