import { NEEDS_CONNECTION } from '@tackline/domain';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useOnline } from '../../src/hooks/useOnline';
import { deleteQuestion } from '../../src/utils/questions';

/** The props of a menu's Delete row, which closes the menu and asks before it calls `remove`. */
export const useDeletion = ({ noun, message, remove, onClose, onDeleted }) => {
    const online = useOnline();
    const { confirm, attempt } = useFeedback();
    return {
        label: `Delete ${noun}`,
        icon: 'trash',
        tone: 'error',
        disabled: !online,
        hint: online ? undefined : NEEDS_CONNECTION,
        onPress: async () => {
            onClose();
            const sure = await confirm(deleteQuestion(noun, message));
            if (sure && (await attempt(remove))) {
                onDeleted?.();
            }
        },
    };
};
