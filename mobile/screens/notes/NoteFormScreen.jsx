import { COLLECTION_OF_TYPE, noteSchema } from '@tackline/domain';
import { DeleteButton, FormField, FormPage, RecordGate } from '../../components';
import { useRecord } from '../../src/api/live';
import { useNote, useNoteActions } from '../../src/api/notes';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { changedValues } from '../../src/utils/changedValues';

const NoteForm = ({ navigation, title, text = '', hint, onSave, children }) => {
    const form = useSchemaForm(noteSchema, { text });

    const save = async values => {
        if (changedValues(form, values).text) {
            await onSave(values.text);
        }
        navigation.goBack();
    };

    return (
        <FormPage title={title} form={form} onSubmit={save}>
            <FormField form={form} name="text" label="Note" hint={hint} rows={7} autoFocus />
            {children}
        </FormPage>
    );
};

const NewNote = ({ navigation, targetType, targetId }) => {
    const { addNote } = useNoteActions();
    return (
        <RecordGate title="New note" result={useRecord(COLLECTION_OF_TYPE[targetType], targetId)}>
            {target => (
                <NoteForm
                    navigation={navigation}
                    title="New note"
                    hint={`On ${target.name}. Your team can read it.`}
                    onSave={text => addNote(targetType, target, text)}
                />
            )}
        </RecordGate>
    );
};

const EditNote = ({ navigation, id }) => {
    const { editNote } = useNoteActions();
    return (
        <RecordGate title="Edit note" result={useNote(id)}>
            {note => (
                <NoteForm
                    navigation={navigation}
                    title="Edit note"
                    text={note.text}
                    onSave={text => editNote(note, text)}
                >
                    <DeleteButton collection="notes" record={note} noun="note" />
                </NoteForm>
            )}
        </RecordGate>
    );
};

const NoteFormScreen = ({ navigation, route: { params } }) =>
    params.id ? (
        <EditNote navigation={navigation} {...params} />
    ) : (
        <NewNote navigation={navigation} {...params} />
    );

export default NoteFormScreen;
