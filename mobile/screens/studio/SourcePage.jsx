import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
    formatCount,
    isImageSource,
    MAX_SOURCE_TEXT_LENGTH,
    MINUTE_MS,
    SOURCE_TEXT_PROBLEMS,
} from '@tackline/domain';
import { ActionButton, AppText, Card, Meter, Notice, Section } from '../../components';
import { useDocumentActions } from '../../src/api/documents';
import { useSession } from '../../src/context/SessionContext';
import { useTask } from '../../src/hooks/useTask';
import { useTick } from '../../src/hooks/useTick';
import DocumentPage from './DocumentPage';
import ImagePreview from './ImagePreview';

const SLOW_READING_MS = 5 * MINUTE_MS;

const extentOf = ({ textLength }) =>
    textLength > MAX_SOURCE_TEXT_LENGTH
        ? `the first ${formatCount(MAX_SOURCE_TEXT_LENGTH)} of its ${formatCount(textLength)}`
        : `all ${formatCount(textLength)}`;

const Reading = ({ since, retry }) => {
    const [now, setNow] = useState(Date.now);
    useTick(() => setNow(Date.now()));
    return now - since > SLOW_READING_MS ? (
        <Notice tone="warning" text="Reading is taking longer than it should" action={retry} />
    ) : (
        <Card style={styles.reading}>
            <AppText kind="row">Reading the text…</AppText>
            <Meter label="Reading the text" />
        </Card>
    );
};

const Excerpt = ({ document }) => (
    <Section title="Text">
        <Card>
            <AppText selectable>{document.text}</AppText>
        </Card>
        {document.textLength > document.text.length && (
            <AppText kind="small">
                This is the start. Search, the copilot and Generate use {extentOf(document)}{' '}
                characters.
            </AppText>
        )}
    </Section>
);

const Description = ({ document: { id, description }, isOwner }) => {
    const navigation = useNavigation();
    return (
        <Section title="Description">
            {description ? (
                <Card>
                    <AppText selectable>{description}</AppText>
                </Card>
            ) : (
                <AppText tone="secondary">
                    With a description from {isOwner ? 'you' : 'its owner'}, this file can be found
                    and used to generate.
                </AppText>
            )}
            {isOwner && !description && (
                <ActionButton
                    look="dashed"
                    icon="create"
                    title="Describe this file"
                    onPress={() => navigation.navigate('DocumentForm', { id })}
                />
            )}
        </Section>
    );
};

const SourcePage = ({ document }) => {
    const { textState } = document;
    const isOwner = useSession().uid === document.ownerId;
    const { rereadSource } = useDocumentActions();
    const [reread, busy] = useTask(() => rereadSource(document));
    const retry = isOwner && { title: 'Retry', busy, onPress: reread };
    const problem = SOURCE_TEXT_PROBLEMS[textState];

    return (
        <DocumentPage document={document}>
            {isImageSource(document) ? (
                <ImagePreview document={document} />
            ) : (
                problem && (
                    <Notice
                        tone="warning"
                        text={problem}
                        action={textState === 'failed' && retry}
                    />
                )
            )}
            {textState === 'reading' && <Reading since={document.syncedAt} retry={retry} />}
            {Boolean(problem || document.description) && (
                <Description document={document} isOwner={isOwner} />
            )}
            {Boolean(document.text) && <Excerpt document={document} />}
        </DocumentPage>
    );
};

const styles = StyleSheet.create({ reading: { gap: 10 } });

export default SourcePage;
