import { View } from 'react-native';
import { AppText, Chip, Row } from '../../components';
import { useStyles } from '../../src/theme';

const MessageBubble = ({ message, onSaveDraft }) => {
    const styles = useStyles(stylesFor);
    return (
        <View>
            <View style={[styles.bubble, styles[message.role]]}>
                <AppText selectable style={styles.text}>
                    {message.text}
                </AppText>
            </View>
            {message.state === 'done' && (
                <Row>
                    <Chip text="Save as draft" icon="mail" onPress={() => onSaveDraft(message)} />
                    <AppText kind="small" tone="muted">
                        {message.model}
                    </AppText>
                </Row>
            )}
        </View>
    );
};

const stylesFor = palette => ({
    bubble: { maxWidth: '88%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: 20 },
    user: { alignSelf: 'flex-end', borderBottomRightRadius: 4, backgroundColor: palette.ownBubble },
    assistant: {
        alignSelf: 'flex-start',
        borderBottomLeftRadius: 4,
        backgroundColor: palette.otherBubble,
    },
    text: { fontSize: 16, lineHeight: 22 },
});

export default MessageBubble;
