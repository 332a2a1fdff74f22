import { ActionButton, FormField, Notice, Page, ScrollBody, SubmitButton } from '../../components';
import { useChatActions } from '../../src/api/conversations';
import { useNoteActions } from '../../src/api/notes';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useDictation } from './useDictation';

const EXAMPLE =
    'They liked the demo and want a proposal. Budget is about 60k, and they hope to sign by the end of March. I’ll send pricing on Friday.';

/** The first step of a debrief. The words can be saved as a note with no model and no connection. */
const DebriefWords = ({ deal, heading, form, text, onProposal, onSaved }) => {
    const { notify } = useFeedback();
    const { proposeDebrief } = useChatActions();
    const { addNote } = useNoteActions();
    const setText = words =>
        form.setValue('text', words, { shouldValidate: Boolean(words.trim()) });
    const dictation = useDictation(text, setText);

    const type = words => {
        dictation.cancel();
        setText(words);
    };
    const propose = async values => {
        dictation.cancel();
        onProposal(await proposeDebrief(deal, values.text));
    };
    const saveNote = async values => {
        await addNote('opportunity', deal, values.text);
        notify('Note saved');
        onSaved();
    };

    return (
        <Page
            title="Debrief"
            footer={
                <SubmitButton
                    form={form}
                    icon="sparkles"
                    title="Suggest updates"
                    needsConnection
                    onSubmit={propose}
                />
            }
        >
            <ScrollBody gap={14}>
                {heading}
                <FormField
                    form={form}
                    name="text"
                    label="How did the meeting go?"
                    placeholder={EXAMPLE}
                    hint="Nothing changes until you have checked the suggestions."
                    rows={6}
                    onChange={type}
                />
                {dictation.notice && <Notice {...dictation.notice} />}
                <ActionButton
                    look={dictation.listening ? 'danger' : 'soft'}
                    icon={dictation.listening ? 'stop-circle' : 'mic'}
                    title={dictation.listening ? 'Stop dictating' : 'Dictate'}
                    onPress={dictation.toggle}
                />
                <ActionButton
                    look="quiet"
                    compact
                    title="Save as a note"
                    onPress={form.submitWith(saveNote)}
                />
            </ScrollBody>
        </Page>
    );
};

export default DebriefWords;
