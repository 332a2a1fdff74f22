import { StyleSheet } from 'react-native';
import { DOCUMENT_KIND_LABELS } from '@tackline/domain';
import { AppText, Card, EmptyState, Glyph, Meter, Row, ScrollBody } from '../../components';
import { describeProgress } from './documentLooks';

// For a section that is written, being written, and still to come.
const MARKS = [
    { name: 'checkmark-circle', tone: 'success' },
    { name: 'create', tone: 'purple' },
    { name: 'ellipse', tone: 'muted' },
];

const GenerationProgress = ({ format, job }) => {
    const { done, total, sections = [] } = job?.progress ?? {};
    return (
        <ScrollBody gap={0}>
            <EmptyState
                icon="sparkles"
                title={`Writing your ${DOCUMENT_KIND_LABELS[format].toLowerCase()}`}
                hint="You can leave this screen. It will be in Studio when it’s ready."
            />
            <Card style={styles.card}>
                <AppText kind="row" aria-live="polite">
                    {describeProgress(job)}
                </AppText>
                <Meter
                    label="Sections written"
                    tone="purple"
                    share={done ? done / total : undefined}
                />
                {sections.map((name, index) => (
                    <Row key={name} gap={10}>
                        <Glyph {...MARKS[Math.sign(index - done) + 1]} />
                        <AppText grow bold={index === done} tone={index > done ? 'muted' : 'text'}>
                            {name}
                        </AppText>
                    </Row>
                ))}
            </Card>
        </ScrollBody>
    );
};

const styles = StyleSheet.create({ card: { gap: 12 } });

export default GenerationProgress;
