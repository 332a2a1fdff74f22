import { useNavigation } from '@react-navigation/native';
import { useRecordActions } from '../src/api/records';
import { useFeedback } from '../src/context/FeedbackContext';
import { useSession } from '../src/context/SessionContext';
import { useTask } from '../src/hooks/useTask';
import { deleteQuestion } from '../src/utils/questions';
import ActionButton from './ActionButton';

/** Asks, deletes a record and goes back. Only the record's owner sees it. */
const DeleteButton = ({ collection, record, noun, message, onDeleted }) => {
    const navigation = useNavigation();
    const { uid } = useSession();
    const { confirm, notify } = useFeedback();
    const { deleteRecord } = useRecordActions();
    const [remove, busy] = useTask(async () => {
        await deleteRecord(collection, record.id);
        (onDeleted ?? navigation.goBack)();
        notify(`Deleted the ${noun}`);
    });
    const ask = async () => (await confirm(deleteQuestion(noun, message))) && remove();

    return record.ownerId === uid ? (
        <ActionButton
            look="danger"
            icon="trash"
            title={`Delete ${noun}`}
            busy={busy}
            needsConnection
            onPress={ask}
        />
    ) : null;
};

export default DeleteButton;
