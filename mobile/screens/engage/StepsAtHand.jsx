import { useCadence } from '../../src/api/cadences';
import { useContact } from '../../src/api/contacts';
import { useTodayItems } from '../../src/api/today';

const MOST_AT_HAND = 10;

const StepAtHand = ({ cadenceId, contactId }) => {
    useCadence(cadenceId);
    useContact(contactId);
    return null;
};

/** Draws nothing. Holds what the first due steps are filled from, so that they open offline. */
const StepsAtHand = () =>
    useTodayItems()
        .dueSteps.slice(0, MOST_AT_HAND)
        .map(({ id, cadenceId, contactId }) => (
            <StepAtHand key={id} cadenceId={cadenceId} contactId={contactId} />
        ));

export default StepsAtHand;
