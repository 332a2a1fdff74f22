import { useNavigation } from '@react-navigation/native';
import { DOCUMENT_KIND_LABELS, joinFacts } from '@tackline/domain';
import { IconButton, ListCard } from '../../components';
import { useDocumentActions } from '../../src/api/documents';
import { useTask } from '../../src/hooks/useTask';
import { describeProgress } from './documentLooks';

const GenerationRow = ({ job }) => {
    const navigation = useNavigation();
    const { discardGeneration } = useDocumentActions();
    const [dismiss, dismissing] = useTask(() => discardGeneration(job.id));
    const failed = job.state === 'failed';
    const tone = failed ? 'error' : 'purple';
    return (
        <ListCard
            icon={failed ? 'alert-circle' : 'sparkles'}
            tone={tone}
            stripe={tone}
            title={joinFacts(DOCUMENT_KIND_LABELS[job.input.format], job.input.angle)}
            subtitle={failed ? job.error : describeProgress(job)}
            accessory={
                failed && (
                    <IconButton
                        icon="close"
                        tone="muted"
                        label="Dismiss"
                        disabled={dismissing}
                        onPress={dismiss}
                    />
                )
            }
            onPress={() => navigation.navigate('Generate', { ...job.input, jobId: job.id })}
        />
    );
};

export default GenerationRow;
