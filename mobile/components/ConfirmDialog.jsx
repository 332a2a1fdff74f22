import { View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useStyles } from '../src/theme';
import ActionButton from './ActionButton';
import AppText from './AppText';
import Row from './Row';

const ConfirmDialog = ({ title, message, action, cancel = 'Cancel', danger, onAnswer }) => {
    const styles = useStyles(stylesFor);
    return (
        <Portal>
            <Modal
                visible
                onDismiss={() => onAnswer(false)}
                overlayAccessibilityLabel="Dismiss"
                contentContainerStyle={styles.surface}
            >
                <View role="alertdialog" aria-label={title} style={styles.dialog}>
                    <AppText kind="heading">{title}</AppText>
                    {Boolean(message) && <AppText tone="secondary">{message}</AppText>}
                    <Row wrap style={styles.buttons}>
                        <ActionButton
                            look="quiet"
                            compact
                            title={cancel}
                            onPress={() => onAnswer(false)}
                        />
                        <ActionButton
                            look={danger ? 'danger' : 'main'}
                            compact
                            title={action}
                            onPress={() => onAnswer(true)}
                        />
                    </Row>
                </View>
            </Modal>
        </Portal>
    );
};

const stylesFor = palette => ({
    surface: {
        alignSelf: 'center',
        width: '88%',
        maxWidth: 420,
        borderRadius: 24,
        backgroundColor: palette.card,
    },
    dialog: { padding: 20, gap: 10 },
    buttons: { justifyContent: 'flex-end', marginTop: 8 },
});

export default ConfirmDialog;
