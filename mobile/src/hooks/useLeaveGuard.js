import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFeedback } from '../context/FeedbackContext';
import { DISCARD_QUESTION } from '../utils/questions';

/** Asks before the back button or a swipe discards changes, unless `mayLeave()` says otherwise. */
export const useLeaveGuard = (changed, mayLeave) => {
    const navigation = useNavigation();
    const { confirm } = useFeedback();

    usePreventRemove(changed, async ({ data }) => {
        if (mayLeave?.() || (await confirm(DISCARD_QUESTION))) {
            navigation.dispatch(data.action);
        }
    });
};
