import { isPlanLive } from '@tackline/domain';
import { offlineError } from '../api/errors';
import { noticeableFields } from './describeWrite';
import { replayWrite } from './replay';

const NOT_ALLOWED = 'You no longer own this, or the change isn’t allowed.';

/** Sending waits, as if offline, unless this very person is signed in. */
export const requireSignIn = async ({ firebase, connectivity }, uid) => {
    await firebase.auth.authStateReady();
    if (!connectivity.isOnline() || firebase.auth.currentUser?.uid !== uid) {
        throw offlineError();
    }
};

/** Gives the queue's `send`, which tells a refusal from a failure that will pass. */
export const createSender = ({ services, uid, cache, clock, setbacks, followUps, checkPlan }) => {
    const deliver = async (write, amend, planChecked) => {
        try {
            const { record, lost } = await replayWrite(services.firebase.db, uid, write);
            cache.setRecord(write.path, write.recordId, record);
            return { lost: noticeableFields(lost) };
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
            if (!denied || !isPlanLive(await checkPlan(), clock.now())) {
                throw error;
            }
            if (write.updatedAt > clock.now()) {
                const corrected = write.updatedAt - write.clockOffset + clock.offset();
                await amend({
                    updatedAt: Math.min(corrected, clock.now()),
                    clockOffset: clock.offset(),
                });
            }
            return deliver(write, amend, true);
        }
    };

    return async (write, amend) => {
        await requireSignIn(services, uid);
        const outcome = await deliver(write, amend, false);
        if (outcome.refused || outcome.lost.length) {
            await setbacks.add({ write, ...outcome });
        }
        if (write.followUp && !outcome.refused) {
            await followUps.add({ id: write.id, recordId: write.recordId, ...write.followUp });
        }
        return outcome;
    };
};
