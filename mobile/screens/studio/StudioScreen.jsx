import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GENERATED_FORMATS } from '@tackline/domain';
import {
    ActionButton,
    ChoiceChips,
    Notice,
    Page,
    RecordList,
    Row,
    Toolbar,
} from '../../components';
import { useDocuments, useOpenGenerations } from '../../src/api/documents';
import { useMemberNames } from '../../src/api/team';
import { useUploads } from '../../src/api/uploads';
import { useSession } from '../../src/context/SessionContext';
import DocumentRow from './DocumentRow';
import { KIND_FILTERS, KIND_LOOKS } from './documentLooks';
import GenerationRow from './GenerationRow';
import UploadRow from './UploadRow';
import { useSourcePicker } from './useSourcePicker';

const UPLOAD_HINT =
    'Upload case studies, specs and brand documents: PDF, DOCX, TXT or images, up to 25 MB each.';

const EMPTY_HINTS = {
    source: UPLOAD_HINT,
    account_plan: 'Build one with the Account plan tile on Coach.',
    poc: 'Build one with the POC document tile on Coach.',
};

const emptyStateOf = kind =>
    kind
        ? {
              icon: KIND_LOOKS[kind].icon,
              title: `Nothing in ${KIND_LOOKS[kind].plural} yet`,
              hint: EMPTY_HINTS[kind] ?? 'Generate writes one from your sources.',
          }
        : { icon: 'color-wand', title: 'No documents yet', hint: UPLOAD_HINT };

const StudioScreen = ({ navigation }) => {
    const [kind, setKind] = useState();
    const list = useRef(null);
    const { uid } = useSession();
    const nameOf = useMemberNames();
    const documents = useDocuments(kind);
    const uploads = useUploads();
    const picker = useSourcePicker(uploads);

    // An upload or a generation shares its id with its document, which then takes its place.
    const hasArrived = ({ id }) => documents.rows.some(document => document.id === id);
    const sending = uploads.rows.filter(upload => !hasArrived(upload));
    const writing = useOpenGenerations().filter(job => !hasArrived(job));
    const busy = sending.length + writing.length > 0;

    // The server may have added a file whose answer never reached the phone.
    const settledId = uploads.rows.find(row => row.state === 'failed' && hasArrived(row))?.id;
    const { discard } = uploads;
    useEffect(() => {
        if (settledId) {
            discard(settledId);
        }
    }, [settledId, discard]);

    const showNewUpload = () => {
        setKind(shown => (shown === 'source' ? shown : undefined));
        list.current?.scrollToOffset({ offset: 0 });
    };
    const retry = ({ id, file }) => (file ? picker.retry(id) : picker.pick(() => discard(id)));

    const renderRow = useCallback(
        document => (
            <DocumentRow
                document={document}
                ownerName={document.ownerId !== uid && nameOf(document.ownerId)}
            />
        ),
        [uid, nameOf],
    );

    const footer = (
        <>
            {picker.problem && (
                <Notice
                    tone="error"
                    text={picker.problem}
                    action={{ title: 'OK', onPress: picker.dismiss }}
                />
            )}
            <Row wrap gap={12}>
                <ActionButton
                    look="soft"
                    icon="cloud-upload"
                    title="Upload"
                    needsConnection
                    style={styles.button}
                    onPress={() => picker.pick(showNewUpload)}
                />
                <ActionButton
                    icon="sparkles"
                    title="Generate"
                    needsConnection
                    style={styles.button}
                    onPress={() =>
                        navigation.navigate(
                            'Generate',
                            GENERATED_FORMATS.includes(kind) ? { format: kind } : {},
                        )
                    }
                />
            </Row>
        </>
    );

    const underWay = (
        <View style={styles.underWay}>
            {sending.map(upload => (
                <UploadRow
                    key={upload.id}
                    upload={upload}
                    onRetry={() => retry(upload)}
                    onDiscard={() => discard(upload.id)}
                />
            ))}
            {writing.map(job => (
                <GenerationRow key={job.id} job={job} />
            ))}
        </View>
    );

    return (
        <Page
            title="Studio"
            actions={[
                {
                    icon: 'megaphone',
                    label: 'Brand voice',
                    onPress: () => navigation.navigate('BrandVoice'),
                },
                { icon: 'search', label: 'Search', onPress: () => navigation.navigate('Search') },
            ]}
            footer={footer}
        >
            <Toolbar>
                <ChoiceChips options={KIND_FILTERS} value={kind} onChange={setKind} />
            </Toolbar>
            <RecordList
                ref={list}
                list={documents}
                header={busy ? underWay : null}
                empty={busy ? null : emptyStateOf(kind)}
                renderRow={renderRow}
            />
        </Page>
    );
};

const styles = StyleSheet.create({ button: { flexGrow: 1 }, underWay: { gap: 10 } });

export default StudioScreen;
