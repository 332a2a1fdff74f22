import { Refusal } from '../../backend/src/core/Refusal.js';
import { createServices } from '../../backend/src/createServices.js';

/** Feeds and mailboxes may name this machine only, so nothing leaves it, not even a DNS query. */
const loopbackHosts = {
    async resolve(hostname) {
        if (hostname !== '127.0.0.1' && hostname !== 'localhost') {
            throw new Refusal(
                'invalid-argument',
                `The local stack reaches only 127.0.0.1, not ${hostname}.`,
            );
        }
        return '127.0.0.1';
    },
};

/** The backend's services, with the stand-ins' addresses in `environment`. */
export const createDevServices = (environment, handedIn) =>
    createServices(environment, { hosts: loopbackHosts, ...handedIn });
