import { useNavigation } from '@react-navigation/native';
import { documentFromReply, mailFromReply, plainReply, QUICK_ACTIONS } from '@tackline/domain';
import { useDocumentActions } from '../../src/api/documents';
import { useDraftActions } from '../../src/api/drafts';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useCopy } from '../../src/hooks/useCopy';

/** What can be done with a reply. Each resolves to whether it worked. */
export const useReplyActions = () => {
    const navigation = useNavigation();
    const copyText = useCopy();
    const { attempt, notify } = useFeedback();
    const { addDraft } = useDraftActions();
    const { addDocument } = useDocumentActions();

    const copy = reply => copyText(plainReply(reply.text));

    const saveDraft = reply =>
        attempt(async () => {
            const { id } = await addDraft({ ...mailFromReply(reply.text), ...reply.addressee });
            if (navigation.isFocused()) {
                navigation.navigate('Draft', { id });
            } else {
                notify('Your draft is ready in Engage');
            }
        });

    const saveDocument = (reply, conversation) =>
        attempt(async () => {
            await addDocument(documentFromReply(reply, conversation));
            notify('Saved to Studio');
        });

    /** The last step of the quick action that asked for this reply, if it has one. */
    const finishQuickAction = (reply, conversation) =>
        reply.action === 'compose_outreach'
            ? saveDraft(reply)
            : QUICK_ACTIONS[reply.action]?.documentKind && saveDocument(reply, conversation);

    return { copy, saveDraft, saveDocument, finishQuickAction };
};
