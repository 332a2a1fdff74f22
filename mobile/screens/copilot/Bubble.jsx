import { View } from 'react-native';
import { AppText } from '../../components';
import { useStyles } from '../../src/theme';

/** The seller's `own` words, or whatever the copilot shows. */
const Bubble = ({ own, children, ...props }) => {
    const styles = useStyles(stylesFor);
    return (
        <View style={[styles.bubble, own ? styles.own : styles.other]} {...props}>
            {own ? (
                <AppText selectable style={styles.text}>
                    {children}
                </AppText>
            ) : (
                children
            )}
        </View>
    );
};

const stylesFor = palette => ({
    bubble: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: 20 },
    own: {
        maxWidth: '85%',
        alignSelf: 'flex-end',
        borderBottomRightRadius: 4,
        backgroundColor: palette.ownBubble,
    },
    other: { paddingVertical: 12, borderTopLeftRadius: 4, backgroundColor: palette.otherBubble },
    text: { fontSize: 16, lineHeight: 22 },
});

export default Bubble;
