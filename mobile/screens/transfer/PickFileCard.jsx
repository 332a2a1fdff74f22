import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
    formatCount,
    formatFileSize,
    IMPORT_EXTENSIONS,
    importFileProblem,
    MAX_IMPORT_ROWS,
    MAX_UPLOAD_BYTES,
} from '@tackline/domain';
import { ActionButton, AppText, Card, IconTile, Meter, Notice, Row } from '../../components';
import { useMediaStore } from '../../src/api/media';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useServices } from '../../src/context/ServicesContext';

const LIMITS = `CSV or XLSX, up to ${formatCount(MAX_IMPORT_ROWS)} rows or ${formatFileSize(MAX_UPLOAD_BYTES)}`;

/** Picks a file and uploads it, then opens its preview. */
const PickFileCard = () => {
    const navigation = useNavigation();
    const media = useMediaStore();
    const { filePicker } = useServices();
    const { explain } = useFeedback();
    const [upload, setUpload] = useState({});
    const running = useRef(null);
    const cancel = () => running.current?.abort();
    useEffect(() => () => running.current?.abort(), []);

    const send = async given => {
        let file = given;
        try {
            file ??= await filePicker.pick({ extensions: IMPORT_EXTENSIONS });
            if (!file || importFileProblem(file)) {
                setUpload({ problem: file && importFileProblem(file) });
                return;
            }
            running.current = new AbortController();
            setUpload({ sending: file });
            const key = await media.put(file, {
                signal: running.current.signal,
                onProgress: share => setUpload({ sending: file, share }),
            });
            setUpload({});
            navigation.navigate('ImportPreview', { fileKey: key, fileName: file.name });
        } catch (error) {
            const { message, reason } = explain(error);
            const failed = reason !== 'bad_file' && file;
            setUpload(reason === 'cancelled' ? {} : { problem: message, failed });
        }
    };

    return (
        <Card style={styles.card}>
            <Row gap={12}>
                <IconTile icon="cloud-upload" tone="purple" />
                <AppText kind="section" role="heading" aria-level={2} grow>
                    Move in from another CRM
                </AppText>
            </Row>
            <AppText tone="secondary">
                Bring an export from Salesforce, HubSpot, Pipedrive, Zoho, Apollo, LinkedIn, Google
                or Outlook, or a sheet of your own. Start with companies, then contacts, then deals.
            </AppText>
            {Boolean(upload.problem) && (
                <Notice
                    tone="error"
                    text={upload.problem}
                    action={upload.failed && { title: 'Retry', onPress: () => send(upload.failed) }}
                />
            )}
            {upload.sending ? (
                <>
                    <AppText bold lines={1}>
                        Uploading {upload.sending.name}
                    </AppText>
                    <Meter label="Upload progress" share={upload.share} tone="purple" />
                    <ActionButton look="quiet" compact title="Cancel" onPress={cancel} />
                </>
            ) : (
                <>
                    <ActionButton
                        title="Choose a file"
                        icon="folder-open"
                        needsConnection
                        onPress={send}
                    />
                    <AppText kind="small" tone="muted" center>
                        {LIMITS}
                    </AppText>
                </>
            )}
        </Card>
    );
};

const styles = StyleSheet.create({ card: { padding: 16, gap: 12 } });

export default PickFileCard;
