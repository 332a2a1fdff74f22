import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { dayOf, formatDay } from '@tackline/domain';
import {
    AppText,
    Card,
    DeleteButton,
    FactRow,
    IconTile,
    Page,
    Pill,
    Row,
    ScrollBody,
    Section,
    WaitingPill,
} from '../../components';
import { useSession } from '../../src/context/SessionContext';
import { useShareLink } from '../../src/hooks/useShareLink';
import OwnerRow from '../settings/OwnerRow';
import DocumentActions from './DocumentActions';
import { describeDocument, tileOf } from './documentLooks';
import SourceCard from './SourceCard';

/** What every kind of document has around its content. */
const DocumentPage = ({ document, footer, scrollRef, children }) => {
    const navigation = useNavigation();
    const { timeZone } = useSession();
    const shareLink = useShareLink('document', document.id);
    const tile = tileOf(document);

    return (
        <Page title="Document" actions={[shareLink]} footer={footer}>
            <ScrollBody ref={scrollRef}>
                <Row gap={14}>
                    <IconTile {...tile} size={60} />
                    <View style={styles.heading}>
                        <AppText kind="heading" role="heading" aria-level={2} selectable>
                            {document.title}
                        </AppText>
                        <Row wrap gap={6}>
                            <Pill text={describeDocument(document)} tone={tile.tone} />
                            {Boolean(document.model) && (
                                <Pill icon="sparkles" tone="purple" text={document.model} />
                            )}
                            {document.waiting && <WaitingPill />}
                        </Row>
                    </View>
                </Row>
                <DocumentActions document={document} />
                {children}
                {document.sourceIds.length > 0 && (
                    <Section title="Sources">
                        {document.sourceIds.map(id => (
                            <SourceCard
                                key={id}
                                id={id}
                                onOpen={() => navigation.push('Document', { id })}
                            />
                        ))}
                    </Section>
                )}
                <Section title="Details">
                    <Card>
                        <OwnerRow collection="documents" record={document} />
                        <FactRow
                            icon="calendar"
                            label="Added"
                            value={formatDay(dayOf(document.createdAt, timeZone))}
                        />
                    </Card>
                </Section>
                <DeleteButton
                    collection="documents"
                    record={document}
                    noun="document"
                    message={
                        document.fileKey
                            ? 'Its file is removed too. What was generated from it stays.'
                            : undefined
                    }
                />
            </ScrollBody>
        </Page>
    );
};

const styles = StyleSheet.create({ heading: { flex: 1, gap: 6 } });

export default DocumentPage;
