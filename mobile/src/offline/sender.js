import { isPlanLive } from '@tackline/domain';
import { replayWrite } from './replay';

const NOT_ALLOWED = 'You no longer own this, or the change isn’t allowed.';

/** Gives the queue's `send`, which tells a refusal from a failure that will pass. */
export const createSender = ({ db, uid, cache, clock, checkPlan }) => {
    const deliver = async write => {
        const { record, lost } = await replayWrite(db, uid, write);
        cache.setRecord(write.path, write.recordId, record);
        return { lost, record };
    };

    const send = async (write, planChecked = false) => {
        try {
            return await deliver(write);
        } catch (error) {
            if (error.reason === 'gone') {
                return { refused: error.message };
            }
            const denied = error.code === 'permission-denied';
            if (error.code === 'invalid-argument' || (denied && planChecked)) {
                return { refused: NOT_ALLOWED };
            }
            // The rules give one answer for a lapsed plan, an ended sign-in, a date in the future
            // and a bad write. Asking for the plan rules out the first two and sets the clock.
            if (denied && isPlanLive(await checkPlan(), clock.now())) {
                return send({ ...write, updatedAt: Math.min(write.updatedAt, clock.now()) }, true);
            }
            throw error;
        }
    };

    return write => send(write);
};
