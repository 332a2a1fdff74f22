import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, Card, IconTile, Meter, Row } from '../../components';

const statusOf = ({ state, progress, problem }) =>
    ({
        sending: `Uploading… ${Math.floor(progress * 100)}%`,
        checking: 'Checking the file…',
    })[state] ?? problem;

const UploadRow = ({ upload, onRetry, onDiscard }) => {
    const { name, state, progress } = upload;
    const stopped = state === 'failed' || state === 'refused';
    const tone = stopped ? 'error' : 'blue';
    return (
        <Card stripe={tone} role="group" aria-label={name} style={styles.card}>
            <Row gap={12}>
                <IconTile icon={stopped ? 'alert-circle' : 'cloud-upload'} tone={tone} />
                <View style={styles.texts}>
                    <AppText kind="row" lines={2}>
                        {name}
                    </AppText>
                    <AppText kind="small" {...(stopped && { tone, role: 'alert' })}>
                        {statusOf(upload)}
                    </AppText>
                </View>
                {state === 'sending' && (
                    <ActionButton look="quiet" compact title="Cancel" onPress={onDiscard} />
                )}
            </Row>
            {stopped ? (
                <Row wrap style={styles.actions}>
                    <ActionButton look="quiet" compact title="Remove" onPress={onDiscard} />
                    {state === 'failed' && (
                        <ActionButton
                            look="soft"
                            compact
                            icon="refresh"
                            title="Retry"
                            onPress={onRetry}
                        />
                    )}
                </Row>
            ) : (
                <Meter
                    label={`Uploading ${name}`}
                    share={state === 'sending' ? progress : undefined}
                />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: 10 },
    texts: { flex: 1, gap: 2 },
    actions: { justifyContent: 'flex-end' },
});

export default UploadRow;
