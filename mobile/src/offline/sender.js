import { isPlanLive } from '@tackline/domain';
import { offlineError } from '../api/errors';
import { callServer } from '../api/server';
import { noticeableFields } from './describeWrite';
import { replayWrite } from './replay';

const NOT_ALLOWED = 'You no longer own this, or the change isn’t allowed.';

/** Gives the queue's `send`, which tells a refusal from a failure that will pass. */
export const createSender = ({ services, uid, cache, clock, setbacks, checkPlan }) => {
    const { firebase, connectivity } = services;

    const deliver = async (write, amend, planChecked) => {
        try {
            const { record, lost } = await replayWrite(firebase.db, uid, write);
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

    // A refusal of the follow-up changes nothing about the write, so only a lost one is repeated.
    const followUp = ({ name, input }) =>
        callServer(services, name, input).catch(error => {
            if (error.reason === 'offline') {
                throw error;
            }
        });

    return async (write, amend) => {
        await firebase.auth.authStateReady();
        if (!connectivity.isOnline() || firebase.auth.currentUser?.uid !== uid) {
            throw offlineError();
        }
        const outcome = await deliver(write, amend, false);
        if (outcome.refused || outcome.lost.length) {
            await setbacks.add({ write, ...outcome });
        }
        if (write.followUp && !outcome.refused) {
            await followUp(write.followUp);
        }
        return outcome;
    };
};
