import { Notice } from '../../../components';

const NOTICES = {
    more: { text: 'There may be more matches, so totals are left out.', button: 'Find more' },
    offline: {
        tone: 'warning',
        text: 'Only the deals on this device were searched, so totals are left out.',
    },
    error: { tone: 'error', text: 'Couldn’t search all the team’s deals.', button: 'Retry' },
};

/** Says so when a search has not seen every match. */
const PartialSearchNotice = ({ search }) => {
    const { button, ...notice } = NOTICES[search.state] ?? {};
    return notice.text ? (
        <Notice {...notice} action={button && { title: button, onPress: search.findMore }} />
    ) : null;
};

export default PartialSearchNotice;
