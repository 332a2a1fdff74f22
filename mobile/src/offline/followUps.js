import { callServer } from '../api/server';
import { createQueue } from './queue';
import { requireSignIn } from './sender';

const MAX_TRIES = 10;
const SERVER_FAULTS = ['functions/internal', 'functions/deadline-exceeded'];

/**
 * The calls that follow writes, in a stored queue of their own, so that slow Functions hold up no
 * edit. A refusal ends a call, a fault of the server is tried again, and no answer is waited out.
 */
export const openFollowUps = ({ services, uid, ...storage }) =>
    createQueue({
        ...storage,
        send: async ({ name, input, tries = 1 }, amend) => {
            await requireSignIn(services, uid);
            try {
                await callServer(services, name, input);
            } catch (error) {
                if (error.reason === 'offline') {
                    throw error;
                }
                if (SERVER_FAULTS.includes(error.code) && tries < MAX_TRIES) {
                    await amend({ tries: tries + 1 });
                    throw error;
                }
            }
        },
    });
