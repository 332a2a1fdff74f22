import { chunk, countOfKind, formatCount, isJobActive } from '@tackline/domain';
import {
    ActionButton,
    EmptyState,
    Notice,
    Page,
    RecordGate,
    Row,
    ScrollBody,
    Section,
    StatTile,
    StepDots,
} from '../../components';
import { useJob } from '../../src/api/jobs';
import { useShareCsv, useTransferActions } from '../../src/api/transfer';
import { useLayout } from '../../src/hooks/useLayout';
import { useTask } from '../../src/hooks/useTask';
import JobProgress from './JobProgress';
import { OUTCOME_LOOKS } from './looks';
import ProblemList from './ProblemList';

const TITLE = 'Import';

const Running = ({ job }) => (
    <Page title={TITLE}>
        <ScrollBody gap={12}>
            <StepDots step={2} count={3} />
            <EmptyState icon="cloud-upload" title="Importing…" hint={job.input.fileName} />
            <JobProgress job={job} label="Import progress" starting="Reading the file…" />
            <Notice text="You can leave this screen or close the app. The import carries on." />
        </ScrollBody>
    </Page>
);

const Stopped = ({ job, navigation }) => {
    const { startImport } = useTransferActions();
    const [retry, retrying] = useTask(async () =>
        navigation.setParams(await startImport(job.input)),
    );
    return (
        <Page
            title={TITLE}
            footer={<ActionButton title="Retry" needsConnection busy={retrying} onPress={retry} />}
        >
            <ScrollBody>
                <EmptyState
                    icon="alert-circle"
                    tone="error"
                    title="The import stopped"
                    hint={job.error}
                />
                {job.progress?.done > 0 && (
                    <Notice text="The rows that were imported stay. A retry makes no duplicates." />
                )}
            </ScrollBody>
        </Page>
    );
};

const Finished = ({ job: { input, result }, navigation }) => {
    const shareCsv = useShareCsv();
    const { isTablet } = useLayout();
    const [share, sharing] = useTask(() => shareCsv(result.fileKey, 'import-problems.csv'));
    const tab = input.choices.kind === 'opportunities' ? 'Pipeline' : 'Scout';
    const allRefused = result.created + result.updated + result.unchanged === 0;
    const linked = ['companies', 'contacts']
        .filter(kind => result[kind])
        .map(kind => countOfKind(result[kind], kind));

    return (
        <Page
            title={TITLE}
            footer={
                <ActionButton
                    title={`Open ${tab}`}
                    onPress={() => navigation.popTo('Tabs', { screen: tab })}
                />
            }
        >
            <ScrollBody>
                <EmptyState
                    icon={allRefused ? 'alert-circle' : 'checkmark-circle'}
                    tone={allRefused ? 'warning' : 'success'}
                    title={allRefused ? 'No row was imported' : 'Import finished'}
                    hint={input.fileName}
                />
                <Section title="Rows">
                    {chunk(Object.entries(OUTCOME_LOOKS), isTablet ? 4 : 2).map(tiles => (
                        <Row key={tiles[0][0]} gap={10}>
                            {tiles.map(([outcome, { caption, tone }]) => (
                                <StatTile
                                    key={outcome}
                                    figure={formatCount(result[outcome])}
                                    caption={caption}
                                    tone={result[outcome] ? tone : 'muted'}
                                />
                            ))}
                        </Row>
                    ))}
                    {linked.length > 0 && (
                        <Notice text={`Also added for these rows: ${linked.join(' and ')}.`} />
                    )}
                    {tab === 'Scout' && !allRefused && (
                        <Notice text="Scout’s Saved filter lists them all, whatever their match score." />
                    )}
                </Section>
                <ProblemList
                    {...result}
                    action={{
                        title: 'Share report',
                        needsConnection: true,
                        busy: sharing,
                        onPress: share,
                    }}
                />
            </ScrollBody>
        </Page>
    );
};

const ImportResultScreen = ({ route, navigation }) => (
    <RecordGate title={TITLE} result={useJob(route.params.id)}>
        {job => {
            const Ended = job.result ? Finished : Stopped;
            return isJobActive(job) ? (
                <Running job={job} />
            ) : (
                <Ended job={job} navigation={navigation} />
            );
        }}
    </RecordGate>
);

export default ImportResultScreen;
