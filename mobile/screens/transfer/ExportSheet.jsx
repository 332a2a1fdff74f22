import { useState } from 'react';
import { countOfKind, EXPORT_KIND_LABELS } from '@tackline/domain';
import {
    ActionButton,
    AppText,
    ListCard,
    Notice,
    Section,
    Segments,
    Sheet,
} from '../../components';
import { useJob } from '../../src/api/jobs';
import { useShareCsv, useTransferActions } from '../../src/api/transfer';
import { useSession } from '../../src/context/SessionContext';
import { useTask } from '../../src/hooks/useTask';
import JobProgress from './JobProgress';
import { KIND_LOOKS } from './looks';

const SCOPES = { mine: 'Mine', team: 'Whole team' };
const SEPARATORS = { ',': 'Comma', ';': 'Semicolon' };

const localSeparator = () => ((0.5).toLocaleString().includes(',') ? ';' : ',');

const ExportedFile = ({ kind, result }) => {
    const shareCsv = useShareCsv();
    const [share, sharing] = useTask(() => shareCsv(result.fileKey, result.fileName));
    return (
        <>
            <ListCard
                title={result.fileName}
                subtitle={countOfKind(result.count, kind)}
                {...KIND_LOOKS[kind]}
            />
            <ActionButton
                title="Save or share"
                icon="share"
                needsConnection
                busy={sharing}
                onPress={share}
            />
        </>
    );
};

const ExportOptions = ({ kind, onStarted }) => {
    const isOwner = useSession().user.role === 'owner';
    const { startExport } = useTransferActions();
    const [scope, setScope] = useState('mine');
    const [separator, setSeparator] = useState(localSeparator);
    const [start, starting] = useTask(async () =>
        onStarted((await startExport({ kind, scope, separator })).id),
    );
    return (
        <>
            {isOwner && (
                <Section title="Whose" small>
                    <Segments options={SCOPES} value={scope} onChange={setScope} />
                </Section>
            )}
            <Section title="Separator" small>
                <Segments options={SEPARATORS} value={separator} onChange={setSeparator} />
                <AppText kind="small">
                    Excel expects semicolons in countries that write 12,50 for twelve and a half.
                </AppText>
            </Section>
            <ActionButton title="Export" needsConnection busy={starting} onPress={start} />
        </>
    );
};

const ExportSheet = ({ kind, onClose }) => {
    const [jobId, setJobId] = useState(null);
    const job = useJob(jobId).record;
    const noun = EXPORT_KIND_LABELS[kind].toLowerCase();
    const isEmpty = job?.result?.count === 0;
    const choosing = !jobId || isEmpty || job?.state === 'failed';

    return (
        <Sheet title={`Export ${noun}`} onClose={onClose}>
            {Boolean(job?.error) && <Notice tone="error" text={job.error} />}
            {isEmpty && <Notice text={`There are no ${noun} to export.`} />}
            {choosing && <ExportOptions kind={kind} onStarted={setJobId} />}
            {!choosing &&
                (job?.result ? (
                    <ExportedFile kind={kind} result={job.result} />
                ) : (
                    <JobProgress
                        job={job}
                        label="Export progress"
                        starting={`Collecting ${noun}…`}
                    />
                ))}
        </Sheet>
    );
};

export default ExportSheet;
