import { recordLink } from '@tackline/domain';
import { useFeedback } from '../context/FeedbackContext';
import { useServices } from '../context/ServicesContext';

/** The header action that shares a record's link. `type` is a key of LINK_SEGMENTS. */
export const useShareLink = (type, id) => {
    const { config, sharing } = useServices();
    const { attempt, notify } = useFeedback();

    const share = async () => {
        const url = recordLink(config.webDomain, type, id);
        if ((await sharing.shareLink({ title: `Tackline ${type}`, url })) === 'copied') {
            notify('Link copied');
        }
    };

    return { icon: 'link', label: 'Share link', onPress: () => attempt(share) };
};
