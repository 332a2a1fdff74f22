import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, Glyph, Tappable } from '../../components';
import { useDocument } from '../../src/api/documents';
import { useTask } from '../../src/hooks/useTask';
import { TOUCH_SIZE } from '../../src/theme';
import { useReplyActions } from './useReplyActions';

const Action = ({ icon, title, tone = 'blue', onPress }) => {
    const [press, busy] = useTask(onPress);
    return (
        <Tappable style={styles.action} disabled={busy} onPress={press}>
            <Glyph name={icon} size={16} tone={tone} />
            <AppText kind="small" tone={tone} bold>
                {title}
            </AppText>
        </Tappable>
    );
};

const ReplyActions = ({ reply, conversation }) => {
    const navigation = useNavigation();
    const { copy, saveDraft, saveDocument } = useReplyActions();
    const saved = useDocument(reply.id).record;
    return (
        <View style={styles.row}>
            <Action icon="copy" title="Copy" onPress={() => copy(reply)} />
            <Action icon="mail" title="Save as draft" onPress={() => saveDraft(reply)} />
            {saved ? (
                <Action
                    icon="checkmark-circle"
                    tone="success"
                    title="Open document"
                    onPress={() => navigation.navigate('Document', { id: saved.id })}
                />
            ) : (
                <Action
                    icon="document-text"
                    title="Save as document"
                    onPress={() => saveDocument(reply, conversation)}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 18 },
    action: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 5 },
});

export default ReplyActions;
