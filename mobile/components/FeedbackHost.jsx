import { startTransition, useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { asAppError } from '../src/api/errors';
import { FeedbackContext } from '../src/context/FeedbackContext';
import { useServices } from '../src/context/ServicesContext';
import ConfirmDialog from './ConfirmDialog';
import ToastCard from './ToastCard';

/** Draws the toasts and questions that screens ask for through `useFeedback`. */
const FeedbackHost = ({ children }) => {
    const { crashes } = useServices();
    const [toast, setToast] = useState(null);
    const [question, setQuestion] = useState(null);
    const clearToast = useCallback(() => setToast(null), []);

    const feedback = useMemo(() => {
        // The change that a toast reports is painted first.
        const notify = (message, options) =>
            startTransition(() => setToast({ message, ...options }));
        const explain = thrown => {
            const error = asAppError(thrown);
            if (error.reason === 'unexpected') {
                crashes.report(error.cause);
            }
            return error;
        };
        const attempt = async work => {
            try {
                await work();
                return true;
            } catch (error) {
                notify(explain(error).message, { tone: 'error' });
                return false;
            }
        };
        const confirm = asked => {
            Keyboard.dismiss();
            return new Promise(onAnswer => setQuestion({ ...asked, onAnswer })).finally(() =>
                setQuestion(null),
            );
        };
        return { notify, explain, attempt, confirm };
    }, [crashes]);

    return (
        <FeedbackContext value={feedback}>
            {children}
            {question && <ConfirmDialog {...question} />}
            {toast && <ToastCard toast={toast} onDone={clearToast} />}
        </FeedbackContext>
    );
};

export default FeedbackHost;
