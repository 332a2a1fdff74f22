import { useFeedback } from '../context/FeedbackContext';
import { useServices } from '../context/ServicesContext';

/** Gives a function that puts a text on the clipboard, and says so. */
export const useCopy = () => {
    const { clipboard } = useServices();
    const { attempt, notify } = useFeedback();
    return text =>
        attempt(async () => {
            await clipboard.copy(text);
            notify('Copied');
        });
};
