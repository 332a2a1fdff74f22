import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { generationSchema } from '@tackline/domain';
import { ActionButton, Notice, Page, SubmitButton } from '../../components';
import { useDocumentActions } from '../../src/api/documents';
import { useJob } from '../../src/api/jobs';
import { useLeaveGuard } from '../../src/hooks/useLeaveGuard';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useTask } from '../../src/hooks/useTask';
import GenerateFields from './GenerateFields';
import GenerationProgress from './GenerationProgress';

const NO_CHOICES = { sourceIds: [], format: null, personaId: null, angle: '' };

/** Its route takes any of the choices, and the `jobId` of a generation to follow. */
const GenerateScreen = ({ navigation, route }) => {
    const { jobId: givenJobId = null, ...choices } = route.params ?? {};
    const { startGeneration, discardGeneration } = useDocumentActions();
    const form = useSchemaForm(generationSchema, { ...NO_CHOICES, ...choices });
    const [jobId, setJobId] = useState(givenJobId);
    const { record: job, status } = useJob(jobId);
    const focused = useIsFocused();
    const failed = job?.state === 'failed';
    const writing = !failed && status !== 'missing';

    useLeaveGuard(useFormState({ control: form.control }).isDirty && !writing);

    const documentId = job?.result?.documentId;
    useEffect(() => {
        if (documentId && focused) {
            navigation.replace('Document', { id: documentId });
        }
    }, [documentId, focused, navigation]);

    const [discard, discarding] = useTask(discardGeneration);

    const generate = async values => {
        setJobId(await startGeneration(values));
        form.reset(values);
        if (failed) {
            await discard(job.id);
        }
    };

    const footer = writing ? (
        <ActionButton
            look="quiet"
            title="Cancel"
            busy={discarding}
            needsConnection
            onPress={() => discard(jobId)}
        />
    ) : (
        <>
            {failed && <Notice tone="error" text={job.error} />}
            <SubmitButton
                form={form}
                icon="sparkles"
                title="Generate"
                needsConnection
                onSubmit={generate}
            />
        </>
    );

    return (
        <Page title="Generate" footer={footer}>
            {writing ? (
                <GenerationProgress format={form.getValues('format')} job={job} />
            ) : (
                <GenerateFields form={form} />
            )}
        </Page>
    );
};

export default GenerateScreen;
