import { useState } from 'react';
import { hasOwnText, sourceDocumentSchema, writtenDocumentSchema } from '@tackline/domain';
import { FormField, FormPage, RecordGate } from '../../components';
import { useDocument, useDocumentActions } from '../../src/api/documents';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';

const TITLE = 'Edit document';

const TEXT_HINTS = {
    podcast: 'Start each turn with the speaker’s name and a colon, as in “Host: Welcome”.',
    outreach: 'The “Subject:” line becomes the draft’s subject.',
};
const MARKDOWN_HINT = 'Use ## for a heading, - for a list and **two stars** for bold.';

const bodyFieldOf = document =>
    document.kind === 'source'
        ? {
              name: 'description',
              label: 'Description',
              rows: 8,
              hint: hasOwnText(document)
                  ? 'Generate uses this together with the file’s text.'
                  : 'Say what the file shows, with any figures. Generate uses this in its place.',
          }
        : {
              name: 'text',
              label: 'Text',
              rows: 18,
              hint: TEXT_HINTS[document.kind] ?? MARKDOWN_HINT,
          };

const DocumentForm = ({ navigation, document }) => {
    const { editDocument } = useDocumentActions();
    // Only what differs from this is saved, so a field changed elsewhere meanwhile is kept.
    const [opened] = useState(document);
    const body = bodyFieldOf(document);
    const form = useSchemaForm(
        document.kind === 'source' ? sourceDocumentSchema : writtenDocumentSchema,
        {
            title: opened.title,
            [body.name]: opened[body.name],
        },
    );

    const save = async values => {
        await editDocument(opened, values);
        navigation.goBack();
    };

    return (
        <FormPage title={TITLE} form={form} onSubmit={save}>
            <FormField form={form} name="title" label="Title" icon="text" />
            <FormField form={form} {...body} />
        </FormPage>
    );
};

const DocumentFormScreen = ({ navigation, route }) => (
    <RecordGate title={TITLE} result={useDocument(route.params.id)}>
        {document => <DocumentForm navigation={navigation} document={document} />}
    </RecordGate>
);

export default DocumentFormScreen;
