import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { QUICK_ACTIONS } from '@tackline/domain';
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
    // Looking up every reply's document would cost a read for each.
    const [maybeSaved, setMaybeSaved] = useState(
        Boolean(QUICK_ACTIONS[reply.action]?.documentKind),
    );
    const saved = useDocument(maybeSaved ? reply.id : null).record;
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
                    onPress={() => saveDocument(reply, conversation).then(setMaybeSaved)}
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
