import { useRef, useState } from 'react';
import {
    clipText,
    countOf,
    countOfKind,
    FALLBACK_COMPANY_NAME,
    IMPORT_KIND_LABELS,
    MAX_NAME_LENGTH,
    STAGE_LABELS,
} from '@tackline/domain';
import {
    ActionButton,
    AppText,
    ChoiceField,
    EmptyState,
    LoadState,
    Notice,
    Page,
    ScrollBody,
    Section,
    Segments,
    StepDots,
} from '../../components';
import { useImportPreview, useTransferActions } from '../../src/api/transfer';
import { useLeaveGuard } from '../../src/hooks/useLeaveGuard';
import { useOnline } from '../../src/hooks/useOnline';
import { useTask } from '../../src/hooks/useTask';
import ColumnsSection from './ColumnsSection';
import DateOrderSection from './DateOrderSection';
import LabelList from './LabelList';
import PlacementSection from './PlacementSection';
import ProblemList from './ProblemList';
import SampleRow from './SampleRow';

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
                    : { title: 'Try again', needsConnection: true, onPress: onRetry }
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
    const { fileKey, fileName } = route.params;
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
            fileName: clipText(fileName, MAX_NAME_LENGTH),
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
                <NoPreview error={error} onRetry={retry} onBack={navigation.goBack} />
            </Page>
        );
    }

    const { kind, sheets, obstacle } = preview;
    const change = changes => setReading({ ...reading, kind, sheet: preview.sheet, ...changes });
    const dateQuestion = preview.questions.find(({ about }) => about === 'dateOrder');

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
            <ScrollBody>
                <StepDots step={1} count={3} />
                <Section title={clipText(fileName, MAX_NAME_LENGTH)}>
                    <AppText kind="small">
                        {countOf(preview.rowCount, 'row')}. Nothing is saved until you import.
                    </AppText>
                    <Segments
                        options={IMPORT_KIND_LABELS}
                        value={reading.kind ?? kind}
                        onChange={wanted =>
                            wanted !== (reading.kind ?? kind) &&
                            setReading({ kind: wanted, sheet: preview.sheet })
                        }
                    />
                    {sheets.length > 1 && (
                        <ChoiceField
                            label="Sheet"
                            icon="grid"
                            options={{ ...sheets }}
                            value={String(reading.sheet ?? preview.sheet)}
                            onChange={sheet => setReading({ sheet: Number(sheet) })}
                        />
                    )}
                    {preview.hasUnknownCompanies && (
                        <Notice
                            tone="warning"
                            text={`Some rows name their company only by an ID that hasn’t been imported. Import your companies first, or those rows go under “${fallbackCompany}”.`}
                        />
                    )}
                </Section>
                {dateQuestion && (
                    <DateOrderSection
                        question={dateQuestion}
                        value={reading.dateOrder}
                        onChange={dateOrder => change({ dateOrder })}
                    />
                )}
                {preview.records.length > 0 && (
                    <Section title="First rows">
                        {preview.records.map(record => (
                            <SampleRow
                                key={record.line}
                                kind={kind}
                                record={record}
                                fallbackCompany={fallbackCompany}
                            />
                        ))}
                    </Section>
                )}
                <ProblemList problems={preview.problems} problemCount={preview.problemCount} />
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
            </ScrollBody>
        </Page>
    );
};

export default ImportPreviewScreen;
