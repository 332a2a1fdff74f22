import { AppText, Card, RecordGate } from '../../components';
import MarkdownText from '../../components/MarkdownText';
import { useDocument } from '../../src/api/documents';
import DocumentPage from './DocumentPage';
import PodcastPage from './PodcastPage';
import SourcePage from './SourcePage';

const WrittenPage = ({ document }) => (
    <DocumentPage document={document}>
        <Card>
            {document.kind === 'outreach' ? (
                <AppText selectable>{document.text}</AppText>
            ) : (
                <MarkdownText text={document.text} />
            )}
        </Card>
    </DocumentPage>
);

const PAGES = { source: SourcePage, podcast: PodcastPage };

const DocumentScreen = ({ route }) => (
    <RecordGate title="Document" result={useDocument(route.params.id)}>
        {document => {
            const Body = PAGES[document.kind] ?? WrittenPage;
            return <Body key={document.id} document={document} />;
        }}
    </RecordGate>
);

export default DocumentScreen;
