import { StyleSheet, View } from 'react-native';
import ActionButton from './ActionButton';
import AppText from './AppText';
import IconTile from './IconTile';

/** `action` holds the props of the one button. */
const EmptyState = ({ icon, tone = 'purple', title, hint, action }) => (
    <View style={styles.state}>
        <IconTile icon={icon} tone={tone} size={72} round />
        <AppText kind="heading" center style={styles.spaced}>
            {title}
        </AppText>
        {Boolean(hint) && (
            <AppText tone="secondary" center>
                {hint}
            </AppText>
        )}
        {action && <ActionButton compact style={styles.spaced} {...action} />}
    </View>
);

const styles = StyleSheet.create({
    state: {
        alignItems: 'center',
        alignSelf: 'center',
        maxWidth: 420,
        gap: 8,
        paddingHorizontal: 16,
        paddingVertical: 40,
    },
    spaced: { marginTop: 8 },
});

export default EmptyState;
