import { UNSENT_STATES } from '@tackline/domain';
import { useOwnMail } from '../../src/api/drafts';
import { useRecord } from '../../src/api/live';
import { useTodayItems } from '../../src/api/today';

const MOST_AT_HAND = 10;

const Held = ({ collection, id }) => {
    useRecord(collection, id);
    return null;
};

/** Draws nothing. Holds the drafts, and what Today's first replies and steps need, for offline. */
const MailAtHand = () => {
    const { replies, dueSteps } = useTodayItems();
    useOwnMail(UNSENT_STATES);
    const hold = (rows, collection, field) =>
        rows
            .slice(0, MOST_AT_HAND)
            .map(row => <Held key={row.id} collection={collection} id={row[field]} />);
    return (
        <>
            {hold(replies, 'drafts', 'draftId')}
            {hold(dueSteps, 'cadences', 'cadenceId')}
            {hold(dueSteps, 'contacts', 'contactId')}
        </>
    );
};

export default MailAtHand;
