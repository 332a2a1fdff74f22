import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFeedback } from '../context/FeedbackContext';

/** Asks before the back button or a swipe discards changes, unless `mayLeave()` says otherwise. */
export const useLeaveGuard = (changed, mayLeave) => {
    const navigation = useNavigation();
    const { confirm } = useFeedback();

    usePreventRemove(changed, async ({ data }) => {
        const leave =
            mayLeave?.() ||
            (await confirm({
                title: 'Discard changes?',
                message: 'What you entered here hasn’t been saved.',
                action: 'Discard',
                cancel: 'Keep editing',
                danger: true,
            }));
        if (leave) {
            navigation.dispatch(data.action);
        }
    });
};
