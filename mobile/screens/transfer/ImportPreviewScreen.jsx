import { useRef, useState } from 'react';
import {
    clipText,
    countOfKind,
    FALLBACK_COMPANY_NAME,
    MAX_NAME_LENGTH,
    STAGE_LABELS,
} from '@tackline/domain';
import {
    ActionButton,
    DetailBody,
    EmptyState,
    LoadState,
    Notice,
    Page,
    ScrollBody,
    Section,
} from '../../components';
import { useImportPreview, useTransferActions } from '../../src/api/transfer';
import { useLeaveGuard } from '../../src/hooks/useLeaveGuard';
import { useOnline } from '../../src/hooks/useOnline';
import { useTask } from '../../src/hooks/useTask';
import ColumnsSection from './ColumnsSection';
import FileSummary from './FileSummary';
import LabelList from './LabelList';
import PlacementSection from './PlacementSection';

const TITLE = 'Check your file';
const AS_SUGGESTED = {};
const USUAL_PLACEMENT = {
    fallbackCompany: FALLBACK_COMPANY_NAME,
    named: false,
    assigning: false,
    owners: {},
};

const NoPreview = ({ error, onRetry, onBack }) => {
    const online = useOnline();
    if (!error) {
        return <LoadState status={online ? 'loading' : 'offline'} />;
    }
    return (
        <EmptyState
            icon="alert-circle"
            tone="error"
            title="Couldn’t read this file"
            hint={error.message}
            action={
                error.reason === 'bad_file'
                    ? { title: 'Choose another file', onPress: onBack }
                    : { title: 'Retry', needsConnection: true, onPress: onRetry }
            }
        />
    );
};

const StagesSection = ({ stages, chosen = {}, onChange }) => {
    const choiceFor = ({ key, stage }) => chosen[key] ?? stage;
    return (
        <Section title="Stages">
            {!stages.every(choiceFor) && (
                <Notice
                    tone="warning"
                    text="Choose a stage for the marked names, or their new deals start in Qualify."
                />
            )}
            <LabelList
                labels={stages}
                options={STAGE_LABELS}
                choiceFor={choiceFor}
                onChange={(key, stage) => onChange({ ...chosen, [key]: stage })}
            />
        </Section>
    );
};

const ImportPreviewScreen = ({ route, navigation }) => {
    const { fileKey } = route.params;
    const fileName = clipText(route.params.fileName, MAX_NAME_LENGTH);
    const { startImport } = useTransferActions();
    // A change of `reading` has the server read the file again. One of `placement` does not.
    const [reading, setReading] = useState(AS_SUGGESTED);
    const [placement, setPlacement] = useState(USUAL_PLACEMENT);
    const { preview, error, stale, retry } = useImportPreview(fileKey, reading);
    const online = useOnline();
    const fallbackCompany = placement.fallbackCompany.trim() || FALLBACK_COMPANY_NAME;

    const started = useRef(false);
    useLeaveGuard(reading !== AS_SUGGESTED || placement !== USUAL_PLACEMENT, () => started.current);
    const [start, starting] = useTask(async () => {
        const owners = (placement.assigning ? preview.owners : []).map(({ key, uid }) => [
            key,
            placement.owners[key] ?? uid,
        ]);
        const job = await startImport({
            key: fileKey,
            fileName,
            choices: {
                ...reading,
                kind: preview.kind,
                sheet: preview.sheet,
                named: placement.named,
                owners: Object.fromEntries(owners),
                fallbackCompany,
            },
        });
        started.current = true;
        navigation.replace('ImportResult', job);
    });

    if (!preview) {
        return (
            <Page title={TITLE}>
                <ScrollBody>
                    <NoPreview error={error} onRetry={retry} onBack={navigation.goBack} />
                </ScrollBody>
            </Page>
        );
    }

    const { kind, obstacle } = preview;
    const change = changes => setReading({ ...reading, kind, sheet: preview.sheet, ...changes });

    return (
        <Page
            title={TITLE}
            footer={
                <>
                    {Boolean(obstacle) && !stale && <Notice tone="warning" text={obstacle} />}
                    <ActionButton
                        title={
                            stale ? 'Checking…' : `Import ${countOfKind(preview.readyCount, kind)}`
                        }
                        needsConnection
                        disabled={Boolean(obstacle)}
                        busy={starting || (stale && online)}
                        onPress={start}
                    />
                </>
            }
        >
            <DetailBody
                summary={
                    <FileSummary
                        fileName={fileName}
                        preview={preview}
                        reading={reading}
                        fallbackCompany={fallbackCompany}
                        onChange={change}
                        onReadAs={setReading}
                    />
                }
            >
                <ColumnsSection key={kind} preview={preview} choices={reading} onChange={change} />
                {preview.stages.length > 0 && (
                    <StagesSection
                        stages={preview.stages}
                        chosen={reading.stages}
                        onChange={stages => change({ stages })}
                    />
                )}
                <PlacementSection
                    preview={preview}
                    placement={placement}
                    onChange={changes => setPlacement({ ...placement, ...changes })}
                />
            </DetailBody>
        </Page>
    );
};

export default ImportPreviewScreen;
