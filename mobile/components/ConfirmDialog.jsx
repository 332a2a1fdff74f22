import { ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useLayout } from '../src/hooks/useLayout';
import { useStyles } from '../src/theme';
import ActionButton from './ActionButton';
import AppText from './AppText';
import Row from './Row';

const ConfirmDialog = ({ title, message, action, cancel = 'Cancel', danger, onAnswer }) => {
    const styles = useStyles(stylesFor);
    const { height } = useLayout();
    return (
        <Portal>
            <Modal
                visible
                onDismiss={() => onAnswer(false)}
                overlayAccessibilityLabel="Dismiss"
                contentContainerStyle={styles.surface}
            >
                <View role="alertdialog" aria-label={title} style={styles.dialog}>
                    <ScrollView
                        style={{ maxHeight: height / 2 }}
                        alwaysBounceVertical={false}
                        contentContainerStyle={styles.texts}
                    >
                        <AppText kind="heading">{title}</AppText>
                        {Boolean(message) && <AppText tone="secondary">{message}</AppText>}
                    </ScrollView>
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
    texts: { gap: 10 },
    buttons: { justifyContent: 'flex-end', marginTop: 8 },
});

export default ConfirmDialog;
